import {
  getDistance,
  getSegmentDistance,
  type Point,
} from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { findBestIndex } from '../find-best';
import type { LimbJoints } from './biped-bones';
import { type AxisPoint, isInsideDiscs } from './medial-axis';

/** A limb starts where its axis leaves the trunk's discs, scaled by this factor. */
const TRUNK_RADIUS_FACTOR = 0.95;
/** The length of a hand or foot as a multiple of its radius, and its range as a fraction of the limb. */
const END_RADIUS_FACTOR = 1.6;
const MIN_END_FRACTION = 0.1;
const MAX_END_FRACTION = 0.3;
/** A limb is drawn bent if it deviates from its chord by this fraction of the chord. */
const MIN_BEND_FRACTION = 0.15;

/** `fraction` is in [0, 1]. */
export function getPathPoint<PathPoint>(
  path: readonly PathPoint[],
  fraction: number,
): PathPoint {
  return path[Math.round(fraction * (path.length - 1))];
}

/** Returns the part of `branch` outside `trunk`, which may be empty. */
export function trimBranch(
  branch: readonly AxisPoint[],
  trunk: readonly AxisPoint[],
): AxisPoint[] {
  const lastInsideIndex = branch
    .map(point => isInsideDiscs(point, trunk, TRUNK_RADIUS_FACTOR))
    .lastIndexOf(true);
  return branch.slice(lastInsideIndex + 1);
}

/** Returns the corner of a path that is drawn bent, and otherwise its midpoint. */
function findMiddleJoint(path: readonly AxisPoint[]): Point {
  const start = path[0];
  const end = getPathPoint(path, 1);
  const candidates = [0.35, 0.4, 0.45, 0.5, 0.55, 0.6, 0.65].map(fraction =>
    getPathPoint(path, fraction),
  );
  const corner =
    candidates[
      findBestIndex(candidates, point => getSegmentDistance(point, start, end))
    ];
  return getSegmentDistance(corner, start, end) >
    MIN_BEND_FRACTION * getDistance(start, end)
    ? corner
    : getPathPoint(path, 0.5);
}

function getEndRadius(path: readonly AxisPoint[]): number {
  return Math.max(
    ...path
      .slice(-Math.ceil(MAX_END_FRACTION * path.length))
      .map(point => point.radius),
  );
}

/** `endLength` is the length of the hand or foot in samples. */
function placeJoints(
  path: readonly AxisPoint[],
  endLength: number,
): LimbJoints {
  const endFraction = clampNumber(
    endLength / path.length,
    MIN_END_FRACTION,
    MAX_END_FRACTION,
  );
  const endJoint = getPathPoint(path, 1 - endFraction);
  const middleJoint = findMiddleJoint(
    path.slice(0, path.indexOf(endJoint) + 1),
  );
  return {
    points: [path[0], middleJoint, endJoint, getPathPoint(path, 1)],
    isFused: false,
  };
}

/** `path` runs from the trunk to the fingertips. A hanging arm leaves the trunk at the armpit, below its shoulder. */
export function placeArmJoints(path: readonly AxisPoint[]): LimbJoints {
  const [base, ...otherPoints] = path;
  const tip = getPathPoint(path, 1);
  const steepness =
    Math.max(0, tip.y - base.y) / Math.max(1, getDistance(base, tip));
  const shoulder = { ...base, y: base.y - steepness * base.radius };
  return placeJoints(
    [shoulder, ...otherPoints],
    END_RADIUS_FACTOR * getEndRadius(path),
  );
}

/** `path` runs from the hip to the toes. The part along the ground is the foot. */
export function placeLegJoints(path: readonly AxisPoint[]): LimbJoints {
  const footRadius = getEndRadius(path);
  const soleY = Math.max(...path.map(point => point.y));
  const groundedLength =
    path.length - path.findIndex(point => point.y >= soleY - footRadius / 2);
  return placeJoints(
    path,
    Math.max(groundedLength, END_RADIUS_FACTOR * footRadius),
  );
}
