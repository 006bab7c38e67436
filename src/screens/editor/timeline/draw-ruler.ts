import { getRectCenter, type Rect } from '../../../geometry/rect';
import { formatDuration } from '../../../i18n/format-time';
import { drawWithPaint } from '../../../render/draw-shapes';
import { getFrameAt, getFrameX, RULER_HEIGHT } from './timeline-model';
import { drawLabel, type TimelinePainter } from './timeline-painter';

export const RULER_LABEL_Y = 22;
const MIN_LABEL_SPACING = 48;
const LABEL_INTERVALS_SECONDS = [1, 2, 5, 10, 30, 60];
const MAX_LABEL_INTERVAL_SECONDS = 120;
const LABEL_CLEARANCE = 10;
const TICKS_PER_LABEL = 4;
const MIN_FRAME_TICK_SPACING = 8;

/** Omits the labels that `pillRect` would partly cover. */
export function drawRuler(
  painter: TimelinePainter,
  pillRect: Rect | null,
): void {
  const { canvas, model, colors } = painter;
  const intervalSeconds =
    LABEL_INTERVALS_SECONDS.find(
      seconds => seconds * model.pixelsPerSecond >= MIN_LABEL_SPACING,
    ) ?? MAX_LABEL_INTERVAL_SECONDS;
  const labelFrames = intervalSeconds * model.fps;
  const tickFrames =
    model.pixelsPerFrame >= MIN_FRAME_TICK_SPACING
      ? 1
      : labelFrames / TICKS_PER_LABEL;
  const firstFrame = Math.max(
    0,
    Math.floor(getFrameAt(model, -MIN_LABEL_SPACING) / tickFrames) * tickFrames,
  );
  const lastFrame = Math.min(
    model.scene.durationFrames,
    getFrameAt(model, model.width),
  );

  drawWithPaint({ color: colors.outline, strokeWidth: 1 }, paint => {
    for (let frame = firstFrame; frame <= lastFrame; frame += tickFrames) {
      const x = getFrameX(model, frame);
      const hasLabel = frame % labelFrames === 0;
      canvas.drawLine(
        x,
        RULER_HEIGHT - (hasLabel ? 8 : 4),
        x,
        RULER_HEIGHT - 2,
        paint,
      );
      const isCovered =
        pillRect !== null &&
        Math.abs(getRectCenter(pillRect).x - x) <
          pillRect.width / 2 + LABEL_CLEARANCE;
      if (hasLabel && !isCovered) {
        const seconds = frame / model.fps;
        drawLabel(
          painter,
          seconds < 60 ? `${seconds}s` : formatDuration(seconds),
          {
            x,
            y: RULER_LABEL_Y,
            maxWidth: MIN_LABEL_SPACING,
            color: colors.secondary,
            isCentered: true,
          },
        );
      }
    }
  });
}
