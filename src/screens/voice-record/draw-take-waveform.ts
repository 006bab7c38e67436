import type { SkCanvas } from '@shopify/react-native-skia';
import { MAX_WAVEFORM_LEVEL, resizeWaveform } from '../../audio/levels';
import type { MeterState } from '../../components/audio/voice-recorder';
import type { Size } from '../../geometry/rect';
import {
  drawCircle,
  drawLine,
  drawWithPaint,
  type ShapeStyle,
} from '../../render/draw-shapes';
import type { Colors } from '../../theme/colors';

const BAR_WIDTH = 3;
const BAR_SPACING = 5;
const CURSOR_RADIUS = 4;
/** The live waveform scrolls once its cursor reaches this fraction of the width. */
const LIVE_CURSOR_POSITION = 0.78;
/** The meter level of a full-height bar, until a higher one is reported. */
const MIN_LIVE_RANGE = 0.15;

export interface WaveformPainter extends Size {
  canvas: SkCanvas;
  colors: Colors;
}

function getBarCount({ width }: Size): number {
  return Math.floor((width - 2 * CURSOR_RADIUS) / BAR_SPACING) + 1;
}

function getBarX(barIndex: number): number {
  return CURSOR_RADIUS + barIndex * BAR_SPACING;
}

/** `heights` are fractions of the canvas height; a height of 0 draws a dot. */
function drawBars(
  { canvas, height }: WaveformPainter,
  heights: readonly number[],
  firstBarIndex: number,
  style: ShapeStyle,
): void {
  drawWithPaint({ ...style, strokeWidth: BAR_WIDTH }, paint =>
    heights.forEach((barHeight, index) => {
      const x = getBarX(firstBarIndex + index);
      const halfLength = barHeight * (height / 2 - 2 * CURSOR_RADIUS);
      canvas.drawLine(
        x,
        height / 2 - halfLength,
        x,
        height / 2 + halfLength,
        paint,
      );
    }),
  );
}

function drawCursor(
  { canvas, height }: WaveformPainter,
  barIndex: number,
  color: string,
): void {
  const top = { x: getBarX(barIndex), y: CURSOR_RADIUS };
  drawLine(canvas, top, { ...top, y: height - 1 }, { color, strokeWidth: 2 });
  drawCircle(canvas, top, CURSOR_RADIUS, { color });
}

/** Draws the latest meter levels, then a dotted line. */
export function drawLiveWaveform(
  painter: WaveformPainter,
  { levels, maxLevel }: MeterState,
  isRecording: boolean,
): void {
  const { colors } = painter;
  const barCount = getBarCount(painter);
  const heights = levels
    .slice(-Math.floor(barCount * LIVE_CURSOR_POSITION))
    .map(level => level / Math.max(maxLevel, MIN_LIVE_RANGE));
  drawBars(painter, heights, 0, { color: colors.trackVoice });
  drawBars(
    painter,
    new Array(barCount - heights.length).fill(0),
    heights.length,
    { color: colors.inactive },
  );
  if (isRecording) {
    drawCursor(painter, heights.length, colors.record);
  }
}

/** Draws a whole take. `progress` is the fraction that has been played back. */
export function drawRecordedWaveform(
  painter: WaveformPainter,
  waveform: readonly number[],
  progress: number,
): void {
  const { colors } = painter;
  const heights = resizeWaveform(waveform, getBarCount(painter)).map(
    level => level / MAX_WAVEFORM_LEVEL,
  );
  drawBars(painter, heights, 0, { color: colors.trackVoice });
  if (progress > 0 && progress < 1) {
    drawCursor(painter, progress * (heights.length - 1), colors.primary);
  }
}
