import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Rect } from '../geometry/rect';

/** Scales the whole of `image` to `bounds`. */
export function drawImageInRect(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Rect,
  paint?: SkPaint,
): void {
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, width: image.width(), height: image.height() },
    bounds,
    FilterMode.Linear,
    MipmapMode.Nearest,
    // The native binding accepts null but throws on undefined.
    paint ?? null,
  );
}
