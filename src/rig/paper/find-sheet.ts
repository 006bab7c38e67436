import { findBestIndex } from '../find-best';
import {
  countSetPixels,
  createMask,
  findMaskBounds,
  listBorderIndices,
  type Mask,
  type RgbaImage,
} from '../mask/mask';
import { type Regions, sumByRegion } from '../mask/regions';
import type { Contact } from './area-contacts';
import { DisjointSets } from './disjoint-sets';

/** A table is at most this bright, as a fraction of the sheet on it, along this fraction of the photo's border. */
const MAX_TABLE_BRIGHTNESS = 0.72;
const MIN_TABLE_BORDER_FRACTION = 0.8;
/** On a light table, a sheet is an area that covers these fractions of the photo and of its own bounds. */
const MIN_SHEET_PHOTO_FRACTION = 0.45;
const MIN_SHEET_BOUNDS_FRACTION = 0.85;
/** In pixels. A narrower opening may be a gap in the sheet's edge. */
const MIN_PASSAGE_RADIUS = 5;
const SAMPLE_STRIDE = 13;

export interface Sheet {
  /** The label of the sheet's topmost area, which is outside the figure. */
  label: number;
  /** The sheet with the drawing on it. */
  extent: Mask;
}

/** Sets each row from its first to its last set pixel. */
function fillRowSpans({ width, height, values }: Mask): Mask {
  const spans = values.slice();
  for (let start = 0; start < spans.length; start += width) {
    const row = spans.subarray(start, start + width);
    if (row.includes(1)) {
      row.fill(1, row.indexOf(1), row.lastIndexOf(1));
    }
  }
  return { width, height, values: spans };
}

/** A figure that nearly reaches the sheet's edges divides it. Returns the root label of each area's undivided surface. */
function listSurfaceLabels(
  { regionCount }: Regions,
  contacts: readonly Contact[],
): number[] {
  const sets = new DisjointSets(regionCount);
  for (const { labels, clearance } of contacts) {
    if (clearance > MIN_PASSAGE_RADIUS) {
      sets.mergeSets(...labels);
    }
  }
  return Array.from({ length: regionCount + 1 }, (_, label) =>
    sets.findRoot(label),
  );
}

function isLargeRectangle(mask: Mask): boolean {
  const { width, height } = findMaskBounds(mask) ?? mask;
  return (
    countSetPixels(mask) >
    Math.max(
      MIN_SHEET_PHOTO_FRACTION * mask.values.length,
      MIN_SHEET_BOUNDS_FRACTION * width * height,
    )
  );
}

/** Finds a sheet that has a table around it. Returns null if the paper is one of `borderLabels`. */
export function findSurroundedSheet(
  { bytes }: RgbaImage,
  areas: Regions,
  contacts: readonly Contact[],
  borderLabels: readonly number[],
): Sheet | null {
  // The darkest channel is low for both dark and coloured surfaces.
  const getBrightness = (index: number): number =>
    Math.min(bytes[index * 4], bytes[index * 4 + 1], bytes[index * 4 + 2]);
  const surfaceLabels = listSurfaceLabels(areas, contacts);
  const surfaces = {
    ...areas,
    values: areas.values.map(label => surfaceLabels[label]),
  };
  const squaredSums = sumByRegion(
    surfaces,
    index => getBrightness(index) ** 2,
    SAMPLE_STRIDE,
  );
  const sheetLabel = findBestIndex(squaredSums, sum => sum);
  if (
    sheetLabel === 0 ||
    borderLabels.some(label => surfaceLabels[label] === sheetLabel)
  ) {
    return null;
  }
  const sampleCount = sumByRegion(surfaces, () => 1, SAMPLE_STRIDE)[sheetLabel];
  const maxTableBrightness =
    MAX_TABLE_BRIGHTNESS * Math.sqrt(squaredSums[sheetLabel] / sampleCount);
  const borderIndices = listBorderIndices(areas);
  const tableIndices = borderIndices.filter(
    index => surfaces.values[index] !== sheetLabel,
  );
  const darkIndices = tableIndices.filter(
    index => getBrightness(index) <= maxTableBrightness,
  );
  const hasDarkSurround =
    darkIndices.length > MIN_TABLE_BORDER_FRACTION * tableIndices.length;
  const isEnclosed = tableIndices.length === borderIndices.length;
  const extent = fillRowSpans(
    createMask(areas, index => surfaces.values[index] === sheetLabel),
  );
  return hasDarkSurround || (isEnclosed && isLargeRectangle(extent))
    ? { label: areas.values[extent.values.indexOf(1)], extent }
    : null;
}
