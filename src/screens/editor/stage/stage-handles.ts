import { samplePose } from '../../../animation/sample-pose';
import { TOUCH_RADIUS } from '../../../components/stage/draw-handles';
import {
  getMatrixScale,
  type Matrix,
  transformPoint,
} from '../../../geometry/matrix';
import { getDistance, type Point } from '../../../geometry/point';
import { getById } from '../../../project/list-operations';
import type { Bone } from '../../../project/schema/bone';
import type { Character } from '../../../project/schema/character';
import { findClosestItem } from '../../../rig/find-best';
import {
  computeBoneMatrices,
  getParentIndices,
  getRestTip,
} from '../../../rig/forward-kinematics';
import {
  areCoincident,
  getHandlePosition,
  isHandlePinned,
  listPoseHandles,
  type PoseHandle,
} from '../../../rig/pose-handles';
import { getNodeViewMatrix, type StageModel } from './stage-model';

/** The tip of a hand or foot shorter than this, in logical pixels, appears only after zooming in. */
const MIN_HANDLE_SPACING = 13;

export interface StageHandle {
  handle: PoseHandle;
  /** In view space. */
  position: Point;
}

/** A shoulder, hip or ear base: dragging it would only repeat what its parent's tip does. */
function isDetachedJoint(
  bones: readonly Bone[],
  { boneIndex, end }: PoseHandle,
): boolean {
  const parent = bones[getParentIndices(bones)[boneIndex]];
  return (
    end === 'joint' &&
    parent !== undefined &&
    !areCoincident(getRestTip(parent), bones[boneIndex])
  );
}

export function listDraggableHandles(bones: readonly Bone[]): PoseHandle[] {
  return listPoseHandles(bones).filter(
    handle => !isDetachedJoint(bones, handle) || isHandlePinned(bones, handle),
  );
}

/** Handles follow the keyed pose, without secondary motion. */
export function computeHandleMatrices(
  model: StageModel,
  character: Character,
): { viewMatrix: Matrix; boneMatrices: Matrix[] } {
  return {
    viewMatrix: getNodeViewMatrix(
      model,
      getById(model.evaluatedScene.nodes, character.id),
    ),
    boneMatrices: computeBoneMatrices(
      character.bones,
      samplePose(character, model.frame),
    ),
  };
}

export function listStageHandles(
  model: StageModel,
  character: Character,
): StageHandle[] {
  const { bones } = character;
  const { viewMatrix, boneMatrices } = computeHandleMatrices(model, character);
  const minLength = MIN_HANDLE_SPACING / getMatrixScale(viewMatrix);
  return listDraggableHandles(bones)
    .filter(
      ({ boneIndex, end }) =>
        end === 'joint' ||
        bones[boneIndex].ikEnabled ||
        bones[boneIndex].length >= minLength,
    )
    .map(handle => ({
      handle,
      position: transformPoint(
        viewMatrix,
        getHandlePosition(bones, boneMatrices, handle),
      ),
    }));
}

export function findHandleAt(
  model: StageModel,
  character: Character,
  point: Point,
): StageHandle | undefined {
  return findClosestItem(
    listStageHandles(model, character),
    ({ position }) => getDistance(position, point),
    TOUCH_RADIUS,
  );
}

export function isSameHandle(
  first: PoseHandle,
  second: PoseHandle | undefined,
): boolean {
  return first.boneIndex === second?.boneIndex && first.end === second.end;
}
