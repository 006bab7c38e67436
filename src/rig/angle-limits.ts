import { normalizeAngle } from '../geometry/angle';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';

export type AngleLimits = Pick<Bone, 'minAngle' | 'maxAngle'>;

/** Returns the allowed angle that is closest to `angle` around the circle. */
export function clampToLimits(
  angle: number,
  { minAngle, maxAngle }: AngleLimits,
): number {
  const normalizedAngle = normalizeAngle(angle);
  if (normalizedAngle >= minAngle && normalizedAngle <= maxAngle) {
    return normalizedAngle;
  }
  const distanceToMin = Math.abs(normalizeAngle(angle - minAngle));
  const distanceToMax = Math.abs(normalizeAngle(angle - maxAngle));
  return distanceToMin < distanceToMax ? minAngle : maxAngle;
}

function countAnglesAtLimit(bones: readonly Bone[], { angles }: Pose): number {
  return bones.filter(
    ({ minAngle, maxAngle }, index) =>
      angles[index] === minAngle || angles[index] === maxAngle,
  ).length;
}

/** Returns whether more bones are at an angle limit in `pose` than in `previousPose`. */
export function hasReachedLimit(
  bones: readonly Bone[],
  previousPose: Pose,
  pose: Pose,
): boolean {
  return (
    countAnglesAtLimit(bones, pose) > countAnglesAtLimit(bones, previousPose)
  );
}
