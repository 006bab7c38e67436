import { findBestIndex } from '../find-best';
import { dilateMask } from '../mask/distance-field';
import {
  countSetPixels,
  createMask,
  findMaskBounds,
  listBorderIndices,
  type Mask,
  type RgbaImage,
} from '../mask/mask';
import {
  countBorderPixels,
  labelAreasBetweenLines,
  labelRegions,
  type Regions,
  sumByRegion,
} from '../mask/regions';
import { fillEnclosedAreas } from '../mask/silhouette';
import { detectInk } from './detect-ink';

/** Photos are analysed with this long side. The other lengths are pixels at that size. */
export const ANALYSIS_LONG_SIDE = 560;
/** Half the widest opening in an outline that still counts as closed. */
const GAP_RADIUS = 6;
/** Half the widest distance between two parts of one figure. */
const GROUP_RADIUS = 7;
/** The rim of paper that is kept, so that faint edges survive and dark lines show on a dark backdrop. */
const RIM_WIDTH = 2;
const MIN_MARK_AREA = 12;
const MIN_PART_AREA = 60;
const MIN_FIGURE_SIDE = 32;
/** An area is outside the figure if its contact with the photo's border is this fraction of its diameter. */
const MIN_BORDER_CONTACT = 0.3;
/** A part that covers more than this share of the photo's border is the table. */
const MAX_BORDER_SHARE = 0.2;
/** A table is at most this bright, as a fraction of the sheet on it. */
const MAX_TABLE_BRIGHTNESS = 0.72;
/** On a light table, a sheet is an area that covers these shares of the photo and of its own bounds. */
const MIN_SHEET_PHOTO_SHARE = 0.45;
const MIN_SHEET_BOUNDS_SHARE = 0.85;

export interface PhotoMasks {
  figure: Mask;
  /** The blank paper around the figure. */
  paper: Mask;
}

/** Returns the pixels of the regions that pass `isKept`. */
function selectRegions(
  regions: Regions,
  isKept: (area: number, borderCount: number) => boolean,
): Mask {
  const borderCounts = countBorderPixels(regions);
  const keptLabels = Array.from(
    sumByRegion(regions, () => 1),
    (area, label) => label > 0 && isKept(area, borderCounts[label]),
  );
  return createMask(regions, index => keptLabels[regions.values[index]]);
}

function isLargeRectangle(mask: Mask): boolean {
  const { width, height } = findMaskBounds(mask) ?? mask;
  return (
    countSetPixels(mask) >
    Math.max(
      MIN_SHEET_PHOTO_SHARE * mask.values.length,
      MIN_SHEET_BOUNDS_SHARE * width * height,
    )
  );
}

/** Returns the blank part of a sheet that has a table all around it, or null if paper reaches the photo's border. */
function findSurroundedSheet(
  { bytes }: RgbaImage,
  areas: Regions,
): Mask | null {
  // The darkest channel is low for both dark and coloured surfaces.
  const getBrightness = (index: number): number =>
    Math.min(bytes[index * 4], bytes[index * 4 + 1], bytes[index * 4 + 2]);
  const squaredSums = sumByRegion(areas, index => getBrightness(index) ** 2);
  const sheetLabel = findBestIndex(squaredSums, sum => sum);
  if (sheetLabel === 0 || countBorderPixels(areas)[sheetLabel] > 0) {
    return null;
  }
  const sheetBrightness = Math.sqrt(
    squaredSums[sheetLabel] / sumByRegion(areas, () => 1)[sheetLabel],
  );
  const borderIndices = listBorderIndices(areas);
  const brightIndices = borderIndices.filter(
    index => getBrightness(index) > MAX_TABLE_BRIGHTNESS * sheetBrightness,
  );
  const sheet = createMask(areas, index => areas.values[index] === sheetLabel);
  const hasDarkSurround =
    brightIndices.length < MAX_BORDER_SHARE * borderIndices.length;
  return hasDarkSurround || isLargeRectangle(fillEnclosedAreas(sheet, 0))
    ? sheet
    : null;
}

/** Keeps the group of nearby parts that is largest and most central. */
function selectMainGroup(marks: Mask): Mask {
  const { width, height } = marks;
  const parts = selectRegions(
    labelRegions(marks),
    (area, borderCount) =>
      area >= MIN_PART_AREA &&
      borderCount < MAX_BORDER_SHARE * 2 * (width + height),
  );
  const groups = labelRegions(dilateMask(parts, GROUP_RADIUS));
  const scores = sumByRegion(groups, index => {
    const offsetX = Math.abs((index % width) / width - 0.5);
    const offsetY = Math.abs(index / width / height - 0.5);
    return (0.5 - Math.max(offsetX, offsetY)) ** 2;
  });
  const mainLabel = findBestIndex(scores, score => score);
  return createMask(
    marks,
    index => parts.values[index] === 1 && groups.values[index] === mainLabel,
  );
}

/** Finds the drawing in a photo of paper, with the areas that its outline encloses. Returns null for a blank photo. */
export function findFigure(photo: RgbaImage): PhotoMasks | null {
  const ink = selectRegions(
    labelRegions(detectInk(photo)),
    area => area >= MIN_MARK_AREA,
  );
  const areas = labelAreasBetweenLines(ink, GAP_RADIUS);
  const sheet = findSurroundedSheet(photo, areas);
  const paper =
    sheet ??
    selectRegions(
      areas,
      (area, borderCount) => borderCount > MIN_BORDER_CONTACT * Math.sqrt(area),
    );
  const searchArea = sheet && fillEnclosedAreas(sheet, 0);
  const figure = selectMainGroup(
    createMask(
      photo,
      index => paper.values[index] === 0 && searchArea?.values[index] !== 0,
    ),
  );
  const bounds = findMaskBounds(figure);
  return bounds !== null &&
    Math.max(bounds.width, bounds.height) >= MIN_FIGURE_SIDE
    ? { figure: dilateMask(figure, RIM_WIDTH), paper }
    : null;
}
