import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Sprite } from '../catalog/artwork-types';
import { convertToRowMajor, type Matrix } from '../geometry/matrix';
import type { Bitmap } from '../project/schema/layer';
import { drawImageInRect } from './draw-image';
import { getImageId, type LoadedImages } from './render-resources';

export function findArtworkImage(
  artwork: Sprite | Bitmap,
  images: LoadedImages,
): SkImage | undefined {
  return images.get(
    getImageId('asset' in artwork ? artwork.asset : artwork.file),
  );
}

/** Draws a catalog sprite or a user's bitmap into its bounds. */
export function drawArtwork(
  canvas: SkCanvas,
  artwork: Sprite | Bitmap,
  images: LoadedImages,
  paint?: SkPaint,
): void {
  const image = findArtworkImage(artwork, images);
  if (image !== undefined) {
    drawImageInRect(canvas, image, artwork.bounds, paint);
  }
}

/** Calls `draw` with `matrix` applied to the canvas. */
export function drawWithMatrix(
  canvas: SkCanvas,
  matrix: Matrix,
  draw: () => void,
): void {
  canvas.save();
  canvas.concat(convertToRowMajor(matrix));
  draw();
  canvas.restore();
}
