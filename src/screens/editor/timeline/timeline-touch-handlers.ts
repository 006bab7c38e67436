import type {
  Interaction,
  TouchHandlers,
} from '../../../components/stage/touch-tracker';
import type { Point } from '../../../geometry/point';
import type { Size } from '../../../geometry/rect';
import { containsFrame } from '../../../project/track-operations';
import type { EditorContext } from '../editor-context';
import type { StageMode } from '../editor-view';
import {
  beginKeyframeMove,
  beginRangeSelection,
  beginSpanMove,
  beginSpanTrim,
  type RowDrag,
  selectKeyframes,
} from './timeline-edit-tools';
import { findRowAt, findRowItemAt, findTrimEdgeAt } from './timeline-hit-test';
import {
  clampFrame,
  createTimelineModel,
  getFrameAt,
  getFrameX,
  RULER_HEIGHT,
  type TimelineModel,
} from './timeline-model';
import type { RowType, TimelineRow } from './timeline-rows';
import {
  beginHorizontalScroll,
  beginScrub,
  beginTimelineZoom,
  beginVerticalScroll,
  scrubToX,
} from './timeline-view-tools';

const PLAYHEAD_GRAB_RADIUS = 12;
const ROW_MODES: Partial<Record<RowType, StageMode>> = {
  pose: 'pose',
  position: 'move',
  layer: 'move',
  camera: 'camera',
};

/** Selects the row's node and the stage mode that edits the row. */
export function activateRow(
  { editor, view }: EditorContext,
  row: TimelineRow,
): void {
  if (row.node !== null) {
    editor.selectNode(row.node.id);
  }
  view.store.setState(({ mode }) => ({ mode: ROW_MODES[row.type] ?? mode }));
}

function handleTap(
  context: EditorContext,
  model: TimelineModel,
  point: Point,
): void {
  if (point.y < RULER_HEIGHT) {
    scrubToX(context, model, point.x);
    return;
  }
  const row = findRowAt(model, point);
  const item = row && findRowItemAt(model, row, point.x);
  if (row) {
    activateRow(context, row);
  }
  if (row && item?.kind === 'keyframe') {
    selectKeyframes(context, row.id, {
      startFrame: item.frame,
      endFrame: item.frame,
    });
    return;
  }
  context.view.store.setState({
    selection:
      item?.kind === 'span' ? { kind: 'span', spanId: item.span.id } : null,
  });
  context.editor.playhead.seekFrame(
    clampFrame(model.scene, getFrameAt(model, point.x)),
  );
}

/** Only a selected span and the keyframes of the active row move, so that scrolling edits nothing by accident. */
function beginRowEdit(drag: RowDrag): Interaction<Point> | null {
  const { model, row, startX } = drag;
  const { selection } = model;
  const item = findRowItemAt(model, row, startX);
  if (
    item?.kind === 'span' &&
    selection?.kind === 'span' &&
    selection.spanId === item.span.id
  ) {
    const edge = findTrimEdgeAt(model, item.span, startX);
    return edge
      ? beginSpanTrim(drag, item.span, edge)
      : beginSpanMove(drag, item.span);
  }
  if (row.accessor === null || !row.isActive) {
    return null;
  }
  const frame =
    item?.kind === 'keyframe' ? item.frame : getFrameAt(model, startX);
  if (
    selection?.kind === 'keyframes' &&
    selection.rowId === row.id &&
    containsFrame(selection.range, frame)
  ) {
    return beginKeyframeMove(drag, row.accessor, selection.range);
  }
  return item?.kind === 'keyframe'
    ? beginKeyframeMove(drag, row.accessor, {
        startFrame: frame,
        endFrame: frame,
      })
    : null;
}

function beginDrag(
  context: EditorContext,
  model: TimelineModel,
  start: Point,
  point: Point,
): Interaction<Point> {
  if (start.y < RULER_HEIGHT) {
    return beginScrub(context, model);
  }
  if (Math.abs(point.y - start.y) > Math.abs(point.x - start.x)) {
    return beginVerticalScroll(context, model, start.y);
  }
  const { playhead } = context.editor;
  playhead.pausePlayback();
  const row = findRowAt(model, start);
  const rowEdit = row && beginRowEdit({ context, model, row, startX: start.x });
  if (rowEdit) {
    return rowEdit;
  }
  const isOnPlayhead =
    Math.abs(getFrameX(model, playhead.getFrame()) - start.x) <=
    PLAYHEAD_GRAB_RADIUS;
  return isOnPlayhead
    ? beginScrub(context, model)
    : beginHorizontalScroll(context, model, start.x);
}

function beginLongPress(
  context: EditorContext,
  model: TimelineModel,
  point: Point,
): Interaction<Point> | null {
  const row = point.y < RULER_HEIGHT ? undefined : findRowAt(model, point);
  if (row === undefined) {
    return null;
  }
  context.editor.playhead.pausePlayback();
  context.triggerHaptic('selection');
  const drag = { context, model, row, startX: point.x };
  const item = findRowItemAt(model, row, point.x);
  if (item?.kind === 'span') {
    return beginSpanMove(drag, item.span);
  }
  activateRow(context, row);
  return row.accessor && beginRangeSelection(drag, row.accessor);
}

/** Chooses the tool for each touch on the ruler and the lanes. */
export function createTimelineTouchHandlers(
  context: EditorContext,
  size: Size,
): TouchHandlers {
  const createModel = (): TimelineModel => createTimelineModel(context, size);
  return {
    onTap: point => handleTap(context, createModel(), point),
    beginDrag: (startPoint, point) =>
      beginDrag(context, createModel(), startPoint, point),
    beginLongPress: point => beginLongPress(context, createModel(), point),
    beginPinch: center => beginTimelineZoom(context, createModel(), center),
  };
}
