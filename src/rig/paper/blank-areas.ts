import type { Checkpoint } from '../checkpoint';
import { computeDistanceField } from '../mask/distance-field';
import type { Mask } from '../mask/mask';
import type { Regions } from '../mask/regions';
import { DisjointSets } from './disjoint-sets';

// An opening is a gap in an outline if its radius is below one of these, in pixels and as a fraction of the area's radius.
const NARROW_GAP = { radius: 6.5, fraction: 0.85 };
const WIDE_GAP = { radius: 24, fraction: 0.38 };
const LEVELS_PER_PIXEL = 2;

/** The areas between lines. Ink has the label 0. */
export interface BlankAreas extends Regions {
  /** Each pixel's distance to ink. */
  distances: Float32Array;
  /** Each area's greatest distance to ink, indexed by label. */
  radii: number[];
}

function isGap(openingRadius: number, areaRadius: number): boolean {
  return [NARROW_GAP, WIDE_GAP].some(
    ({ radius, fraction }) =>
      openingRadius < Math.min(radius, fraction * areaRadius),
  );
}

/** Groups the indices of the pixels that are not ink by decreasing distance. */
function groupByDistance(distances: Float32Array): number[][] {
  const levels: number[][] = [];
  for (let index = 0; index < distances.length; index++) {
    const level = (distances[index] * LEVELS_PER_PIXEL) | 0;
    while (levels.length <= level) {
      levels.push([]);
    }
    levels[level].push(index);
  }
  return levels.slice(1).reverse();
}

/**
 * A watershed of the distance to `ink`, which must not be empty. Areas grow from their
 * widest points. Where two meet, they merge unless the opening is a gap in an outline.
 */
export async function labelBlankAreas(
  ink: Mask,
  checkpoint: Checkpoint,
): Promise<BlankAreas> {
  const { width, height } = ink;
  const distances = computeDistanceField(ink);
  const labels = new Int32Array(distances.length);
  const sets = new DisjointSets(labels.length);
  // Labels are created in order of decreasing radius.
  const radii = [0];

  function mergeWithNeighbor(index: number, neighborIndex: number): void {
    if (
      labels[neighborIndex] === 0 ||
      labels[neighborIndex] === labels[index]
    ) {
      return;
    }
    const narrowerRoot = Math.max(
      sets.findRoot(labels[index]),
      sets.findRoot(labels[neighborIndex]),
    );
    if (!isGap(distances[index], radii[narrowerRoot])) {
      sets.mergeSets(labels[index], labels[neighborIndex]);
    }
  }

  function labelPixel(index: number): void {
    const x = index % width;
    const left = x > 0 ? index - 1 : index;
    const right = x < width - 1 ? index + 1 : index;
    const above = index >= width ? index - width : index;
    const below = index + width < labels.length ? index + width : index;
    const horizontal = distances[right] > distances[left] ? right : left;
    const vertical = distances[below] > distances[above] ? below : above;
    const steepest =
      distances[vertical] > distances[horizontal] ? vertical : horizontal;
    labels[index] = sets.findRoot(
      labels[steepest] || labels[horizontal] || labels[vertical],
    );
    if (labels[index] === 0) {
      labels[index] = radii.length;
      radii.push(distances[index]);
    }
    mergeWithNeighbor(index, left);
    mergeWithNeighbor(index, right);
    mergeWithNeighbor(index, above);
    mergeWithNeighbor(index, below);
  }

  await checkpoint();
  for (const pixelIndices of groupByDistance(distances)) {
    await checkpoint();
    pixelIndices.forEach(labelPixel);
  }
  const roots = radii.map((_, label) => sets.findRoot(label));
  const values = labels.map(label => roots[label]);
  return {
    width,
    height,
    values,
    regionCount: radii.length - 1,
    distances,
    radii,
  };
}
