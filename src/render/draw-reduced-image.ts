import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Rect } from '../geometry/rect';
import { drawSmoothImage } from './surface';

/** As `drawImageInRect`, which ignores mipmaps and so breaks thin lines below half size. */
export function drawReducedImage(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Rect,
  paint?: SkPaint,
): void {
  canvas.save();
  canvas.translate(bounds.x, bounds.y);
  canvas.scale(bounds.width / image.width(), bounds.height / image.height());
  drawSmoothImage(canvas, image, { x: 0, y: 0 }, paint);
  canvas.restore();
}
