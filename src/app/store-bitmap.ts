import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../geometry/rect';
import type { Bitmap } from '../project/schema/layer';
import { type ImageContext, storeImage } from '../storage/store-image';

/** Stores a raster image as a layer's bitmap, and disposes the image. */
export async function storeBitmap(
  context: ImageContext,
  image: SkImage,
  bounds: Rect,
): Promise<Bitmap> {
  return { file: await storeImage(context, image, 'png'), bounds };
}
