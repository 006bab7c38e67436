import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { clampToLimits } from './angle-limits';
import { holdPins, listPins } from './hold-pins';

/** Sets one bone's angle within its limits. Returns `pose` itself if a pin could not hold. */
export function setBoneAngle(
  bones: readonly Bone[],
  pose: Pose,
  boneIndex: number,
  angle: number,
): Pose {
  const angles = [...pose.angles];
  angles[boneIndex] = clampToLimits(angle, bones[boneIndex]);
  const result = holdPins(
    bones,
    { ...pose, angles },
    {
      pins: listPins(bones, pose),
      referencePose: pose,
      fixedBoneIndices: [boneIndex],
      canMoveRoot: bones[boneIndex].parentId === null,
    },
  );
  return result.arePinsHeld ? result.pose : pose;
}
