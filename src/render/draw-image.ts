'worklet';

import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Rect } from '../geometry/rect';

/**
 * Scales the whole of `image` to `bounds`. It avoids `drawImageRectOptions`,
 * which ignores mipmaps and so breaks thin lines below half size.
 */
export function drawImageInRect(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Rect,
  paint?: SkPaint,
): void {
  canvas.save();
  canvas.translate(bounds.x, bounds.y);
  canvas.scale(bounds.width / image.width(), bounds.height / image.height());
  // The native binding accepts a null paint but throws on undefined.
  canvas.drawImageOptions(
    image,
    0,
    0,
    FilterMode.Linear,
    MipmapMode.Nearest,
    paint ?? null,
  );
  canvas.restore();
}
