import { interpolatePoint, type Point } from '../../geometry/point';
import { findBestIndex } from '../find-best';
import { computeInscribedRadii } from '../mask/distance-field';
import { getPixelPosition, type Mask } from '../mask/mask';
import { labelRegions } from '../mask/regions';
import { findShortestPaths, type ShortestPaths } from '../mask/shortest-paths';

/** A step inside the shape costs at most 1. Paths cross empty samples only to reach a detached part. */
const EMPTY_STEP_COST = 20;
const MAX_EXTREMITY_COUNT = 16;
/** Two paths can run side by side without sharing a sample. Within this fraction of the radius they are one. */
const JUNCTION_RADIUS_FACTOR = 0.15;

/** A sample, with the radius of the largest disc about it that fits in the shape. */
export interface AxisPoint extends Point {
  pixelIndex: number;
  radius: number;
}

/** Whether `point` is next to one of `discs`, or inside one whose radius is scaled by `radiusFactor`. */
export function isInsideDiscs(
  point: Point,
  discs: readonly AxisPoint[],
  radiusFactor: number,
): boolean {
  return discs.some(({ x, y, radius }) => {
    const squaredDistance = (x - point.x) ** 2 + (y - point.y) ** 2;
    return (
      squaredDistance <= 2 || squaredDistance < (radiusFactor * radius) ** 2
    );
  });
}

function listTreeIndices(
  shape: Mask,
  { visitOrder, predecessors }: ShortestPaths,
): number[] {
  const isInTree = shape.values.slice();
  for (let step = visitOrder.length - 1; step > 0; step--) {
    if (isInTree[visitOrder[step]] === 1) {
      isInTree[predecessors[visitOrder[step]]] = 1;
    }
  }
  return visitOrder.filter(index => isInTree[index] === 1);
}

/** A tree of paths that run from the widest point of a shape along the middle of its parts. */
export class MedialAxis {
  private readonly radii: Float32Array;
  private readonly paths: ShortestPaths;
  /** The samples of the shape, and the empty ones on the paths to them. Each follows its predecessor. */
  private readonly treeIndices: number[];

  /** `shape` must not be empty. */
  constructor(private readonly shape: Mask) {
    this.radii = computeInscribedRadii(shape);
    const emptyStepCost =
      labelRegions(shape).regionCount > 1 ? EMPTY_STEP_COST : Infinity;
    const stepCosts = this.radii.map(radius =>
      radius > 0 ? 1 / radius ** 2 : emptyStepCost,
    );
    const rootIndex = findBestIndex(this.radii, radius => radius);
    this.paths = findShortestPaths({ ...shape, values: stepCosts }, [
      { pixelIndex: rootIndex, initialCost: 0 },
    ]);
    this.treeIndices = listTreeIndices(shape, this.paths);
  }

  /** Returns the sample closest to `point`. Its radius is 0 outside the shape. */
  getClosestPoint({ x, y }: Point): AxisPoint {
    return this.getPoint(Math.round(y) * this.shape.width + Math.round(x));
  }

  /** Returns the samples on a straight line, including both ends. */
  traceLine(from: Point, to: Point): AxisPoint[] {
    const stepCount = Math.ceil(
      Math.max(1, Math.abs(to.x - from.x), Math.abs(to.y - from.y)),
    );
    return Array.from({ length: stepCount + 1 }, (_, step) =>
      this.getClosestPoint(interpolatePoint(from, to, step / stepCount)),
    );
  }

  /** Returns the point of the shape with the highest score. */
  findBestPoint(getScore: (point: AxisPoint) => number): AxisPoint {
    return this.getPoint(
      findBestIndex(this.shape.values, (value, index) =>
        value === 1 ? getScore(this.getPoint(index)) : -Infinity,
      ),
    );
  }

  /** Returns the path through the tree, including both ends. */
  tracePath(from: AxisPoint, to: AxisPoint): AxisPoint[] {
    const ascent = this.listAncestors(from.pixelIndex);
    const descent = this.listAncestors(to.pixelIndex);
    const descentIndices = new Set(descent);
    const junctionStep = ascent.findIndex(index => descentIndices.has(index));
    return [
      ...ascent.slice(0, junctionStep + 1),
      ...descent.slice(0, descent.indexOf(ascent[junctionStep])).reverse(),
    ].map(index => this.getPoint(index));
  }

  /** Returns the path to `tip` from the point where it leaves `trunk`. */
  traceBranch(trunk: readonly AxisPoint[], tip: AxisPoint): AxisPoint[] {
    const path = this.tracePath(tip, trunk[0]);
    return path
      .slice(
        0,
        path.findIndex(point =>
          isInsideDiscs(point, trunk, JUNCTION_RADIUS_FACTOR),
        ) + 1,
      )
      .reverse();
  }

  /** Lists the tips of the parts that protrude by at least `minProtrusion` samples, longest first. */
  listExtremities(minProtrusion: number): AxisPoint[] {
    const isOnAxis = new Uint8Array(this.radii.length);
    isOnAxis[this.treeIndices[0]] = 1;
    const extremities: AxisPoint[] = [];
    while (extremities.length < MAX_EXTREMITY_COUNT) {
      const tipIndex = this.findFarthestTip(isOnAxis, minProtrusion);
      if (tipIndex < 0) {
        break;
      }
      extremities.push(this.getPoint(tipIndex));
      for (const index of this.listAncestors(tipIndex)) {
        isOnAxis[index] = 1;
      }
    }
    return extremities;
  }

  /**
   * Returns the index of the sample that protrudes most, or -1 if none exceeds `minProtrusion`. A
   * protrusion is the length of the path to the axis, less the shape's radius where it arrives.
   */
  private findFarthestTip(isOnAxis: Uint8Array, minProtrusion: number): number {
    const { radii, shape, paths } = this;
    const protrusions = new Float32Array(radii.length);
    let tipIndex = -1;
    let maxProtrusion = minProtrusion;
    for (const index of this.treeIndices) {
      const predecessor = paths.predecessors[index];
      const stride = Math.abs(index - predecessor);
      const stepLength =
        stride === 1 || stride === shape.width ? 1 : Math.SQRT2;
      const protrusion =
        isOnAxis[index] === 1
          ? -radii[index]
          : protrusions[predecessor] + stepLength;
      protrusions[index] = protrusion;
      if (protrusion > maxProtrusion && shape.values[index] === 1) {
        tipIndex = index;
        maxProtrusion = protrusion;
      }
    }
    return tipIndex;
  }

  /** Lists the pixels from `pixelIndex` to the root, including both. */
  private listAncestors(pixelIndex: number): number[] {
    const indices: number[] = [];
    for (
      let index = pixelIndex;
      index >= 0;
      index = this.paths.predecessors[index]
    ) {
      indices.push(index);
    }
    return indices;
  }

  private getPoint(pixelIndex: number): AxisPoint {
    const { x, y } = getPixelPosition(this.shape, pixelIndex);
    return { x, y, pixelIndex, radius: this.radii[pixelIndex] };
  }
}
