import {
  convertToDegrees,
  getDirectionAngle,
  getPolarPoint,
} from '../../geometry/angle';
import { getDistance, type Point, subtractPoints } from '../../geometry/point';
import { getBoundingRect, getRectCenter } from '../../geometry/rect';
import { clampNumber } from '../../geometry/scalar';
import { memoizeByReference } from '../../project/memoize-by-reference';
import type { Bone } from '../../project/schema/bone';
import type { Pose } from '../../project/schema/track';
import { computeBoneMatrices, getRestTip } from '../../rig/forward-kinematics';
import { getSkeletonHeight } from '../../rig/ground-pose';
import { getLegRoles, type Side, SIDES } from '../../rig/limb-roles';
import { getHandlePosition } from '../../rig/pose-handles';
import type { IkGoal } from '../../rig/solve-ik';

/** Stands in for the leg length of a skeleton without legs. */
const LEG_FRACTION_OF_HEIGHT = 0.25;
/** A foot this many leg lengths above the other one is lifted. */
const MAX_PLANTED_HEIGHT = 0.05;

export interface Leg {
  side: Side;
  upper: Bone;
  lower: Bone | undefined;
  foot: Bone | undefined;
  /** At rest. */
  ankle: Point;
  /** From the hip to the ankle, when straight. */
  length: number;
  chain: Omit<IkGoal, 'target'>;
}

export const listLegs = memoizeByReference((bones: readonly Bone[]): Leg[] =>
  SIDES.flatMap(side => {
    const [upper, lower, foot] = getLegRoles(side).map(role =>
      bones.find(bone => bone.role === role),
    );
    if (upper === undefined || upper.length === 0) {
      return [];
    }
    const length = upper.length + (lower?.length ?? 0);
    const chain: Leg['chain'] = {
      chainIndices: (lower ? [upper, lower] : [upper]).map(bone =>
        bones.indexOf(bone),
      ),
      handle: { boneIndex: bones.indexOf(lower ?? upper), end: 'tip' },
    };
    return [
      {
        side,
        upper,
        lower,
        foot,
        ankle: getRestTip(lower ?? upper),
        length,
        chain,
      },
    ];
  }),
);

/** Returns the unit of the controls' distances, in character space. It is positive. */
export function getLegLength(bones: readonly Bone[]): number {
  const legs = listLegs(bones);
  return legs.length > 0
    ? Math.min(...legs.map(leg => leg.length))
    : Math.max(1, getSkeletonHeight(bones) * LEG_FRACTION_OF_HEIGHT);
}

/** Returns the knee of a leg from `hip` to `ankle`. A positive `bendSign` bends a hanging leg toward +x. */
export function findKnee(
  { upper, length }: Leg,
  hip: Point,
  ankle: Point,
  bendSign: number,
): Point {
  const distance = Math.max(Number.EPSILON, getDistance(hip, ankle));
  const cosine =
    (upper.length ** 2 + distance ** 2 - (length - upper.length) ** 2) /
    (2 * upper.length * distance);
  const hipAngle = convertToDegrees(Math.acos(clampNumber(cosine, -1, 1)));
  return getPolarPoint(
    hip,
    getDirectionAngle(hip, ankle) - bendSign * hipAngle,
    upper.length,
  );
}

export function locateAnkle(
  bones: readonly Bone[],
  pose: Pose,
  { chain }: Leg,
): Point {
  return getHandlePosition(
    bones,
    computeBoneMatrices(bones, pose),
    chain.handle,
  );
}

/** Returns where the character stands in `pose`: the displacement of its planted ankles, or else of its root. */
export function getStandingOffset(bones: readonly Bone[], pose: Pose): Point {
  const offsets = listLegs(bones).map(leg =>
    subtractPoints(locateAnkle(bones, pose, leg), leg.ankle),
  );
  if (offsets.length === 0) {
    return { x: pose.x, y: pose.y };
  }
  const y = Math.max(...offsets.map(offset => offset.y));
  const plantedOffsets = offsets.filter(
    offset => y - offset.y < MAX_PLANTED_HEIGHT * getLegLength(bones),
  );
  return { x: getRectCenter(getBoundingRect(plantedOffsets)).x, y };
}
