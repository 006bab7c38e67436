import type { Rect } from '../../../geometry/rect';
import { clampNumber } from '../../../geometry/scalar';
import { formatTimecode } from '../../../i18n/format-time';
import {
  containsFrame,
  listKeyframesInRange,
} from '../../../project/track-operations';
import { drawLine, drawRoundedRect } from '../../../render/draw-shapes';
import { getKeyframeY, getSelectedRange } from './draw-lanes';
import { drawRuler, RULER_LABEL_Y } from './draw-ruler';
import { getFrameX, RULER_HEIGHT } from './timeline-model';
import {
  drawDiamonds,
  drawLabel,
  type TimelinePainter,
} from './timeline-painter';

const PILL_HEIGHT = 22;
const PILL_WIDTH_PER_CHARACTER = 6.4;
/** Keeps the pill clear of the Next frame button. */
const PILL_RIGHT_MARGIN = 36;

/** Returns the pill's bounds. */
function drawTimePill(
  painter: TimelinePainter,
  frame: number,
  x: number,
): Rect {
  const { canvas, model, colors } = painter;
  const text = `${formatTimecode(frame / model.fps)} · ${painter.t('timeline.shortFrame', { frame })}`;
  const width = text.length * PILL_WIDTH_PER_CHARACTER + 6;
  const left = clampNumber(
    x - width / 2,
    0,
    model.width - PILL_RIGHT_MARGIN - width,
  );
  const rect = {
    x: left,
    y: RULER_LABEL_Y - PILL_HEIGHT / 2,
    width,
    height: PILL_HEIGHT,
  };
  drawRoundedRect(canvas, rect, PILL_HEIGHT / 2, { color: colors.primary });
  drawLabel(painter, text, {
    x: left + width / 2,
    y: RULER_LABEL_Y,
    maxWidth: width,
    color: colors.background,
    isCentered: true,
  });
  return rect;
}

/** Enlarges the active row's keyframe under the playhead. `scale` animates a new keyframe. */
function drawCurrentKeyframe(
  { canvas, model, colors }: TimelinePainter,
  frame: number,
  scale: number,
): void {
  const row = model.rows.find(({ isActive }) => isActive);
  if (
    !row?.accessor ||
    row.spans.some(span => containsFrame(span.range, frame))
  ) {
    return;
  }
  const y = getKeyframeY(model, row);
  const isKeyed =
    listKeyframesInRange(row.accessor.getTrack(model.scene), {
      startFrame: frame,
      endFrame: frame,
    }).length > 0;
  if (isKeyed && y > RULER_HEIGHT) {
    const selectedRange = getSelectedRange(model, row);
    const style =
      selectedRange && containsFrame(selectedRange, frame)
        ? {
            size: 13 * scale,
            color: colors.accentFill,
            outlineColor: colors.onFill,
          }
        : {
            size: 12 * scale,
            color: colors.onFill,
            outlineColor: colors.onTrack,
          };
    drawDiamonds(canvas, [{ x: getFrameX(model, frame), y }], style);
  }
}

export function drawRulerAndPlayhead(
  painter: TimelinePainter,
  frame: number,
  keyframeScale: number,
): void {
  const { canvas, model, colors } = painter;
  const x = getFrameX(model, frame);
  if (x < 0 || x > model.width) {
    drawRuler(painter, null);
    return;
  }
  const [top, bottom] = [RULER_LABEL_Y, model.height].map(y => ({ x, y }));
  drawLine(canvas, top, bottom, {
    color: colors.workspace,
    opacity: 0.45,
    strokeWidth: 4,
  });
  drawLine(canvas, top, bottom, { color: colors.primary, strokeWidth: 2 });
  const pillRect = drawTimePill(painter, frame, x);
  drawRuler(painter, pillRect);
  drawCurrentKeyframe(painter, frame, keyframeScale);
}
