import { type SkData, Skia } from '@shopify/react-native-skia';
import type { Size } from '../../geometry/rect';
import { TimeSlicer } from '../../render/time-slicer';
import type { Checkpoint } from '../../rig/checkpoint';
import { assertNotAborted } from '../../services/cancellation';
import { type ImageCodec, ImageDecodeError } from '../../services/image-codec';
import type { PickedImage } from '../../services/image-picker';
import type { Services } from '../../services/services';
import { createCutout, type Cutout } from './create-cutout';

export const MAX_PHOTO_MEGAPIXELS = 50;
/** A figure that fills two thirds of the photo still has the canvas's resolution. */
const MAX_DECODED_SIDE = 2800;

export class PhotoTooLargeError extends Error {}
export class BlankPhotoError extends Error {}

function createCheckpoint(signal: AbortSignal | undefined): Checkpoint {
  const slicer = new TimeSlicer();
  return async () => {
    if (slicer.isSliceOver()) {
      await slicer.yieldThread();
    }
    assertNotAborted(signal);
  };
}

function assertPhotoSize({ width, height }: Size): void {
  if (Math.round((width * height) / 1e6) > MAX_PHOTO_MEGAPIXELS) {
    throw new PhotoTooLargeError(
      `${width}x${height} exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`,
    );
  }
}

/** Reads only the header. Unlike the picker's size, Skia's always includes the EXIF rotation. */
function readImageSize(data: SkData): Size {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (image === null) {
    throw new ImageDecodeError('data is not an image in a supported format');
  }
  const size = { width: image.width(), height: image.height() };
  image.dispose();
  return size;
}

/** Rejects with `ImageDecodeError`, `PhotoTooLargeError`, `BlankPhotoError` or `CancelledError`. */
export async function decodeCutout(
  bytes: Uint8Array,
  imageCodec: ImageCodec,
  signal?: AbortSignal,
): Promise<Cutout> {
  const data = Skia.Data.fromBytes(bytes);
  try {
    const { width, height } = readImageSize(data);
    assertPhotoSize({ width, height });
    const scale = Math.min(1, MAX_DECODED_SIDE / Math.max(width, height));
    const photo = await imageCodec.decodeImage(data, {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
    });
    const cutout = await createCutout(photo, createCheckpoint(signal)).finally(
      () => photo.dispose(),
    );
    if (cutout === null) {
      throw new BlankPhotoError(`the ${width}x${height} image has no drawing`);
    }
    return cutout;
  } finally {
    data.dispose();
  }
}

/** As `decodeCutout`. The picker's copy of the photo is deleted whatever the outcome. */
export async function loadCutout(
  pickedImage: PickedImage,
  { fileSystem, imageCodec }: Pick<Services, 'fileSystem' | 'imageCodec'>,
  signal?: AbortSignal,
): Promise<Cutout> {
  try {
    assertPhotoSize(pickedImage);
    return await decodeCutout(
      await fileSystem.readBytes(pickedImage.path),
      imageCodec,
      signal,
    );
  } finally {
    await fileSystem.deletePath(pickedImage.path);
  }
}
