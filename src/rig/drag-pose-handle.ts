import {
  interpolatePoint,
  type Point,
  subtractPoints,
} from '../geometry/point';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { computeBoneMatrices } from './forward-kinematics';
import { holdPins, listPins, type PinnedPose } from './hold-pins';
import { listChainIndices } from './ik-chain';
import {
  getDrivingBoneIndex,
  getHandlePosition,
  getHandleRestPosition,
  isHandlePinned,
  type PoseHandle,
} from './pose-handles';
import { solveIk } from './solve-ik';

const BISECTION_STEP_COUNT = 8;

/** Lists the indices of the bones that a drag of `handle` rotates, base first. */
export function listDraggedBoneIndices(
  bones: readonly Bone[],
  handle: PoseHandle,
): number[] {
  const boneIndex = getDrivingBoneIndex(bones, handle);
  return boneIndex >= 0 && !bones[boneIndex].ikEnabled
    ? [boneIndex]
    : listChainIndices(bones, boneIndex);
}

function solveDrag(
  bones: readonly Bone[],
  pose: Pose,
  handle: PoseHandle,
  target: Point,
): PinnedPose {
  const chainIndices = listDraggedBoneIndices(bones, handle);
  const isRootHandle = chainIndices.length === 0;
  const movedPose = isRootHandle
    ? {
        ...pose,
        ...subtractPoints(target, getHandleRestPosition(bones, handle)),
      }
    : solveIk(bones, pose, { chainIndices, handle, target });
  return holdPins(bones, movedPose, {
    pins: listPins(bones, pose),
    referencePose: pose,
    fixedBoneIndices: chainIndices,
    canMoveRoot: isRootHandle || bones[chainIndices[0]].parentId === null,
  });
}

/**
 * Returns `pose` with `handle` as close to `target`, in character space, as
 * limits and pins allow. A pinned handle does not move.
 */
export function dragPoseHandle(
  bones: readonly Bone[],
  pose: Pose,
  handle: PoseHandle,
  target: Point,
): Pose {
  if (isHandlePinned(bones, handle)) {
    return pose;
  }
  const fullMove = solveDrag(bones, pose, handle, target);
  if (fullMove.arePinsHeld) {
    return fullMove.pose;
  }

  // Finds the largest fraction of the drag at which every pin holds.
  const start = getHandlePosition(
    bones,
    computeBoneMatrices(bones, pose),
    handle,
  );
  let heldPose = pose;
  let heldFraction = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    const fraction = heldFraction + 0.5 ** step;
    const move = solveDrag(
      bones,
      pose,
      handle,
      interpolatePoint(start, target, fraction),
    );
    if (move.arePinsHeld) {
      heldPose = move.pose;
      heldFraction = fraction;
    }
  }
  return heldPose;
}
