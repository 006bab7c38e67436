// Scores and thresholds are fractions of the figure's height.
import type { Rect } from '../../geometry/rect';
import { findBestItem } from '../find-best';
import type { Pair } from '../limb-roles';
import { getPathPoint } from './limb-joints';
import type { AxisPoint, MedialAxis } from './medial-axis';

const MAX_FOOT_ELEVATION = 0.33;
const MIN_LEG_LENGTH = 0.05;
/** Shorter legs with a crotch below this elevation are the feet of legs that touch. */
const MAX_FOOT_SIZE = 0.14;
const MIN_ARM_LENGTH = 0.07;
/** A limb scores no higher for being longer than this. */
const FULL_LIMB_LENGTH = 0.25;

/** A path outside the trunk, from base to tip. */
export interface Limb {
  path: AxisPoint[];
  /** Where its axis joins the spine. */
  junction: AxisPoint;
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
    if (
      shorterLength < MIN_LEG_LENGTH ||
      Math.max(shorterLength, getElevation(left[0])) < MAX_FOOT_SIZE
    ) {
      return -Infinity;
    }
    const elevation =
      getElevation(getPathPoint(left, 1)) +
      getElevation(getPathPoint(right, 1));
    return (
      Math.min(FULL_LIMB_LENGTH, shorterLength) -
      0.3 * lengthDifference -
      1.5 * elevation
    );
  });
}

/** Returns the limb on each side that is long, starts near `shoulderY`, and matches the other side. */
export function findArms(
  limbs: readonly Limb[],
  shoulderY: number,
  height: number,
): Pair<Limb | null> {
  const candidates = limbs.filter(
    ({ path }) => path.length > MIN_ARM_LENGTH * height,
  );
  const isOnLeft = ({ path, junction }: Limb): boolean =>
    getPathPoint(path, 0.5).x > junction.x;
  const scoreArm = (limb: Limb | null): number =>
    limb === null
      ? -0.1
      : Math.min(FULL_LIMB_LENGTH, limb.path.length / height) -
        Math.abs(limb.path[0].y - shoulderY) / height;
  const pairs = [null, ...candidates.filter(isOnLeft)].flatMap(left =>
    [null, ...candidates.filter(limb => !isOnLeft(limb))].map(right => ({
      left,
      right,
    })),
  );
  const bestPair = findBestItem(pairs, ({ left, right }) => {
    const asymmetry =
      left && right ? Math.abs(left.path[0].y - right.path[0].y) / height : 0;
    return scoreArm(left) + scoreArm(right) - 0.5 * asymmetry;
  });
  return bestPair ?? pairs[0];
}
