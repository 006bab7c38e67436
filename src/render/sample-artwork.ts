import type { SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '../geometry/rect';
import type { Bitmap } from '../project/schema/layer';
import { getBitmapBounds } from '../project/visible-bitmaps';
import {
  getGridBounds,
  type SampledArtwork,
  type SampleGrid,
} from '../rig/mask/silhouette';
import { drawArtwork } from './draw-artwork';
import { createLayerPaint } from './layer-paint';
import type { LoadedImages } from './render-resources';
import { renderPixels } from './surface';

/** Reduces what `draw` paints in character space to one pixel per sample of `grid`. */
export function sampleDrawing(
  grid: SampleGrid,
  draw: (canvas: SkCanvas) => void,
): SampledArtwork {
  const { x, y } = getGridBounds(grid);
  const pixels = renderPixels({ ...grid, x: 0, y: 0 }, canvas => {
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
  const bounds = getBitmapBounds(bitmaps);
  // The paint's antialiasing keeps the samples that the edge of a bitmap covers only in part.
  const paint = createLayerPaint(1);
  const artwork = sampleDrawing(createGrid(bounds), canvas =>
    bitmaps.forEach(bitmap => drawArtwork(canvas, bitmap, images, paint)),
  );
  paint.dispose();
  return artwork;
}
