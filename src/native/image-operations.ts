'worklet';

import {
  ImageFormat,
  type SkData,
  type SkImage,
  Skia,
} from '@shopify/react-native-skia';
import type { Size } from '../geometry/rect';
import { drawImageInRect } from '../render/draw-image';

const JPEG_QUALITY = 90;

/** Skia decodes lazily, on the thread that first draws an image, so this always draws it. */
function rasterizeImage(image: SkImage, { width, height }: Size): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`cannot allocate a ${width}x${height} raster surface`);
  }
  drawImageInRect(surface.getCanvas(), image, { x: 0, y: 0, width, height });
  const snapshot = surface.makeImageSnapshot();
  surface.dispose();
  return snapshot;
}

/** Returns null if `data` is not an image: an error's class would be lost between threads. */
export function decodeRasterImage(data: SkData, size?: Size): SkImage | null {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) {
    return null;
  }
  try {
    return rasterizeImage(
      image,
      size ?? { width: image.width(), height: image.height() },
    );
  } finally {
    image.dispose();
  }
}

export function encodeRasterImage(
  image: SkImage,
  type: 'png' | 'jpg',
): Uint8Array {
  return type === 'png'
    ? image.encodeToBytes(ImageFormat.PNG)
    : image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}
