import type { SkImage } from '@shopify/react-native-skia';
import type { MediaReference } from '../project/schema/media';
import type { Services } from '../services/services';
import type { Storage } from './storage';

export interface ImageContext {
  services: Pick<Services, 'imageCodec'>;
  storage: Pick<Storage, 'blobs'>;
}

/** Encodes a raster image into a blob, and disposes the image. */
export async function storeImage(
  { services, storage }: ImageContext,
  image: SkImage,
  type: 'png' | 'jpg',
): Promise<MediaReference> {
  const bytes = await services.imageCodec
    .encodeImage(image, type)
    .finally(() => image.dispose());
  return storage.blobs.putBytes(bytes, type);
}
