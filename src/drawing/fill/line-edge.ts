// The soft edge of a line is a mix of the line and the colour being replaced.
// Exchanging that fraction for the fill colour leaves no halo and keeps the line smooth.
import { clampNumber } from '../../geometry/scalar';
import { getPixelDifference } from '../raster/pixel-color';
import type { Raster } from '../raster/raster';

const UNVISITED = -1;

/**
 * Returns a function that walks from a pixel index towards the middle of the
 * line, for as long as the difference from `seedPixel` rises. It calls
 * `visitPixel` once for each pixel, with the index at which the walk peaks.
 */
export function createEdgeTracer(
  { pixels, bounds: { width } }: Raster,
  seedPixel: number,
  visitPixel: (index: number, peakIndex: number) => void,
): (index: number) => number {
  const peakIndexes = new Int32Array(pixels.length).fill(UNVISITED);
  const differences = new Uint8Array(pixels.length);
  const getDifference = (index: number): number =>
    pixels[index] === seedPixel
      ? 0
      : (differences[index] ||= getPixelDifference(pixels[index], seedPixel));

  return function traceEdge(index: number): number {
    if (peakIndexes[index] !== UNVISITED) {
      return peakIndexes[index];
    }
    let peakIndex = index;
    const x = index % width;
    const difference = getDifference(index);
    const neighborIndexes = [
      x > 0 ? index - 1 : index,
      x < width - 1 ? index + 1 : index,
      index >= width ? index - width : index,
      index + width < pixels.length ? index + width : index,
    ];
    for (const neighborIndex of neighborIndexes) {
      if (getDifference(neighborIndex) > difference) {
        const candidateIndex = traceEdge(neighborIndex);
        if (differences[candidateIndex] > differences[peakIndex]) {
          peakIndex = candidateIndex;
        }
      }
    }
    peakIndexes[index] = peakIndex;
    visitPixel(index, peakIndex);
    return peakIndex;
  };
}

/** Returns the fraction of `seedPixel` in `pixel`, which is a mix of it and `linePixel`. */
export function getSeedFraction(
  pixel: number,
  seedPixel: number,
  linePixel: number,
): number {
  if (seedPixel === 0) {
    return 1 - (pixel >>> 24) / 255;
  }
  return pixel === seedPixel
    ? 1
    : Math.max(
        0,
        1 -
          getPixelDifference(pixel, seedPixel) /
            getPixelDifference(linePixel, seedPixel),
      );
}

/** Replaces `fraction` of `seedPixel` in `pixel` by `fillPixel`. */
export function replaceSeedFraction(
  pixel: number,
  seedPixel: number,
  fillPixel: number,
  fraction: number,
): number {
  const mixChannel = (shift: number, max: number): number =>
    clampNumber(
      Math.round(
        ((pixel >>> shift) & 0xff) +
          fraction *
            (((fillPixel >>> shift) & 0xff) - ((seedPixel >>> shift) & 0xff)),
      ),
      0,
      max,
    );
  const alpha = mixChannel(24, 255);
  return (
    ((alpha << 24) |
      (mixChannel(16, alpha) << 16) |
      (mixChannel(8, alpha) << 8) |
      mixChannel(0, alpha)) >>>
    0
  );
}
