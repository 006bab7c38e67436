import { createMask, type Mask, type RgbaImage } from '../mask/mask';

/** Cumulative window radii of the rank filters, in pixels: 1 + 3 = 4, and 4 + 6 = 10. */
const EDGE_FILTER_STEPS = [1, 3];
const LINE_FILTER_STEPS = [6];

// Contrasts are fractions of the paper's brightness.
const MIN_LINE_CONTRAST = 0.06;
/** The median contrast is that of the paper's grain. A line exceeds it by at least this factor. */
const GRAIN_FACTOR = 2.6;
/** The edge of a filled area is darker than a shadow's, or changes the hue. */
const MIN_EDGE_CONTRAST = 0.42;
const MIN_EDGE_HUE_CONTRAST = 0.14;

/** A prime, so that the samples do not line up in columns. */
const MEDIAN_STRIDE = 97;

/** Replaces each value with the maximum of itself and its neighbours `offset` pixels away, along x and then y. */
function spreadMaximum(
  values: Uint8Array,
  width: number,
  offset: number,
): Uint8Array {
  let source = values;
  for (const [stride, lineLength] of [
    [offset, width],
    [offset * width, values.length],
  ]) {
    const result = source.slice();
    for (
      let lineStart = 0;
      lineStart < source.length;
      lineStart += lineLength
    ) {
      for (
        let index = lineStart + stride;
        index < lineStart + lineLength;
        index++
      ) {
        const before = source[index - stride];
        const after = source[index];
        if (before > after) {
          result[index] = before;
        } else if (after > result[index - stride]) {
          result[index - stride] = after;
        }
      }
    }
    source = result;
  }
  return source;
}

function applyMaximumFilter(
  values: Uint8Array,
  width: number,
  steps: readonly number[],
): Uint8Array {
  return steps.reduce(
    (result, offset) => spreadMaximum(result, width, offset),
    values,
  );
}

function applyMinimumFilter(
  values: Uint8Array,
  width: number,
  steps: readonly number[],
): Uint8Array {
  const invertValue = (value: number): number => 255 - value;
  return applyMaximumFilter(values.map(invertValue), width, steps).map(
    invertValue,
  );
}

function estimateMedian(values: Float32Array): number {
  const samples = new Float32Array(Math.ceil(values.length / MEDIAN_STRIDE))
    .map((_, index) => values[index * MEDIAN_STRIDE])
    .sort();
  return samples[samples.length >> 1];
}

/**
 * Marks lines, and the rims of filled areas. Every pixel is compared with
 * its own neighbourhood, so uneven light and shadows are not marked.
 */
export function detectInk(photo: RgbaImage): Mask {
  const { width, height, bytes } = photo;
  const pixelCount = width * height;
  const lineContrasts = new Float32Array(pixelCount);
  const maxEdgeContrasts = new Float32Array(pixelCount);
  const minEdgeContrasts = new Float32Array(pixelCount).fill(1);

  for (let channel = 0; channel < 3; channel++) {
    const values = new Uint8Array(pixelCount).map(
      (_, index) => bytes[index * 4 + channel],
    );
    const nearbyMaxima = applyMaximumFilter(values, width, EDGE_FILTER_STEPS);
    // A morphological closing erases lines but keeps the edges of shadows.
    const paperValues = applyMinimumFilter(
      applyMaximumFilter(nearbyMaxima, width, LINE_FILTER_STEPS),
      width,
      [...EDGE_FILTER_STEPS, ...LINE_FILTER_STEPS],
    );
    for (let index = 0; index < pixelCount; index++) {
      const lineContrast =
        (paperValues[index] - values[index]) / (paperValues[index] + 1);
      const edgeContrast =
        (nearbyMaxima[index] - values[index]) / (nearbyMaxima[index] + 1);
      if (lineContrast > lineContrasts[index]) {
        lineContrasts[index] = lineContrast;
      }
      if (edgeContrast > maxEdgeContrasts[index]) {
        maxEdgeContrasts[index] = edgeContrast;
      }
      if (edgeContrast < minEdgeContrasts[index]) {
        minEdgeContrasts[index] = edgeContrast;
      }
    }
  }

  const grainContrast = estimateMedian(lineContrasts);
  const lineThreshold = Math.max(
    grainContrast + MIN_LINE_CONTRAST,
    GRAIN_FACTOR * grainContrast,
  );
  return createMask(
    photo,
    index =>
      lineContrasts[index] > lineThreshold ||
      maxEdgeContrasts[index] > MIN_EDGE_CONTRAST ||
      maxEdgeContrasts[index] - minEdgeContrasts[index] > MIN_EDGE_HUE_CONTRAST,
  );
}
