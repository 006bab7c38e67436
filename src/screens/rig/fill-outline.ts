import { BlendMode, type SkImage } from '@shopify/react-native-skia';
import { expandToPixels } from '../../drawing/raster/pixel-rect';
import { renderImage } from '../../render/surface';
import {
  getBoundingRect,
  getRectCorners,
  type Rect,
} from '../../geometry/rect';
import type { Bitmap } from '../../project/schema/layer';
import { drawMask } from '../../drawing/draw-mask';
import type { LoadedImages } from '../../render/render-resources';
import { sampleBitmaps } from '../../render/sample-artwork';
import { findMaskBounds } from '../../rig/mask/mask';
import {
  convertFromGrid,
  createSampleGrid,
  findInterior,
  getGridBounds,
} from '../../rig/mask/silhouette';

/** In canvas pixels: finer than a thin line, so that the fill's edge stays under the outline. */
const SAMPLE_SIZE = 4;

interface OutlineFill {
  /** The caller disposes it. */
  image: SkImage;
  bounds: Rect;
}

/** Returns white over the areas that `bitmaps` enclose, or null if they enclose none. */
export function createOutlineFill(
  bitmaps: readonly Bitmap[],
  images: LoadedImages,
): OutlineFill | null {
  const artwork = sampleBitmaps(bitmaps, images, artworkBounds =>
    createSampleGrid(artworkBounds, SAMPLE_SIZE),
  );
  const interior = findInterior(artwork);
  const interiorBounds = findMaskBounds(interior);
  if (interiorBounds === null) {
    return null;
  }
  // The bounds run between the centres of the outermost samples, which keeps them inside the canvas.
  const corners = getRectCorners({
    ...interiorBounds,
    width: interiorBounds.width - 1,
    height: interiorBounds.height - 1,
  });
  const bounds = expandToPixels(
    getBoundingRect(corners.map(corner => convertFromGrid(artwork, corner))),
    0,
  );
  const image = renderImage(bounds, canvas =>
    drawMask(canvas, interior, getGridBounds(artwork), BlendMode.SrcOver),
  );
  return { image, bounds };
}
