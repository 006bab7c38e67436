// Corrections for an arm whose path through the medial axis is not the one from its shoulder to its hand.
import {
  getDistance,
  getSegmentDistance,
  interpolatePoint,
} from '../../geometry/point';
import { findBestIndex } from '../find-best';
import type { Limb, Trunk } from './find-limbs';
import { getPathPoint, trimBranch } from './limb-joints';
import type { AxisPoint, MedialAxis } from './medial-axis';

/** Tips closer than this fraction of the figure's height, with no space between them, are the two halves of a loop. */
const MAX_SEAM_LENGTH = 0.06;
const MIN_HANGING_SLOPE = 1.4;
/** A sample with more than this multiple of the arm's radius is inside the body. */
const MAX_UPPER_ARM_FACTOR = 2.5;
/** Any arm continues a little way into the body, so a path must grow by this factor to be replaced. */
const MIN_EXTENSION_FACTOR = 1.25;
/** An arm holds something if its path is this many times as long as the other arm's. */
const MIN_HOLDING_FACTOR = 1.4;
/** A hand that holds something is at least this fraction as far from the chest as the other hand. */
const MIN_REACH_FRACTION = 0.78;
/** A path has a corner if it deviates from its chord by this fraction of the chord. */
const MIN_CORNER_FRACTION = 0.15;

function isInsideShape(path: readonly AxisPoint[]): boolean {
  return path.every(({ radius }) => radius > 0);
}

/** The path to a hand runs through the head where hair crosses the arm. Returns the direct one from the torso, or else `limb`. */
export function rerouteFromTorso(
  axis: MedialAxis,
  limb: Limb,
  { spine, head }: Trunk,
): Limb {
  const { path } = limb;
  const neckY = (head?.neck ?? spine[0]).y;
  const [elbow, wrist] = [0.65, 0.85].map(fraction =>
    getPathPoint(path, fraction),
  );
  const torso = spine.filter(({ y }) => y > neckY);
  const lines = [wrist, elbow]
    .filter(({ y }) => y > neckY)
    .flatMap(end =>
      torso.map(start => ({ end, points: axis.traceLine(start, end) })),
    );
  const line = lines.find(({ points }) => isInsideShape(points));
  if (line === undefined) {
    return limb;
  }
  const branch = [...line.points, ...path.slice(path.indexOf(line.end) + 1)];
  return { junction: branch[0], path: trimBranch(branch, spine) };
}

/** An arm whose hand rests on the hip or head is a loop, which the axis splits into two limbs. Returns the other one. */
export function findLoopPartner(
  axis: MedialAxis,
  arm: Limb,
  limbs: readonly Limb[],
  height: number,
): Limb | undefined {
  const armEnd = arm.path.slice(Math.floor(0.7 * arm.path.length));
  return limbs.find(({ path }) => {
    const tip = getPathPoint(path, 1);
    return armEnd.some(
      point =>
        getDistance(point, tip) < MAX_SEAM_LENGTH * height &&
        isInsideShape(axis.traceLine(point, tip)),
    );
  });
}

/** Returns the path along `first` and back along `second`, without the ends that veer to the shape's edge. */
export function joinLoop(first: Limb, second: Limb): AxisPoint[] {
  const [outward, inward] = [first, second].map(({ path }) =>
    path.slice(
      0,
      Math.max(1, path.length - Math.round(getPathPoint(path, 0.5).radius)),
    ),
  );
  return [...outward, ...inward.reverse()];
}

/** Continues a hanging arm upward for as long as it lies along the edge of the body. */
export function extendToShoulder(
  axis: MedialAxis,
  path: AxisPoint[],
  shoulderY: number,
): AxisPoint[] {
  const [base, end] = [0.3, 0.75].map(fraction => getPathPoint(path, fraction));
  if (
    base.y <= shoulderY ||
    end.y - base.y <= MIN_HANGING_SLOPE * Math.abs(end.x - base.x)
  ) {
    return path;
  }
  const line = axis.traceLine(
    base,
    interpolatePoint(base, end, (shoulderY - base.y) / (end.y - base.y)),
  );
  const exitIndex = line.findIndex(
    ({ radius }) => radius === 0 || radius > MAX_UPPER_ARM_FACTOR * base.radius,
  );
  const upperArm = line
    .slice(1, exitIndex < 0 ? undefined : exitIndex)
    .reverse();
  const extendedPath = [...upperArm, ...path.slice(path.indexOf(base))];
  return extendedPath.length > MIN_EXTENSION_FACTOR * path.length
    ? extendedPath
    : path;
}

/** Ends `path` at the hand if it continues around a corner into a held object. */
export function removeHeldObject(
  path: AxisPoint[],
  otherPath: readonly AxisPoint[],
): AxisPoint[] {
  const [base, tip] = [0, 1].map(fraction => getPathPoint(path, fraction));
  const cornerIndex = findBestIndex(path, point =>
    getSegmentDistance(point, base, tip),
  );
  const corner = path[cornerIndex];
  const chest = interpolatePoint(base, otherPath[0], 0.5);
  const holdsObject =
    path.length > MIN_HOLDING_FACTOR * otherPath.length &&
    getSegmentDistance(corner, base, tip) >
      MIN_CORNER_FRACTION * getDistance(base, tip) &&
    getDistance(chest, corner) >
      MIN_REACH_FRACTION * getDistance(chest, getPathPoint(otherPath, 1));
  return holdsObject
    ? path.slice(0, cornerIndex + 1 + Math.round(corner.radius))
    : path;
}
