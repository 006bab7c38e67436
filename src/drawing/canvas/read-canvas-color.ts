import type { Point } from '../../geometry/point';
import { renderPixels } from '../../render/surface';
import type { DrawingDocument } from '../document/drawing-document';
import { blendRasters } from '../raster/paint-raster';
import { convertToHexColor } from '../raster/pixel-color';
import { intersectRects } from '../raster/pixel-rect';
import { copyRaster, getPixel, type Raster } from '../raster/raster';
import type { RasterStore } from '../raster/raster-store';
import type { CanvasDecoration } from './content-recorder';

/** Returns the colour of the canvas at a whole pixel, from the exact pixels of every layer. */
export async function readCanvasColor(
  { layers, rasters }: DrawingDocument,
  { drawBackground, blendsWithBackground }: CanvasDecoration,
  { x, y }: Point,
  rasterStore: RasterStore,
): Promise<string> {
  const bounds = { x, y, width: 1, height: 1 };
  const background = { bounds, pixels: renderPixels(bounds, drawBackground) };
  let composite: Raster | null = blendsWithBackground ? background : null;
  for (const layer of layers) {
    const source = rasters.get(layer.id);
    if (layer.visible && source && intersectRects(source.bounds, bounds)) {
      const raster = await rasterStore.loadRaster(source);
      composite = blendRasters(composite, copyRaster(raster, bounds), layer);
    }
  }
  const result = blendRasters(background, composite, {
    opacity: 1,
    blend: 'normal',
  });
  return convertToHexColor(getPixel(result, x, y));
}
