import type { SkData, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../geometry/rect';

/** Thrown when data is not an image in a supported format. */
export class ImageDecodeError extends Error {}

/** Encodes and decodes off the JavaScript thread. The caller keeps ownership of the arguments. */
export interface ImageCodec {
  /** Returns a raster image, resampled to `size` if it is given. */
  decodeImage(data: SkData, size?: Size): Promise<SkImage>;
  /** `image` must be a raster image. */
  encodeImage(image: SkImage, type: 'png' | 'jpg'): Promise<Uint8Array>;
}
