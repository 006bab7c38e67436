import type { Bitmap, Layer } from './schema/layer';

export function listVisibleBitmaps(layers: readonly Layer[]): Bitmap[] {
  return layers.flatMap(({ visible, bitmap }) =>
    visible && bitmap !== null ? [bitmap] : [],
  );
}
