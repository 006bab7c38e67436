import type { SkCanvas } from '@shopify/react-native-skia';
import { getCanvasRect, uniteRects } from '../drawing/raster/pixel-rect';
import { renderPixels } from '../drawing/raster/surface';
import type { Rect } from '../geometry/rect';
import type { Bitmap } from '../project/schema/layer';
import {
  getGridBounds,
  type SampledArtwork,
  type SampleGrid,
} from '../rig/mask/silhouette';
import { drawArtwork } from './draw-artwork';
import type { LoadedImages } from './render-resources';

/** Reduces what `draw` paints in character space to one pixel per sample of `grid`. */
export function sampleDrawing(
  grid: SampleGrid,
  draw: (canvas: SkCanvas) => void,
): SampledArtwork {
  const { x, y } = getGridBounds(grid);
  const pixels = renderPixels(getCanvasRect(grid), canvas => {
    canvas.scale(1 / grid.sampleSize, 1 / grid.sampleSize);
    canvas.translate(-x, -y);
    draw(canvas);
  });
  return { ...grid, bytes: new Uint8Array(pixels.buffer) };
}

/** Samples `bitmaps`, which must not be empty, on the grid that `createGrid` returns for their bounds. */
export function sampleBitmaps(
  bitmaps: readonly Bitmap[],
  images: LoadedImages,
  createGrid: (bounds: Rect) => SampleGrid,
): SampledArtwork {
  const bounds = bitmaps.map(bitmap => bitmap.bounds).reduce(uniteRects);
  return sampleDrawing(createGrid(bounds), canvas =>
    bitmaps.forEach(bitmap => drawArtwork(canvas, bitmap, images)),
  );
}
