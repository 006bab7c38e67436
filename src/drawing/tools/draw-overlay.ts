'worklet';

// Marks that tools draw over the artwork. Each has a white edge, so it shows on any colour.
import {
  PaintStyle,
  type SkCanvas,
  Skia,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type { Point } from '../../geometry/point';

export const OVERLAY_COLOR = '#007AFF';
const EDGE_COLOR = '#FFFFFF';
const SHADOW_COLOR = '#00000033';

export function drawDashedLine(
  canvas: SkCanvas,
  points: Point[],
  isClosed: boolean,
): void {
  const path = Skia.Path.Polygon(points, isClosed);
  const dashEffect = Skia.PathEffect.MakeDash([6, 4]);
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(3);
  paint.setColor(Skia.Color(EDGE_COLOR));
  canvas.drawPath(path, paint);
  paint.setStrokeWidth(1.5);
  paint.setColor(Skia.Color(OVERLAY_COLOR));
  paint.setPathEffect(dashEffect);
  canvas.drawPath(path, paint);
  [paint, dashEffect, path].forEach(resource => resource.dispose());
}

export function drawDisc(
  canvas: SkCanvas,
  { x, y }: Point,
  radius: number,
  color: string,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(SHADOW_COLOR));
  canvas.drawCircle(x, y, radius + 3.5, paint);
  paint.setColor(Skia.Color(EDGE_COLOR));
  canvas.drawCircle(x, y, radius + 2.5, paint);
  paint.setColor(Skia.Color(color));
  canvas.drawCircle(x, y, radius, paint);
  paint.dispose();
}

/** Draws a disc with a circular arrow. */
export function drawRotationHandle(canvas: SkCanvas, { x, y }: Point): void {
  drawDisc(canvas, { x, y }, 10, OVERLAY_COLOR);
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(1.6);
  paint.setColor(Skia.Color(EDGE_COLOR));
  canvas.drawArc(
    { x: x - 5, y: y - 5, width: 10, height: 10 },
    20,
    315,
    false,
    paint,
  );
  canvas.drawLine(x + 5, y - 5.5, x + 5, y - 1, paint);
  canvas.drawLine(x + 5, y - 1.8, x + 1.2, y - 1.8, paint);
  paint.dispose();
}
