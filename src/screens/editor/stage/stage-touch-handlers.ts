import type {
  Interaction,
  Pinch,
  TouchHandlers,
} from '../../../components/stage/touch-tracker';
import { TOUCH_RADIUS } from '../../../components/stage/draw-handles';
import {
  beginPan,
  beginZoom,
} from '../../../components/stage/zoom-interactions';
import { invertMatrix, transformPoint } from '../../../geometry/matrix';
import {
  getDistance,
  type Point,
  subtractPoints,
} from '../../../geometry/point';
import { containsPoint, type Size } from '../../../geometry/rect';
import { getById } from '../../../project/list-operations';
import { getActiveAccessor } from '../active-track';
import type { EditorContext } from '../editor-context';
import { beginJointDrag, findJointAt, selectJoint } from './pose-tool';
import {
  createStageModel,
  findNodeAt,
  getResizeHandle,
  type StageModel,
} from './stage-model';
import {
  beginCameraDrag,
  beginCameraPinch,
  beginNodeDrag,
  beginNodePinch,
  beginNodeResize,
} from './transform-tools';

function findBubbleIdAt(model: StageModel, point: Point): string | undefined {
  const scenePoint = transformPoint(invertMatrix(model.sceneMatrix), point);
  return model.evaluatedScene.bubbles.find(({ bubble, offset }) =>
    containsPoint(bubble.bounds, subtractPoints(scenePoint, offset)),
  )?.bubble.id;
}

function handleTap(
  context: EditorContext,
  model: StageModel,
  point: Point,
): void {
  const { editor, view } = context;
  const { mode } = view.store.getState();
  const jointHit = mode === 'pose' ? findJointAt(model, point) : undefined;
  const bubbleId = findBubbleIdAt(model, point);
  const node = findNodeAt(model, point);
  if (jointHit && jointHit.character === model.selectedNode) {
    selectJoint(context, jointHit);
    view.store.setState({ selection: { kind: 'joint' } });
  } else if (bubbleId !== undefined) {
    view.store.setState({ selection: { kind: 'span', spanId: bubbleId } });
  } else if (node !== undefined && mode !== 'camera') {
    editor.selectNode(node.id);
    view.store.setState({ selection: { kind: 'node' }, activeJoint: null });
  } else {
    view.store.setState({ selection: null, activeJoint: null });
  }
}

function beginDrag(
  context: EditorContext,
  model: StageModel,
  point: Point,
): Interaction<Point> {
  const { mode } = context.view.store.getState();
  if (mode === 'camera') {
    return beginCameraDrag(context, model, point);
  }
  const { selectedNode, evaluatedScene } = model;
  if (
    selectedNode &&
    getActiveAccessor(mode, selectedNode)?.targetType === 'transform'
  ) {
    const resizeHandle = getResizeHandle(
      model,
      getById(evaluatedScene.nodes, selectedNode.id),
    );
    if (getDistance(resizeHandle, point) <= TOUCH_RADIUS) {
      return beginNodeResize(context, model, selectedNode.id, point);
    }
  }
  const jointHit = mode === 'pose' ? findJointAt(model, point) : undefined;
  if (jointHit) {
    selectJoint(context, jointHit);
    return beginJointDrag(context, model, jointHit, point);
  }
  const node = findNodeAt(model, point);
  if (node && getActiveAccessor(mode, node)?.targetType === 'transform') {
    context.editor.selectNode(node.id);
    return beginNodeDrag(context, model, node.id, point);
  }
  return beginPan(context.view.stageZoom, model.size, point);
}

function beginPinch(
  context: EditorContext,
  model: StageModel,
  center: Point,
): Interaction<Pinch> {
  const { mode } = context.view.store.getState();
  if (mode === 'camera') {
    return beginCameraPinch(context, model, center);
  }
  return mode === 'move' && model.selectedNode
    ? beginNodePinch(context, model, model.selectedNode.id, center)
    : beginZoom(context.view.stageZoom, model.size, center);
}

/** Chooses the tool for each touch on the stage. A touch pauses playback. */
export function createStageTouchHandlers(
  context: EditorContext,
  size: Size,
): TouchHandlers {
  function createPausedModel(): StageModel {
    context.editor.playhead.pausePlayback();
    return createStageModel(context, size);
  }
  return {
    onTap: point => handleTap(context, createPausedModel(), point),
    beginDrag: startPoint =>
      beginDrag(context, createPausedModel(), startPoint),
    beginPinch: center => beginPinch(context, createPausedModel(), center),
  };
}
