import {
  getDistance,
  interpolatePoint,
  type Point,
} from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { computeInscribedRadii } from '../mask/distance-field';
import {
  getPixelPosition,
  invertMask,
  type Mask,
  type PixelGrid,
} from '../mask/mask';
import { growLabels } from '../mask/regions';
import { findShortestPaths, type PathSource } from '../mask/shortest-paths';

/** A path may cross empty samples, so that a detached part gets a bone, but any route inside the shape is shorter. */
const EMPTY_STEP_COST = 100;
/** Half the length of a bend, as a multiple of the shape's radius at the joint. */
const BLEND_RADIUS_FACTOR = 1.4;
/** In samples. */
const MIN_BLEND_DISTANCE = 4;
const MAX_BLEND_DISTANCE = 24;

export interface Influence {
  boneIndex: number;
  weight: number;
}

/** A bone at rest, in the coordinates of the mask. */
export interface BoneSegment {
  joint: Point;
  tip: Point;
}

/** Returns, for each pixel, the index of the closest set pixel. */
function findClosestPixels(shape: Mask): Int32Array {
  const labels = Int32Array.from(
    shape.values,
    (value, index) => value * (index + 1),
  );
  return growLabels(labels, invertMask(shape)).map(label => label - 1);
}

/**
 * Samples a bone from joint to tip, each sample moved onto the shape. The shape's
 * radius is subtracted from the cost, so a wide torso keeps its flanks from a nearby arm.
 */
function listBoneSources(
  { joint, tip }: BoneSegment,
  radii: PixelGrid<Float32Array>,
  closestPixels: Int32Array,
): PathSource[] {
  const sourceCount = Math.ceil(
    clampNumber(getDistance(joint, tip), 1, radii.width + radii.height),
  );
  return Array.from({ length: sourceCount }, (_, index) => {
    const point = interpolatePoint(joint, tip, (index + 0.5) / sourceCount);
    const x = clampNumber(Math.round(point.x), 0, radii.width - 1);
    const y = clampNumber(Math.round(point.y), 0, radii.height - 1);
    const pixelIndex = closestPixels[y * radii.width + x];
    const offset = getDistance(point, getPixelPosition(radii, pixelIndex));
    return { pixelIndex, initialCost: offset - radii.values[pixelIndex] };
  });
}

/** Returns the index of each pixel's closest bone. */
function assignClosestBones(
  stepCosts: PixelGrid<Float32Array>,
  sourcesByBone: PathSource[][],
): Int32Array {
  const { costs, predecessors, visitOrder } = findShortestPaths(
    stepCosts,
    sourcesByBone.flat(),
  );
  const boneIndices = new Int32Array(costs.length);
  sourcesByBone.forEach((sources, boneIndex) => {
    for (const { pixelIndex, initialCost } of sources) {
      if (initialCost === costs[pixelIndex]) {
        boneIndices[pixelIndex] = boneIndex;
      }
    }
  });
  for (const pixelIndex of visitOrder) {
    if (predecessors[pixelIndex] >= 0) {
      boneIndices[pixelIndex] = boneIndices[predecessors[pixelIndex]];
    }
  }
  return boneIndices;
}

function normalizeInfluences(influences: readonly Influence[]): Influence[] {
  const totalWeight = influences.reduce((sum, { weight }) => sum + weight, 0);
  return influences.map(({ boneIndex, weight }) => ({
    boneIndex,
    weight: weight / totalWeight,
  }));
}

/**
 * Returns each pixel's influences by distance inside `shape`: strongest first, with weights
 * that sum to 1. An empty pixel copies the closest set one. Neither argument may be empty.
 */
export function computeSkinWeights(
  shape: Mask,
  segments: readonly BoneSegment[],
): Influence[][] {
  const radii = { ...shape, values: computeInscribedRadii(shape) };
  const closestPixels = findClosestPixels(shape);
  const stepCosts = {
    ...shape,
    values: Float32Array.from(shape.values, value =>
      value === 1 ? 1 : EMPTY_STEP_COST,
    ),
  };
  const sourcesByBone = segments.map(segment =>
    listBoneSources(segment, radii, closestPixels),
  );
  const closestBones = assignClosestBones(stepCosts, sourcesByBone);
  const blendDistances = sourcesByBone.map(([jointSource]) =>
    clampNumber(
      BLEND_RADIUS_FACTOR * radii.values[jointSource.pixelIndex],
      MIN_BLEND_DISTANCE,
      MAX_BLEND_DISTANCE,
    ),
  );

  const regions = segments.map((): PathSource[] => []);
  const influences = Array.from(
    closestBones,
    (boneIndex, pixelIndex): Influence[] => {
      if (shape.values[pixelIndex] === 0) {
        return [];
      }
      regions[boneIndex].push({ pixelIndex, initialCost: 0 });
      return [{ boneIndex, weight: 1 }];
    },
  );

  // Each bone's influence fades into the regions around its own.
  regions.forEach((region, boneIndex) => {
    const { costs, visitOrder } = findShortestPaths(
      stepCosts,
      region,
      Math.max(...blendDistances),
    );
    for (const pixelIndex of visitOrder) {
      // Parents precede children, so the later bone owns the joint between the two.
      const blendDistance =
        blendDistances[Math.max(boneIndex, closestBones[pixelIndex])];
      const proximity = 1 - (costs[pixelIndex] - 0.5) / blendDistance;
      if (costs[pixelIndex] > 0 && proximity > 0) {
        influences[pixelIndex].push({ boneIndex, weight: proximity ** 2 });
      }
    }
  });

  const normalizedInfluences = influences.map(normalizeInfluences);
  return Array.from(
    closestPixels,
    pixelIndex => normalizedInfluences[pixelIndex],
  );
}
