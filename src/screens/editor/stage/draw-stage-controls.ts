// Handles and guides, in view space. They lie over artwork, so they look the same in both themes.
import type { SkCanvas } from '@shopify/react-native-skia';
import type { AnyTrackAccessor } from '../../../animation/track-edits';
import {
  drawDot,
  drawGrip,
  drawOutline,
} from '../../../components/stage/draw-handles';
import { transformPoint } from '../../../geometry/matrix';
import { interpolatePoint } from '../../../geometry/point';
import { convertToRect, transformCorners } from '../../../geometry/rect';
import { getById } from '../../../project/list-operations';
import { getCharacter } from '../../../project/node-operations';
import { getSceneSize } from '../../../project/scene-size';
import type { Character } from '../../../project/schema/character';
import { drawLine } from '../../../render/draw-shapes';
import { listDraggedBoneIndices } from '../../../rig/drag-pose-handle';
import { isHandlePinned } from '../../../rig/pose-handles';
import { DARK_COLORS } from '../../../theme/colors';
import type { ViewState } from '../editor-view';
import {
  computeHandleMatrices,
  isSameHandle,
  listStageHandles,
  type StageHandle,
} from './stage-handles';
import {
  getNodeOutline,
  getResizeHandle,
  type StageModel,
} from './stage-model';

/** Draws the bones that dragging the handle rotates, and its grip. */
function drawActiveChain(
  canvas: SkCanvas,
  model: StageModel,
  character: Character,
  { handle, position }: StageHandle,
): void {
  const { bones } = character;
  const { viewMatrix, boneMatrices } = computeHandleMatrices(model, character);
  const joints = [...listDraggedBoneIndices(bones, handle)]
    .sort((first, second) => first - second)
    .map(index =>
      transformPoint(
        viewMatrix,
        transformPoint(boneMatrices[index], bones[index]),
      ),
    );
  joints.forEach((joint, index) =>
    drawLine(canvas, joint, joints[index + 1] ?? position, {
      color: DARK_COLORS.onFill,
      strokeWidth: 2.5,
    }),
  );
  joints.forEach(joint => drawDot(canvas, joint));
  drawGrip(canvas, position, isHandlePinned(bones, handle));
}

function drawPoseHandles(
  canvas: SkCanvas,
  model: StageModel,
  character: Character,
  activeJoint: ViewState['activeJoint'],
): void {
  const stageHandles = listStageHandles(model, character);
  for (const { handle, position } of stageHandles) {
    drawDot(canvas, position, isHandlePinned(character.bones, handle));
  }
  const activeHandle = stageHandles.find(({ handle }) =>
    isSameHandle(handle, activeJoint?.handle),
  );
  if (activeHandle && activeJoint?.characterId === character.id) {
    drawActiveChain(canvas, model, character, activeHandle);
  }
}

function drawNodeOutline(
  canvas: SkCanvas,
  model: StageModel,
  nodeId: string,
): void {
  const node = getById(model.evaluatedScene.nodes, nodeId);
  const corners = getNodeOutline(model, node);
  drawOutline(canvas, corners);
  drawGrip(canvas, getResizeHandle(model, node));
}

function drawThirdsGrid(
  canvas: SkCanvas,
  { evaluatedScene, frameMatrix }: StageModel,
): void {
  const [topLeft, topRight, bottomRight, bottomLeft] = transformCorners(
    frameMatrix,
    convertToRect(getSceneSize(evaluatedScene.aspect)),
  );
  const style = { color: DARK_COLORS.onFill, opacity: 0.7, strokeWidth: 1 };
  for (const t of [1 / 3, 2 / 3]) {
    drawLine(
      canvas,
      interpolatePoint(topLeft, topRight, t),
      interpolatePoint(bottomLeft, bottomRight, t),
      style,
    );
    drawLine(
      canvas,
      interpolatePoint(topLeft, bottomLeft, t),
      interpolatePoint(topRight, bottomRight, t),
      style,
    );
  }
}

/** Draws the controls that edit the track of `accessor`. */
export function drawStageControls(
  canvas: SkCanvas,
  model: StageModel,
  { targetType, nodeId }: AnyTrackAccessor,
  activeJoint: ViewState['activeJoint'],
): void {
  if (nodeId === null) {
    drawThirdsGrid(canvas, model);
  } else if (targetType === 'pose') {
    drawPoseHandles(
      canvas,
      model,
      getCharacter(model.scene, nodeId),
      activeJoint,
    );
  } else {
    drawNodeOutline(canvas, model, nodeId);
  }
}
