import { ClipOp } from '@shopify/react-native-skia';
import type { Point } from '../../../geometry/point';
import type { Rect } from '../../../geometry/rect';
import { findKeyframeIndex } from '../../../project/keyframe-search';
import type { FrameRange } from '../../../project/schema/track';
import {
  containsFrame,
  getKeyframeRange,
} from '../../../project/track-operations';
import { drawLine, drawRoundedRect } from '../../../render/draw-shapes';
import { drawPoseThumbnails } from './draw-pose-thumbnails';
import { CLIP_RADIUS, drawClipBody, drawSpan } from './draw-span';
import { getRowLabel } from './timeline-labels';
import {
  getFrameX,
  getRowY,
  LEADING_PADDING,
  listVisibleKeyframes,
  RULER_HEIGHT,
  type TimelineModel,
} from './timeline-model';
import {
  drawDiamonds,
  drawLabel,
  type TimelinePainter,
} from './timeline-painter';
import { ROW_COLOR_NAMES, type TimelineRow } from './timeline-rows';

const MIN_DIAMOND_SPACING = 7;
const LANE_OVERHANG = LEADING_PADDING - 4;

export function getKeyframeY(model: TimelineModel, row: TimelineRow): number {
  return getRowY(model, row) + row.height - 13;
}

export function getSelectedRange(
  { selection, marquee }: TimelineModel,
  row: TimelineRow,
): FrameRange | undefined {
  const selected =
    marquee ?? (selection?.kind === 'keyframes' ? selection : null);
  return selected?.rowId === row.id ? selected.range : undefined;
}

/** Returns the row's body, cut off just outside the view. */
function getLaneRect(model: TimelineModel, row: TimelineRow): Rect {
  const left = Math.max(-2 * CLIP_RADIUS, getFrameX(model, 0) - LANE_OVERHANG);
  const right = Math.min(
    model.width + 2 * CLIP_RADIUS,
    getFrameX(model, model.scene.durationFrames) + LANE_OVERHANG,
  );
  return {
    x: left,
    y: getRowY(model, row) + 3,
    width: right - left,
    height: row.height - 6,
  };
}

function drawKeyframes(
  { canvas, model, colors }: TimelinePainter,
  row: TimelineRow,
  keyframes: readonly { frame: number }[],
): void {
  const color = row.isActive
    ? colors.onTrack
    : colors[ROW_COLOR_NAMES[row.type]];
  const y = getKeyframeY(model, row);
  const drawRangeLine = (
    { startFrame, endFrame }: FrameRange,
    strokeWidth: number,
    opacity: number,
  ): void => {
    const [from, to] = [startFrame, endFrame].map(frame => ({
      x: getFrameX(model, Math.min(frame, model.scene.durationFrames)),
      y,
    }));
    drawLine(canvas, from, to, { color, strokeWidth, opacity });
  };
  drawRangeLine(getKeyframeRange(keyframes), 1.5, 0.5);

  const selectedRange = getSelectedRange(model, row);
  if (selectedRange) {
    // Easing applies to the span after a keyframe, so the highlight reaches the next one.
    const nextKeyframe =
      keyframes[findKeyframeIndex(keyframes, selectedRange.endFrame) + 1];
    drawRangeLine(
      {
        ...selectedRange,
        endFrame: nextKeyframe?.frame ?? selectedRange.endFrame,
      },
      3.5,
      1,
    );
  }
  const frames = listVisibleKeyframes(model, row, MIN_DIAMOND_SPACING);
  const getCenter = (frame: number): Point => ({
    x: getFrameX(model, frame),
    y,
  });
  drawDiamonds(canvas, frames.map(getCenter), { size: 9, color });
  // One at a time, so that each covers the outline of its neighbour.
  for (const frame of frames) {
    if (selectedRange && containsFrame(selectedRange, frame)) {
      drawDiamonds(canvas, [getCenter(frame)], {
        size: 13,
        color: colors.accentFill,
        outlineColor: colors.onFill,
      });
    }
  }
}

function drawTrack(
  painter: TimelinePainter,
  row: TimelineRow,
  lane: Rect,
  keyframes: readonly { frame: number }[],
): void {
  const { model, colors, t } = painter;
  const posedCharacter =
    row.isActive && row.type === 'pose' && row.node?.kind === 'character'
      ? row.node
      : null;
  const hasKeyframes = keyframes.length > 0;
  drawClipBody(painter, lane, colors[ROW_COLOR_NAMES[row.type]], row.isActive);
  if (posedCharacter && hasKeyframes) {
    drawPoseThumbnails(painter, row, posedCharacter);
  } else {
    const x = Math.max(0, getFrameX(model, 0)) + 8;
    // The label ends where a block would cover it.
    const endX = Math.min(
      lane.x + lane.width,
      ...row.spans
        .filter(span => getFrameX(model, span.range.endFrame) > x)
        .map(span => getFrameX(model, span.range.startFrame)),
    );
    drawLabel(
      painter,
      posedCharacter ? t('timeline.empty') : getRowLabel(row, t),
      {
        x,
        y: hasKeyframes ? lane.y + 10 : lane.y + lane.height / 2,
        maxWidth: endX - x - 8,
        color: row.isActive ? colors.onTrack : colors.primary,
      },
    );
  }
  if (hasKeyframes) {
    drawKeyframes(painter, row, keyframes);
  }
}

function drawRow(painter: TimelinePainter, row: TimelineRow): void {
  const { canvas, model, colors } = painter;
  const lane = getLaneRect(model, row);
  if (row.accessor === null) {
    drawRoundedRect(canvas, lane, CLIP_RADIUS, {
      color: colors.primary,
      opacity: 0.05,
    });
  } else {
    drawTrack(painter, row, lane, row.accessor.getTrack(model.scene).keyframes);
  }
  const spanLane =
    row.accessor === null
      ? lane
      : { ...lane, y: lane.y + 2, height: lane.height - 4 };
  row.spans.forEach(span =>
    drawSpan(painter, span, spanLane, colors[ROW_COLOR_NAMES[row.type]]),
  );

  if (model.marquee?.rowId === row.id) {
    const left = getFrameX(model, model.marquee.range.startFrame) - 4;
    const rect = {
      ...lane,
      x: left,
      width: getFrameX(model, model.marquee.range.endFrame) + 4 - left,
    };
    drawRoundedRect(canvas, rect, 4, { color: colors.accent, opacity: 0.35 });
  }
}

/** What lies past the scene's end is kept but does not play. */
function dimPastSceneEnd({ canvas, model, colors }: TimelinePainter): void {
  const x = getFrameX(model, model.scene.durationFrames) + LANE_OVERHANG;
  if (x < model.width) {
    drawRoundedRect(
      canvas,
      { x, y: 0, width: model.width - x, height: model.height },
      0,
      { color: colors.workspace, opacity: 0.7 },
    );
  }
}

export function drawLanes(painter: TimelinePainter): void {
  const { canvas, model } = painter;
  canvas.clipRect(
    { x: 0, y: RULER_HEIGHT, width: model.width, height: model.height },
    ClipOp.Intersect,
    false,
  );
  for (const row of model.rows) {
    const y = getRowY(model, row);
    if (y + row.height > RULER_HEIGHT && y < model.height) {
      drawRow(painter, row);
    }
  }
  dimPastSceneEnd(painter);
}
