import { normalizeAngle } from '../geometry/angle';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { clampToLimits } from '../rig/angle-limits';
import { getParentIndices } from '../rig/forward-kinematics';

/** Returns the index of the same limb on the other side, or `index` for a bone without one. */
function getTwinIndex(bones: readonly Bone[], index: number): number {
  const twinRole = bones[index].role?.replace(/^left|^right/, side =>
    side === 'left' ? 'right' : 'left',
  );
  const twinIndex = bones.findIndex(bone => bone.role === twinRole);
  return twinIndex < 0 ? index : twinIndex;
}

/** Reflects a pose from left to right, also when the rest pose is not symmetric. */
export function mirrorPose(bones: readonly Bone[], pose: Pose): Pose {
  const parentIndices = getParentIndices(bones);
  const twinIndices = bones.map((_, index) => getTwinIndex(bones, index));
  // The rotation that takes each bone from its own rest direction to its twin's reflected one.
  const restOffsets = twinIndices.map((twinIndex, index) =>
    twinIndex === index
      ? 0
      : 180 - bones[twinIndex].restAngle - bones[index].restAngle,
  );
  const angles = bones.map((bone, index) => {
    const localOffset =
      twinIndices[index] === index
        ? 0
        : restOffsets[index] - (restOffsets[parentIndices[index]] ?? 0);
    return clampToLimits(
      normalizeAngle(localOffset - pose.angles[twinIndices[index]]),
      bone,
    );
  });
  return { x: -pose.x, y: pose.y, angles };
}
