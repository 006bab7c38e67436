import type { Point } from '../../geometry/point';
import type { Rect, Size } from '../../geometry/rect';
import { dilateMask } from './distance-field';
import {
  countSetPixels,
  createAlphaMask,
  createMask,
  type Mask,
  type RgbaImage,
} from './mask';
import { countBorderPixels, labelAreasBetweenLines } from './regions';

/** A sample is ink from this mean alpha. It is low, so that a line thinner than a sample counts. */
const MIN_INK_ALPHA = 20;
/** Half the widest opening in an outline that still counts as closed, as a fraction of the long side. */
const GAP_RADIUS_FRACTION = 0.01;
/** Artwork is an unfilled outline if more than this fraction of its silhouette is empty. */
const MIN_OUTLINE_EMPTY_FRACTION = 0.15;

/** Square samples over a part of character space. */
export interface SampleGrid extends Size {
  /** The centre of the top-left sample. */
  origin: Point;
  /** In character units. */
  sampleSize: number;
}

/** Each pixel is the mean of the artwork over one sample. */
export interface SampledArtwork extends SampleGrid, RgbaImage {}

export interface Silhouette {
  /** The ink, and for an unfilled outline also the areas that it encloses. */
  shape: Mask;
  isUnfilledOutline: boolean;
}

/** Covers `bounds` and an empty margin that is wide enough to connect the exterior. */
export function createSampleGrid(bounds: Rect, sampleSize: number): SampleGrid {
  const columnCount = Math.ceil(bounds.width / sampleSize);
  const rowCount = Math.ceil(bounds.height / sampleSize);
  const margin =
    3 + Math.ceil(GAP_RADIUS_FRACTION * Math.max(columnCount, rowCount));
  return {
    width: columnCount + 2 * margin + 1,
    height: rowCount + 2 * margin + 1,
    origin: {
      x: bounds.x - margin * sampleSize,
      y: bounds.y - margin * sampleSize,
    },
    sampleSize,
  };
}

export function convertFromGrid(
  { origin, sampleSize }: SampleGrid,
  { x, y }: Point,
): Point {
  return { x: origin.x + x * sampleSize, y: origin.y + y * sampleSize };
}

export function convertToGrid(
  { origin, sampleSize }: SampleGrid,
  { x, y }: Point,
): Point {
  return { x: (x - origin.x) / sampleSize, y: (y - origin.y) / sampleSize };
}

/** Returns the area of character space that the samples cover. */
export function getGridBounds(grid: SampleGrid): Rect {
  return {
    ...convertFromGrid(grid, { x: -0.5, y: -0.5 }),
    width: grid.width * grid.sampleSize,
    height: grid.height * grid.sampleSize,
  };
}

/** Returns `ink` with the areas that it encloses. `gapRadius` is in pixels. */
function fillEnclosedAreas(
  ink: Mask,
  gapRadius = GAP_RADIUS_FRACTION * Math.max(ink.width, ink.height),
): Mask {
  const areas = labelAreasBetweenLines(ink, gapRadius);
  const borderCounts = countBorderPixels(areas);
  return createMask(ink, index => borderCounts[areas.values[index]] === 0);
}

export function extractSilhouette(artwork: RgbaImage): Silhouette {
  const ink = createAlphaMask(artwork, MIN_INK_ALPHA);
  const solid = fillEnclosedAreas(ink);
  const isUnfilledOutline =
    countSetPixels(ink) <
    (1 - MIN_OUTLINE_EMPTY_FRACTION) * countSetPixels(solid);
  return { shape: isUnfilledOutline ? solid : ink, isUnfilledOutline };
}

/** Returns the empty areas that `artwork` encloses, extended by one sample under the lines around them. */
export function findInterior(artwork: RgbaImage): Mask {
  const ink = createAlphaMask(artwork, MIN_INK_ALPHA);
  const solid = fillEnclosedAreas(ink);
  return dilateMask(
    createMask(ink, index => solid.values[index] > ink.values[index]),
    1.5,
  );
}
