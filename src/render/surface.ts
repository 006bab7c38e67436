'worklet';

import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkPaint,
  type ImageInfo,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type { Point } from '../geometry/point';
import type { Rect, Size } from '../geometry/rect';

/** Returns a transparent CPU surface whose canvas covers `bounds`. The caller disposes it. */
export function createSurface({ x, y, width, height }: Rect): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`cannot allocate a ${width}x${height} raster surface`);
  }
  surface.getCanvas().translate(-x, -y);
  return surface;
}

function getImageInfo({ width, height }: Size): ImageInfo {
  return {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  };
}

/** Copies premultiplied RGBA into a raster image, which the caller disposes. */
export function createImage(rgba: Uint8Array, size: Size): SkImage {
  const data = Skia.Data.fromBytes(rgba);
  const image = Skia.Image.MakeImage(getImageInfo(size), data, size.width * 4);
  data.dispose();
  if (image === null) {
    throw new Error(`cannot allocate a ${size.width}x${size.height} image`);
  }
  return image;
}

/** Returns premultiplied pixels, each packed as 0xAABBGGRR. */
export function readPixels(
  source: SkCanvas | SkImage,
  size: Size,
): Uint32Array {
  const bytes = source.readPixels(0, 0, getImageInfo(size));
  if (bytes === null) {
    throw new Error(`cannot read ${size.width}x${size.height} pixels`);
  }
  return new Uint32Array(bytes.buffer);
}

/** Returns the pixels that `draw` leaves in `bounds`. */
export function renderPixels(
  bounds: Rect,
  draw: (canvas: SkCanvas) => void,
): Uint32Array {
  const surface = createSurface(bounds);
  const canvas = surface.getCanvas();
  draw(canvas);
  const pixels = readPixels(canvas, bounds);
  surface.dispose();
  return pixels;
}

/** Returns what `draw` leaves in `bounds`. The caller disposes the image. */
export function renderImage(
  bounds: Rect,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = createSurface(bounds);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** On a phone, Skia accepts a null `paint` but throws for an undefined one. */
export function drawSmoothImage(
  canvas: SkCanvas,
  image: SkImage,
  { x, y }: Point,
  paint?: SkPaint,
): void {
  canvas.drawImageOptions(
    image,
    x,
    y,
    FilterMode.Linear,
    MipmapMode.Linear,
    paint ?? null,
  );
}
