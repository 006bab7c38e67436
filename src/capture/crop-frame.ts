'worklet';

import { type Matrix, multiplyMatrices } from '../geometry/matrix';
import type { Size } from '../geometry/rect';

/** An upright camera image with 4 bytes per pixel. */
export interface CameraFrame extends Size {
  timestampMs: number;
  pixels: Uint8Array;
  /** Includes any padding at the end of a row. */
  bytesPerRow: number;
  channelOrder: 'rgba' | 'bgra';
  /** Whether `pixels` holds a mirror image. */
  isMirrored: boolean;
}

/** The side of the model's square input, in pixels. */
export const CROP_SIZE = 256;

function assertFrameLayout({
  pixels,
  bytesPerRow,
  width,
  height,
}: CameraFrame): void {
  if (
    bytesPerRow < 4 * width ||
    pixels.length < (height - 1) * bytesPerRow + 4 * width
  ) {
    throw new RangeError(
      `byteLength ${pixels.length} with bytesPerRow ${bytesPerRow} is too small for ${width}x${height} pixels`,
    );
  }
}

/**
 * Fills `input` with RGB values in [0, 1], black outside the frame. `region` maps crop pixels to
 * pixels of the unmirrored frame. Bilinear sampling would double the time and gain no accuracy.
 */
export function cropFrame(
  frame: CameraFrame,
  region: Matrix,
  input: Float32Array,
): void {
  assertFrameLayout(frame);
  const { pixels, bytesPerRow, width, height } = frame;
  const { a, b, c, d, tx, ty } = frame.isMirrored
    ? multiplyMatrices({ a: -1, b: 0, c: 0, d: 1, tx: width, ty: 0 }, region)
    : region;
  const redOffset = frame.channelOrder === 'rgba' ? 0 : 2;
  const blueOffset = 2 - redOffset;

  input.fill(0);
  for (let row = 0; row < CROP_SIZE; row++) {
    let x = a * 0.5 + c * (row + 0.5) + tx;
    let y = b * 0.5 + d * (row + 0.5) + ty;
    const endIndex = 3 * CROP_SIZE * (row + 1);
    for (let index = 3 * CROP_SIZE * row; index < endIndex; index += 3) {
      if (x >= 0 && x < width && y >= 0 && y < height) {
        const offset = (y | 0) * bytesPerRow + (x | 0) * 4;
        input[index] = pixels[offset + redOffset] / 255;
        input[index + 1] = pixels[offset + 1] / 255;
        input[index + 2] = pixels[offset + blueOffset] / 255;
      }
      x += a;
      y += b;
    }
  }
}
