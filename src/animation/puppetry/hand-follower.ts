import { invertMatrix, transformVector } from '../../geometry/matrix';
import { addPoints, type Point, subtractPoints } from '../../geometry/point';
import { memoizeByReference } from '../../project/memoize-by-reference';
import type { Bone } from '../../project/schema/bone';
import type { Character } from '../../project/schema/character';
import type { Pose } from '../../project/schema/track';
import { hasRoles } from '../../rig/aim-bones';
import {
  dragPoseHandle,
  listDraggedBoneIndices,
} from '../../rig/drag-pose-handle';
import { computeBoneMatrices } from '../../rig/forward-kinematics';
import { getChildIndices } from '../../rig/ik-chain';
import { SIDES } from '../../rig/limb-roles';
import {
  getHandlePosition,
  isHandlePinned,
  type PoseHandle,
} from '../../rig/pose-handles';
import { getSeamWeight } from '../motions/pose-blending';
import { interpolatePose, samplePose } from '../sample-pose';
import { sampleTransform } from '../sample-transform';
import { getNodeMatrix } from '../scene-matrices';
import type { DragFollower } from './drag-follower';

function listArmEndIndices(bones: readonly Bone[]): number[] {
  return SIDES.flatMap(side =>
    [`${side}LowerArm`, `${side}UpperArm`]
      .map(role => bones.findIndex(bone => bone.role === role))
      .filter(index => index >= 0)
      .slice(0, 1),
  );
}

/** Lists the unpinned wrists. A skeleton without roles offers the tip of each branch. */
export const listHandHandles = memoizeByReference(
  (bones: readonly Bone[]): PoseHandle[] => {
    const boneIndices = hasRoles(bones)
      ? listArmEndIndices(bones)
      : [...bones.keys()].filter(
          index => getChildIndices(bones)[index].length === 0,
        );
    return boneIndices
      .map((boneIndex): PoseHandle => ({ boneIndex, end: 'tip' }))
      .filter(
        handle =>
          !isHandlePinned(bones, handle) &&
          listDraggedBoneIndices(bones, handle).length > 0,
      );
  },
);

/**
 * Moves one limb over the character's existing animation, and lets it return
 * after the release. The drag is relative to the limb's base, so it travels with a walking body.
 */
export function createHandFollower(
  character: Character,
  handle: PoseHandle,
  startFrame: number,
): DragFollower {
  const { bones, transformTrack } = character;
  const limbIndices = listDraggedBoneIndices(bones, handle);
  const baseHandle: PoseHandle = { boneIndex: limbIndices[0], end: 'joint' };
  const locateHandle = (pose: Pose, poseHandle: PoseHandle): Point =>
    getHandlePosition(bones, computeBoneMatrices(bones, pose), poseHandle);
  const characterMatrix = invertMatrix(
    getNodeMatrix(character, sampleTransform(transformTrack, startFrame)),
  );
  let draggedPose = samplePose(character, startFrame);
  const startReach = subtractPoints(
    locateHandle(draggedPose, handle),
    locateHandle(draggedPose, baseHandle),
  );

  return ({ frame, offset, secondsSinceRelease }) => {
    const existingPose = samplePose(character, frame);
    const angles = existingPose.angles.map((angle, index) =>
      limbIndices.includes(index) ? draggedPose.angles[index] : angle,
    );
    const reach = addPoints(
      startReach,
      transformVector(characterMatrix, offset),
    );
    draggedPose = dragPoseHandle(
      bones,
      { ...existingPose, angles },
      handle,
      addPoints(locateHandle(existingPose, baseHandle), reach),
    );
    const weight = getSeamWeight(secondsSinceRelease);
    return {
      pose: interpolatePose(bones, existingPose, draggedPose, weight),
      isSettled: weight === 0,
    };
  };
}
