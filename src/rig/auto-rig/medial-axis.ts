import { getDistance, type Point } from '../../geometry/point';
import { findBestIndex } from '../find-best';
import { computeInscribedRadii } from '../mask/distance-field';
import { getPixelPosition, type Mask } from '../mask/mask';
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
  return discs.some(
    disc =>
      getDistance(point, disc) < Math.max(1.5, radiusFactor * disc.radius),
  );
}

/** A tree of paths that run from the widest point of a shape along the middle of its parts. */
export class MedialAxis {
  private readonly radii: Float32Array;
  private readonly paths: ShortestPaths;

  /** `shape` must not be empty. */
  constructor(private readonly shape: Mask) {
    this.radii = computeInscribedRadii(shape);
    const stepCosts = this.radii.map(radius =>
      radius > 0 ? 1 / radius ** 2 : EMPTY_STEP_COST,
    );
    const rootIndex = findBestIndex(this.radii, radius => radius);
    this.paths = findShortestPaths({ ...shape, values: stepCosts }, [
      { pixelIndex: rootIndex, initialCost: 0 },
    ]);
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
    const axisIndices = new Set([this.paths.visitOrder[0]]);
    const extremities: AxisPoint[] = [];
    while (extremities.length < MAX_EXTREMITY_COUNT) {
      const protrusions = this.measureProtrusions(axisIndices);
      const tipIndex = findBestIndex(
        protrusions,
        (protrusion, index) => protrusion * this.shape.values[index],
      );
      if (
        this.shape.values[tipIndex] === 0 ||
        protrusions[tipIndex] < minProtrusion
      ) {
        break;
      }
      extremities.push(this.getPoint(tipIndex));
      this.listAncestors(tipIndex).forEach(index => axisIndices.add(index));
    }
    return extremities;
  }

  /** Returns the length of each pixel's path to `axisIndices`, less the shape's radius where it arrives. */
  private measureProtrusions(axisIndices: ReadonlySet<number>): Float32Array {
    const protrusions = new Float32Array(this.radii.length);
    for (const index of this.paths.visitOrder) {
      const predecessor = this.paths.predecessors[index];
      const stride = Math.abs(index - predecessor);
      const stepLength =
        stride === 1 || stride === this.shape.width ? 1 : Math.SQRT2;
      protrusions[index] = axisIndices.has(index)
        ? -this.radii[index]
        : protrusions[predecessor] + stepLength;
    }
    return protrusions;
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
