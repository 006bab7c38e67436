// Handles lie over artwork, so they look the same in both themes. Lengths are logical pixels.
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../../geometry/point';
import { drawCircle, drawLine } from '../../render/draw-shapes';
import { DARK_COLORS } from '../../theme/colors';

/** Half of the minimum touch target. */
export const TOUCH_RADIUS = 22;

const { accent, onFill, trackCharacter } = DARK_COLORS;

export function drawDot(
  canvas: SkCanvas,
  position: Point,
  isPinned = false,
): void {
  drawCircle(canvas, position, isPinned ? 5.5 : 4.2, {
    color: isPinned ? onFill : accent,
  });
  drawCircle(canvas, position, isPinned ? 4 : 2.6, {
    color: isPinned ? trackCharacter : onFill,
  });
}

export function drawGrip(
  canvas: SkCanvas,
  position: Point,
  isPinned = false,
): void {
  const color = isPinned ? trackCharacter : accent;
  drawCircle(canvas, position, 13, { color, opacity: 0.25 });
  drawCircle(canvas, position, 13, { color: onFill, strokeWidth: 1.5 });
  drawCircle(canvas, position, 6.5, { color: onFill });
  drawCircle(canvas, position, 4.5, { color });
}

export function drawOutline(canvas: SkCanvas, corners: readonly Point[]): void {
  for (const style of [
    { color: onFill, strokeWidth: 3 },
    { color: accent, strokeWidth: 1.5 },
  ]) {
    corners.forEach((corner, index) =>
      drawLine(canvas, corner, corners[(index + 1) % corners.length], style),
    );
  }
}
