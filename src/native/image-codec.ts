import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import { type ImageCodec, ImageDecodeError } from '../services/image-codec';
import { decodeRasterImage, encodeRasterImage } from './image-operations';

let runtime: WorkletRuntime | undefined;

/** Starts the background thread on first use, which keeps it out of the app's launch. */
function getRuntime(): WorkletRuntime {
  runtime ??= createWorkletRuntime({ name: 'image-codec' });
  return runtime;
}

export const imageCodec: ImageCodec = {
  async decodeImage(data, size) {
    const image = await runOnRuntimeAsync(
      getRuntime(),
      decodeRasterImage,
      data,
      size,
    );
    if (!image) {
      throw new ImageDecodeError('data is not an image in a supported format');
    }
    return image;
  },
  encodeImage: (image, type) =>
    runOnRuntimeAsync(getRuntime(), encodeRasterImage, image, type),
};
