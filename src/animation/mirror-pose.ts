import { normalizeAngle } from '../geometry/angle';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { clampToLimits } from '../rig/angle-limits';
import { getParentIndices } from '../rig/forward-kinematics';

/** Returns the index of the same limb on the other side, or `index` for a bone without one. */
function getOppositeIndex(bones: readonly Bone[], index: number): number {
  const oppositeRole = bones[index].role?.replace(/^left|^right/, side =>
    side === 'left' ? 'right' : 'left',
  );
  const oppositeIndex = bones.findIndex(bone => bone.role === oppositeRole);
  return oppositeIndex < 0 ? index : oppositeIndex;
}

/** Reflects a pose from left to right, also when the rest pose is not symmetric. */
export function mirrorPose(bones: readonly Bone[], pose: Pose): Pose {
  const parentIndices = getParentIndices(bones);
  const oppositeIndices = bones.map((_, index) =>
    getOppositeIndex(bones, index),
  );
  // The rotation that takes each bone from its own rest direction to the opposite limb's reflected one.
  const restOffsets = oppositeIndices.map((oppositeIndex, index) =>
    oppositeIndex === index
      ? 0
      : 180 - bones[oppositeIndex].restAngle - bones[index].restAngle,
  );
  const angles = bones.map((bone, index) => {
    const localOffset =
      oppositeIndices[index] === index
        ? 0
        : restOffsets[index] - (restOffsets[parentIndices[index]] ?? 0);
    return clampToLimits(
      normalizeAngle(localOffset - pose.angles[oppositeIndices[index]]),
      bone,
    );
  });
  return { x: -pose.x, y: pose.y, angles };
}
