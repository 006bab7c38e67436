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
import { getDistance, type Point } from '../../../geometry/point';
import type { Size } from '../../../geometry/rect';
import { getById } from '../../../project/list-operations';
import { getActiveAccessor } from '../active-track';
import type { EditorContext } from '../editor-context';
import { beginBubbleDrag, findBubbleAt } from './bubble-tool';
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

function handleTap(
  context: EditorContext,
  model: StageModel,
  point: Point,
): void {
  const { editor, view } = context;
  const { mode, selection } = view.store.getState();
  const jointHit = mode === 'pose' ? findJointAt(model, point) : undefined;
  const bubbleId = findBubbleAt(model, point)?.id;
  const node = findNodeAt(model, point);
  if (jointHit && jointHit.character === model.selectedNode) {
    selectJoint(context, jointHit);
    view.store.setState({ selection: { kind: 'joint' } });
  } else if (bubbleId !== undefined) {
    view.store.setState({ selection: { kind: 'span', spanId: bubbleId } });
  } else if (mode === 'camera') {
    view.store.setState({ selection: selection ? null : { kind: 'node' } });
  } else if (node !== undefined) {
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
  const { mode, selection } = context.view.store.getState();
  const bubble = findBubbleAt(model, point);
  if (bubble && selection?.kind === 'span' && selection.spanId === bubble.id) {
    return beginBubbleDrag(context, model, bubble, point);
  }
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
