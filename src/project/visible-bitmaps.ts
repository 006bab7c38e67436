import { getBoundingRect, getRectCorners, type Rect } from '../geometry/rect';
import type { Bitmap, Layer } from './schema/layer';

export function listVisibleBitmaps(layers: readonly Layer[]): Bitmap[] {
  return layers.flatMap(({ visible, bitmap }) =>
    visible && bitmap !== null ? [bitmap] : [],
  );
}

/** `bitmaps` must not be empty. */
export function getBitmapBounds(bitmaps: readonly Bitmap[]): Rect {
  return getBoundingRect(
    bitmaps.flatMap(bitmap => getRectCorners(bitmap.bounds)),
  );
}
