// Scores and thresholds are fractions of the figure's height.
import type { Rect } from '../../geometry/rect';
import { findBestItem } from '../find-best';
import type { Pair, Side } from '../limb-roles';
import type { Head } from './find-spine';
import { getPathPoint, trimBranch } from './limb-joints';
import { type AxisPoint, isInsideDiscs, type MedialAxis } from './medial-axis';

const MAX_FOOT_ELEVATION = 0.33;
const MIN_LEG_LENGTH = 0.05;
/** Shorter legs with a crotch below this elevation are the feet of legs that touch. */
const MAX_FOOT_SIZE = 0.14;
/** Two paths that fork this high and end this unevenly are an arm and a pair of legs that touch. */
const MIN_CHEST_ELEVATION = 0.55;
const MIN_HAND_ELEVATION = 0.18;
const MIN_ARM_LENGTH = 0.07;
/** A branch shorter than this multiple of its radius is a corner, such as the elbow of an arm that rests on the hip. */
const MIN_ARM_RADIUS_FACTOR = 1.6;
/** A limb scores no higher for being longer than this. */
const FULL_LIMB_LENGTH = 0.25;
const MISSING_ARM_SCORE = -0.2;
/** Of two limbs on one side, the one that points up or is wider is a wing. */
const MAX_RISE_PENALTY = 0.1;
const WIDE_LIMB_PENALTY = 2;

// Fractions of a branch's path.
const LEG_FORK_FRACTION = 0.3;
const FINGER_FORK_FRACTION = 0.55;

/** A path outside the trunk, from base to tip. */
export interface Limb {
  path: AxisPoint[];
  /** Where its axis joins the spine. */
  junction: AxisPoint;
}

/** Lengths and coordinates are in samples. */
export interface Trunk {
  /** From the head down to the crotch. */
  spine: AxisPoint[];
  /** Null for a figure without a neck. */
  head: Head | null;
  shoulderY: number;
  pelvisY: number;
  /** Of the whole figure. */
  height: number;
}

function getSide({ path, junction }: Limb): Side {
  return getPathPoint(path, 0.5).x > junction.x ? 'left' : 'right';
}

/** Skips each limb that, at `forkFraction` of its path, still runs along `usedPoints` or an earlier limb. */
export function listDistinctLimbs(
  limbs: readonly Limb[],
  usedPoints: readonly AxisPoint[],
  forkFraction: number,
): Limb[] {
  const discs = [...usedPoints];
  return limbs.filter(({ path }) => {
    const isDistinct =
      path.length > 0 &&
      !isInsideDiscs(getPathPoint(path, forkFraction), discs, 1);
    discs.push(...path);
    return isDistinct;
  });
}

/** Lists the branches of the spine other than the legs, longest first. Fingers share most of a longer branch and are skipped. */
export function listLimbs(
  axis: MedialAxis,
  spine: readonly AxisPoint[],
  extremities: readonly AxisPoint[],
  legPoints: readonly AxisPoint[],
): Limb[] {
  const limbs = extremities
    .map(tip => axis.traceBranch(spine, tip))
    .map(branch => ({ junction: branch[0], path: trimBranch(branch, spine) }))
    .filter(
      ({ path }) =>
        path.length > 0 &&
        !isInsideDiscs(getPathPoint(path, LEG_FORK_FRACTION), legPoints, 1),
    )
    .sort((first, second) => second.path.length - first.path.length);
  return listDistinctLimbs(limbs, [], FINGER_FORK_FRACTION);
}

/** Returns the paths from the crotch to the two lowest, longest and most alike extremities. */
export function findLegs(
  axis: MedialAxis,
  bounds: Rect,
  extremities: readonly AxisPoint[],
): Pair<AxisPoint[]> | undefined {
  const getElevation = ({ y }: AxisPoint): number =>
    (bounds.y + bounds.height - y) / bounds.height;
  const getLength = (path: AxisPoint[]): number =>
    (path.length - path[0].radius) / bounds.height;
  const top = axis.findBestPoint(({ y }) => -y);
  const feet = extremities.filter(
    tip => getElevation(tip) < MAX_FOOT_ELEVATION,
  );
  const pairs = feet.flatMap(leftFoot =>
    feet
      .filter(rightFoot => rightFoot.x < leftFoot.x)
      .map(rightFoot => ({
        left: axis.traceBranch(axis.tracePath(top, rightFoot), leftFoot),
        right: axis.traceBranch(axis.tracePath(top, leftFoot), rightFoot),
      })),
  );
  return findBestItem(pairs, ({ left, right }) => {
    const shorterLength = Math.min(getLength(left), getLength(right));
    const lengthDifference = Math.abs(getLength(left) - getLength(right));
    const [leftElevation, rightElevation] = [left, right].map(path =>
      getElevation(getPathPoint(path, 1)),
    );
    const includesArm =
      getElevation(left[0]) > MIN_CHEST_ELEVATION &&
      Math.abs(leftElevation - rightElevation) > MIN_HAND_ELEVATION;
    if (
      includesArm ||
      shorterLength < MIN_LEG_LENGTH ||
      Math.max(shorterLength, getElevation(left[0])) < MAX_FOOT_SIZE
    ) {
      return -Infinity;
    }
    return (
      Math.min(FULL_LIMB_LENGTH, shorterLength) -
      0.3 * lengthDifference -
      1.5 * (leftElevation + rightElevation)
    );
  });
}

function getMeanRadius(path: readonly AxisPoint[]): number {
  return path.reduce((sum, { radius }) => sum + radius, 0) / path.length;
}

/** Returns the limb on each side that is long, thinner than a wing, starts near the shoulders and matches the other side. */
export function findArms(
  limbs: readonly Limb[],
  { shoulderY, pelvisY, height }: Trunk,
): Pair<Limb | null> {
  const candidates = limbs.filter(
    ({ path }) =>
      path.length >
      Math.max(MIN_ARM_LENGTH * height, MIN_ARM_RADIUS_FACTOR * path[0].radius),
  );
  // A long body may have its arms far down its sides.
  const offsetScale = Math.max(height, 3.5 * (pelvisY - shoulderY));
  const scoreArm = (limb: Limb | null): number => {
    if (limb === null) {
      return MISSING_ARM_SCORE;
    }
    const { path } = limb;
    const rise = Math.max(0, path[0].y - getPathPoint(path, 1).y);
    const penalty =
      Math.min(rise, MAX_RISE_PENALTY * height) +
      WIDE_LIMB_PENALTY * getMeanRadius(path);
    return (
      Math.min(FULL_LIMB_LENGTH, path.length / height) -
      penalty / height -
      Math.abs(path[0].y - shoulderY) / offsetScale
    );
  };
  const listOptions = (side: Side): (Limb | null)[] => [
    null,
    ...candidates.filter(limb => getSide(limb) === side),
  ];
  const pairs = listOptions('left').flatMap(left =>
    listOptions('right').map(right => ({ left, right })),
  );
  const bestPair = findBestItem(pairs, ({ left, right }) => {
    const asymmetry =
      left && right ? Math.abs(left.path[0].y - right.path[0].y) / height : 0;
    return scoreArm(left) + scoreArm(right) - 0.5 * asymmetry;
  });
  return bestPair ?? pairs[0];
}
