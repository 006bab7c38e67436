import type { Point } from '../../geometry/point';
import type { Rect, Size } from '../../geometry/rect';

/** Row-major values, one per pixel. */
export interface PixelGrid<Values> extends Size {
  values: Values;
}

/** Each value is 0 or 1. */
export type Mask = PixelGrid<Uint8Array>;

/** Row-major RGBA bytes with premultiplied alpha. */
export interface RgbaImage extends Size {
  bytes: Uint8Array;
}

export function createMask(
  { width, height }: Size,
  isSet: (pixelIndex: number) => boolean,
): Mask {
  const values = new Uint8Array(width * height);
  for (let index = 0; index < values.length; index++) {
    values[index] = isSet(index) ? 1 : 0;
  }
  return { width, height, values };
}

/** `minAlpha` is in [1, 255]. */
export function createAlphaMask(image: RgbaImage, minAlpha: number): Mask {
  return createMask(image, index => image.bytes[index * 4 + 3] >= minAlpha);
}

export function invertMask(mask: Mask): Mask {
  return createMask(mask, index => mask.values[index] === 0);
}

export function countSetPixels({ values }: Mask): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getPixelPosition({ width }: Size, pixelIndex: number): Point {
  return { x: pixelIndex % width, y: Math.floor(pixelIndex / width) };
}

export function listBorderIndices({ width, height }: Size): number[] {
  const indices: number[] = [];
  for (let x = 0; x < width; x++) {
    indices.push(x, (height - 1) * width + x);
  }
  for (let y = 1; y < height - 1; y++) {
    indices.push(y * width, y * width + width - 1);
  }
  return indices;
}

/** Returns the smallest rectangle that contains the set pixels, or null if there are none. */
export function findMaskBounds({ width, height, values }: Mask): Rect | null {
  const firstIndex = values.indexOf(1);
  if (firstIndex < 0) {
    return null;
  }
  let left = width;
  let right = 0;
  for (let y = 0; y < height; y++) {
    const row = values.subarray(y * width, (y + 1) * width);
    if (row.includes(1)) {
      left = Math.min(left, row.indexOf(1));
      right = Math.max(right, row.lastIndexOf(1));
    }
  }
  const top = Math.floor(firstIndex / width);
  const bottom = Math.floor(values.lastIndexOf(1) / width);
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
