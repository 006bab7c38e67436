// Lengths are pixels of the analysed photo. Contrasts are in [0, 255].
import type { Checkpoint } from '../checkpoint';
import { spreadMaximum } from './rank-filters';
import { findMedian, listSamples } from './statistics';

/** The sheet may be turned by up to 19 degrees. */
export const SLOPES = Array.from(
  { length: 71 },
  (_, index) => (index - 35) / 100,
);
const SLOPE_SAMPLE_SPACING = 13;
const WEIGHT_SAMPLE_SPACING = 7;
const MIN_RUN_LENGTH = 48;
const MAX_RUN_GAP = 4;
/** A line's weight is the sum of its contrasts across it, within this radius. Blur does not change it. */
const WEIGHT_RADIUS = 3;

/** Addresses a raster along its rows or along its columns. */
export interface ScanAxis {
  length: number;
  stride: number;
  lineCount: number;
  lineStride: number;
  /** Turning the sheet gives its rows and its columns opposite slopes. */
  slopeSign: number;
}

/** Consecutive dark pixels on one sloped scanline. */
export interface Run {
  axis: ScanAxis;
  scanlineIndex: number;
  pixelIndices: number[];
  weight: number;
}

export function measureWeight(
  contrasts: Uint8Array,
  index: number,
  { lineStride }: ScanAxis,
): number {
  let weight = 0;
  for (let offset = -WEIGHT_RADIUS; offset <= WEIGHT_RADIUS; offset++) {
    weight += contrasts[index + offset * lineStride] ?? 0;
  }
  return weight;
}

/** Returns, for each of `SLOPES`, how well the edges of the lines above `threshold` align along it. */
export function scoreSlopes(
  contrasts: Uint8Array,
  threshold: number,
  axis: ScanAxis,
): number[] {
  const samples: { position: number; lineIndex: number }[] = [];
  for (
    let position = 0;
    position < axis.length;
    position += SLOPE_SAMPLE_SPACING
  ) {
    for (let lineIndex = 0; lineIndex < axis.lineCount; lineIndex++) {
      const index = position * axis.stride + lineIndex * axis.lineStride;
      if (
        contrasts[index] > threshold &&
        contrasts[index - axis.lineStride] <= threshold
      ) {
        samples.push({ position, lineIndex });
      }
    }
  }
  return SLOPES.map(slope => {
    const counts = new Int32Array(axis.lineCount + 2 * axis.length);
    let pairCount = 0;
    for (const { position, lineIndex } of samples) {
      pairCount += counts[
        Math.round(
          axis.length + lineIndex - axis.slopeSign * slope * position,
        ) >> 1
      ]++;
    }
    return pairCount;
  });
}

export async function listRuns(
  contrasts: Uint8Array,
  threshold: number,
  axis: ScanAxis,
  slope: number,
  checkpoint: Checkpoint,
): Promise<Run[]> {
  const { length, stride, lineCount, lineStride, slopeSign } = axis;
  const shifts = Array.from({ length }, (_, position) =>
    Math.round(slopeSign * slope * position),
  );
  const maxShift = Math.abs(shifts[length - 1]);
  // Widening keeps a slightly curved line on its scanline.
  const widened = spreadMaximum(contrasts, lineStride);
  const runs: Run[] = [];
  const addRun = (scanlineIndex: number, pixelIndices: number[]): void => {
    if (pixelIndices.length >= MIN_RUN_LENGTH) {
      const weights = listSamples(pixelIndices, WEIGHT_SAMPLE_SPACING).map(
        index => measureWeight(contrasts, index, axis),
      );
      runs.push({
        axis,
        scanlineIndex,
        pixelIndices,
        weight: findMedian(weights),
      });
    }
  };
  for (
    let scanlineIndex = -maxShift;
    scanlineIndex < lineCount + maxShift;
    scanlineIndex++
  ) {
    await checkpoint();
    let pixelIndices: number[] = [];
    let lastPosition = 0;
    for (let position = 0; position < length; position++) {
      const lineIndex = scanlineIndex + shifts[position];
      const index = position * stride + lineIndex * lineStride;
      if (
        lineIndex >= 0 &&
        lineIndex < lineCount &&
        widened[index] > threshold
      ) {
        if (position - lastPosition > MAX_RUN_GAP) {
          addRun(scanlineIndex, pixelIndices);
          pixelIndices = [];
        }
        pixelIndices.push(index);
        lastPosition = position;
      }
    }
    addRun(scanlineIndex, pixelIndices);
  }
  return runs;
}
