import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Rect } from '../../geometry/rect';
import type { Layer } from '../../project/schema/layer';
import { createLayerPaint } from '../../render/layer-paint';
import { intersectRects } from './pixel-rect';
import { cropRaster, patchRaster, type Raster } from './raster';
import {
  createImage,
  drawSmoothImage,
  renderPixels,
} from '../../render/surface';

export type LayerStyle = Pick<Layer, 'opacity' | 'blend'>;

/** The caller disposes the image. */
export function createRasterImage({ bounds, pixels }: Raster): SkImage {
  return createImage(new Uint8Array(pixels.buffer), bounds);
}

export function drawRaster(
  canvas: SkCanvas,
  raster: Raster,
  paint?: SkPaint,
): void {
  const image = createRasterImage(raster);
  drawSmoothImage(canvas, image, raster.bounds, paint);
  image.dispose();
}

/** Returns `base` after `draw` has painted over it. Only the pixels in `rects` are rendered. */
export function paintRaster(
  base: Raster | null,
  rects: readonly Rect[],
  draw: (canvas: SkCanvas) => void,
): Raster | null {
  const patches = rects.map(bounds => ({
    bounds,
    pixels: renderPixels(bounds, canvas => {
      const overlap = base && intersectRects(base.bounds, bounds);
      if (overlap !== null) {
        drawRaster(canvas, cropRaster(base, overlap));
      }
      draw(canvas);
    }),
  }));
  return patchRaster(base, patches);
}

/** Composites `source` over `base`, as the stage composites a layer. */
export function blendRasters(
  base: Raster | null,
  source: Raster | null,
  { opacity, blend }: LayerStyle,
): Raster | null {
  if (source === null) {
    return base;
  }
  if (base === null && opacity === 1) {
    return source;
  }
  const paint = createLayerPaint(opacity, blend);
  const result = paintRaster(base, [source.bounds], canvas =>
    drawRaster(canvas, source, paint),
  );
  paint.dispose();
  return result;
}
