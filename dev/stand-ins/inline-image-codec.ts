import {
  decodeRasterImage,
  encodeRasterImage,
} from '../../src/native/image-operations';
import {
  type ImageCodec,
  ImageDecodeError,
} from '../../src/services/image-codec';

/** Runs the phone's image operations on the calling thread. */
export const inlineImageCodec: ImageCodec = {
  async decodeImage(data, size) {
    const image = decodeRasterImage(data, size);
    if (!image) {
      throw new ImageDecodeError('data is not an image in a supported format');
    }
    return image;
  },
  encodeImage: async (image, type) => encodeRasterImage(image, type),
};
