import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  StrokeCap,
} from '@shopify/react-native-skia';
import type { Point } from '../geometry/point';
import type { Rect } from '../geometry/rect';

export interface ShapeStyle {
  color: string;
  /** Replaces the colour's alpha. */
  opacity?: number;
  /** Strokes the outline instead of filling the shape. */
  strokeWidth?: number;
  /** Alternating lengths of dash and gap. */
  dashIntervals?: number[];
}

/** Calls `draw` with a paint that is disposed afterwards. */
export function drawWithPaint(
  { color, opacity, strokeWidth, dashIntervals }: ShapeStyle,
  draw: (paint: SkPaint) => void,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (opacity !== undefined) {
    paint.setAlphaf(opacity);
  }
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
  }
  if (dashIntervals !== undefined) {
    const dashes = Skia.PathEffect.MakeDash(dashIntervals, 0);
    paint.setPathEffect(dashes);
    dashes.dispose();
  }
  draw(paint);
  paint.dispose();
}

export function drawCircle(
  canvas: SkCanvas,
  center: Point,
  radius: number,
  style: ShapeStyle,
): void {
  drawWithPaint(style, paint =>
    canvas.drawCircle(center.x, center.y, radius, paint),
  );
}

export function drawLine(
  canvas: SkCanvas,
  from: Point,
  to: Point,
  style: ShapeStyle,
): void {
  drawWithPaint(style, paint =>
    canvas.drawLine(from.x, from.y, to.x, to.y, paint),
  );
}

export function drawRoundedRect(
  canvas: SkCanvas,
  rect: Rect,
  radius: number,
  style: ShapeStyle,
): void {
  drawWithPaint(style, paint =>
    canvas.drawRRect({ rect, rx: radius, ry: radius }, paint),
  );
}
