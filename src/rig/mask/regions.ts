import { computeDistanceField } from './distance-field';
import {
  createMask,
  invertMask,
  listBorderIndices,
  type Mask,
  type PixelGrid,
} from './mask';

/** Each value is a region's label, from 1 to `regionCount`, or 0 outside every region. */
export interface Regions extends PixelGrid<Int32Array> {
  regionCount: number;
}

/** Copies labels breadth-first from the first `seedCount` pixels of `queue` to the unlabelled pixels of `mask`. */
function floodLabels(
  labels: Int32Array,
  { width, values }: Mask,
  queue: Int32Array,
  seedCount: number,
): void {
  let queueLength = seedCount;
  const visitPixel = (index: number, label: number): void => {
    if (values[index] === 1 && labels[index] === 0) {
      labels[index] = label;
      queue[queueLength++] = index;
    }
  };
  for (let head = 0; head < queueLength; head++) {
    const index = queue[head];
    const x = index % width;
    visitPixel(x > 0 ? index - 1 : index, labels[index]);
    visitPixel(x < width - 1 ? index + 1 : index, labels[index]);
    visitPixel(index >= width ? index - width : index, labels[index]);
    visitPixel(
      index + width < values.length ? index + width : index,
      labels[index],
    );
  }
}

/** Labels the 4-connected regions of `mask`. */
export function labelRegions(mask: Mask): Regions {
  const labels = new Int32Array(mask.values.length);
  const queue = new Int32Array(labels.length);
  let regionCount = 0;
  for (let index = 0; index < labels.length; index++) {
    if (mask.values[index] === 1 && labels[index] === 0) {
      labels[index] = ++regionCount;
      queue[0] = index;
      floodLabels(labels, mask, queue, 1);
    }
  }
  return { ...mask, values: labels, regionCount };
}

/** Returns `seedLabels` with each 0 inside `mask` replaced by the closest label that can reach it. */
export function growLabels(seedLabels: Int32Array, mask: Mask): Int32Array {
  const labels = seedLabels.slice();
  const queue = new Int32Array(labels.length);
  let seedCount = 0;
  for (let index = 0; index < labels.length; index++) {
    if (labels[index] !== 0) {
      queue[seedCount++] = index;
    }
  }
  floodLabels(labels, mask, queue, seedCount);
  return labels;
}

/**
 * Labels the areas between the lines of `ink`. An opening narrower than twice
 * `gapRadius` separates two areas, and a closed area that narrow has no label.
 */
export function labelAreasBetweenLines(ink: Mask, gapRadius: number): Regions {
  const distances = computeDistanceField(ink);
  const cores = labelRegions(
    createMask(ink, index => distances[index] > gapRadius),
  );
  return { ...cores, values: growLabels(cores.values, invertMask(ink)) };
}

/** Returns the sum of `getValue` over every `stride`th pixel, indexed by label. The entry for label 0 is 0. */
export function sumByRegion(
  { values, regionCount }: Regions,
  getValue: (pixelIndex: number) => number,
  stride = 1,
): Float64Array {
  const sums = new Float64Array(regionCount + 1);
  for (let index = 0; index < values.length; index += stride) {
    if (values[index] !== 0) {
      sums[values[index]] += getValue(index);
    }
  }
  return sums;
}

/** Returns each region's number of pixels on the raster's border, indexed by label. The entry for label 0 is 0. */
export function countBorderPixels(regions: Regions): Int32Array {
  const counts = new Int32Array(regions.regionCount + 1);
  for (const index of listBorderIndices(regions)) {
    counts[regions.values[index]]++;
  }
  counts[0] = 0;
  return counts;
}
