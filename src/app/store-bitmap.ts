import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../geometry/rect';
import type { Bitmap } from '../project/schema/layer';
import type { Application } from './create-application';

/** Stores a raster image as a layer's bitmap, and disposes the image. */
export async function storeBitmap(
  { services, storage }: Pick<Application, 'services' | 'storage'>,
  image: SkImage,
  bounds: Rect,
): Promise<Bitmap> {
  const bytes = await services.imageCodec
    .encodeImage(image, 'png')
    .finally(() => image.dispose());
  return { file: await storage.blobs.putBytes(bytes, 'png'), bounds };
}
