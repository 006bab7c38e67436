// Drags that move, trim and select the content of a row.
import type { AnyTrackAccessor } from '../../../animation/track-edits';
import type { Interaction } from '../../../components/stage/touch-tracker';
import type { Point } from '../../../geometry/point';
import { moveRange, shiftRange } from '../../../project/keyframe-edits';
import { extendScene, updateTrack } from '../../../project/scene-tracks';
import type { Scene } from '../../../project/schema/scene';
import type { FrameRange } from '../../../project/schema/track';
import {
  getKeyframeRange,
  listKeyframesInRange,
} from '../../../project/track-operations';
import { createDraftInteraction } from '../draft-interaction';
import type { EditorContext } from '../editor-context';
import { findSnapFrame } from './timeline-hit-test';
import { clampFrame, getFrameAt, type TimelineModel } from './timeline-model';
import type { TimelineRow } from './timeline-rows';
import { moveSpan, type Span, trimSpan } from './timeline-spans';

export interface RowDrag {
  context: EditorContext;
  model: TimelineModel;
  row: TimelineRow;
  startX: number;
}

/** Returns where the finger takes `originFrame`, snapped to the playhead, whole seconds and other rows. */
function getDraggedFrame(
  { context, model, row, startX }: RowDrag,
  originFrame: number,
  { x }: Point,
): number {
  const frame = Math.max(0, originFrame + (x - startX) / model.pixelsPerFrame);
  const otherRows = model.rows.filter(other => other !== row);
  const extraFrames = [
    context.editor.playhead.getFrame(),
    Math.round(frame / model.fps) * model.fps,
  ];
  return (
    findSnapFrame(model, frame, otherRows, extraFrames) ?? Math.round(frame)
  );
}

export function selectKeyframes(
  { editor, view }: EditorContext,
  rowId: string,
  range: FrameRange,
): void {
  view.store.setState({ selection: { kind: 'keyframes', rowId, range } });
  editor.playhead.seekFrame(range.startFrame);
}

/** Moves the keyframes in `range`, and extends the scene to the last of them. */
export function moveKeyframes(
  scene: Scene,
  accessor: AnyTrackAccessor,
  range: FrameRange,
  frameOffset: number,
): Scene {
  if (frameOffset === 0) {
    return scene;
  }
  return updateTrack(
    extendScene(scene, range.endFrame + frameOffset),
    accessor,
    track => moveRange(track, range, frameOffset),
  );
}

export function beginKeyframeMove(
  drag: RowDrag,
  accessor: AnyTrackAccessor,
  range: FrameRange,
): Interaction<Point> {
  let frameOffset = 0;
  return createDraftInteraction(
    drag.context,
    point => {
      frameOffset =
        getDraggedFrame(drag, range.startFrame, point) - range.startFrame;
      return moveKeyframes(drag.model.scene, accessor, range, frameOffset);
    },
    () =>
      selectKeyframes(
        drag.context,
        accessor.id,
        shiftRange(range, frameOffset),
      ),
  );
}

export function beginSpanMove(drag: RowDrag, span: Span): Interaction<Point> {
  return createDraftInteraction(drag.context, point =>
    moveSpan(
      drag.model.scene,
      span,
      getDraggedFrame(drag, span.range.startFrame, point),
    ),
  );
}

export function beginSpanTrim(
  drag: RowDrag,
  span: Span,
  edge: keyof FrameRange,
): Interaction<Point> {
  const { scene, fps } = drag.model;
  // The right edge is drawn, and snaps, one frame after `endFrame`.
  const edgeOffset = edge === 'endFrame' ? 1 : 0;
  return createDraftInteraction(drag.context, point =>
    trimSpan(
      scene,
      span,
      edge,
      getDraggedFrame(drag, span.range[edge] + edgeOffset, point) - edgeOffset,
      fps,
    ),
  );
}

export function beginRangeSelection(
  { context, model, startX }: RowDrag,
  accessor: AnyTrackAccessor,
): Interaction<Point> {
  const { timelineViewport } = context.view;
  const getRangeTo = (x: number): FrameRange => ({
    startFrame: clampFrame(model.scene, getFrameAt(model, Math.min(startX, x))),
    endFrame: clampFrame(model.scene, getFrameAt(model, Math.max(startX, x))),
  });
  let range = getRangeTo(startX);
  timelineViewport.setState({ marquee: { rowId: accessor.id, range } });
  return {
    update: point => {
      range = getRangeTo(point.x);
      timelineViewport.setState({ marquee: { rowId: accessor.id, range } });
    },
    end: () => {
      timelineViewport.setState({ marquee: null });
      const keyframes = listKeyframesInRange(
        accessor.getTrack(model.scene),
        range,
      );
      if (keyframes.length > 0) {
        selectKeyframes(context, accessor.id, getKeyframeRange(keyframes));
      }
    },
    cancel: () => timelineViewport.setState({ marquee: null }),
  };
}
