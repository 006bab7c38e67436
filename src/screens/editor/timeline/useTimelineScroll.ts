import { useEffect } from 'react';
import type { Size } from '../../../geometry/rect';
import { clampNumber } from '../../../geometry/scalar';
import {
  type EditorContext,
  useEditorContext,
  useViewState,
} from '../editor-context';
import {
  clampViewport,
  createTimelineModel,
  getFrameX,
  LEADING_PADDING,
  RULER_HEIGHT,
} from './timeline-model';
import type { TimelineRow } from './timeline-rows';

const PLAYHEAD_RIGHT_MARGIN = 44;

function revealPlayhead(context: EditorContext, size: Size): void {
  const model = createTimelineModel(context, size);
  const x = getFrameX(model, context.editor.playhead.getFrame());
  const overshoot =
    x - clampNumber(x, LEADING_PADDING, size.width - PLAYHEAD_RIGHT_MARGIN);
  if (Math.abs(overshoot) >= 0.5) {
    // Playback turns a whole page, so that the lanes are not redrawn on each frame.
    const scrollOffset = context.editor.playhead.store.getState().isPlaying
      ? x - LEADING_PADDING
      : overshoot;
    context.view.timelineViewport.setState(
      clampViewport(model, { scrollX: model.scrollX + scrollOffset }),
    );
  }
}

/** Keeps the playhead and the selected row in view, and the scroll offsets inside the content. */
export function useTimelineScroll(
  size: Size,
  rows: readonly TimelineRow[],
): void {
  const context = useEditorContext();
  const spanId = useViewState(({ selection }) =>
    selection?.kind === 'span' ? selection.spanId : null,
  );
  const selectedRow =
    rows.find(row => row.spans.some(span => span.id === spanId)) ??
    rows.find(row => row.isActive) ??
    rows[0];
  const { top, height } = selectedRow;

  useEffect(() => {
    context.view.timelineViewport.setState(
      clampViewport(createTimelineModel(context, size), {}),
    );
  }, [context, size, rows]);

  useEffect(() => {
    const model = createTimelineModel(context, size);
    const scrollY = clampNumber(
      model.scrollY,
      top + height + RULER_HEIGHT - size.height,
      top,
    );
    context.view.timelineViewport.setState(clampViewport(model, { scrollY }));
  }, [context, size, top, height]);

  useEffect(() => {
    revealPlayhead(context, size);
    return context.editor.playhead.store.subscribe(() =>
      revealPlayhead(context, size),
    );
  }, [context, size]);
}
