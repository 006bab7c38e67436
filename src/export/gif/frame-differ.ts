import type { Rect, Size } from '../../geometry/rect';
import {
  findNearestEntry,
  getSquaredDistance,
  insertColor,
  type Palette,
  TRANSPARENT_INDEX,
} from './palette';

/** The lookup table has 6 bits per channel. */
const LOOKUP_TABLE_LENGTH = 1 << 18;
/** A colour farther than this from every palette colour, in RGB units, is added to the palette. */
const MAX_COLOR_DISTANCE = 40;

export interface FramePatch extends Rect {
  /** Row by row. A pixel that keeps its colour is `TRANSPARENT_INDEX`. */
  indices: Uint8Array;
}

/** The pixel offsets from `start` up to `end` contain every change in row `y`. */
interface RowSpan {
  y: number;
  start: number;
  end: number;
}

function listChangedSpans(
  pixels: Int32Array,
  previousPixels: Int32Array,
  { width, height }: Size,
): RowSpan[] {
  const spans: RowSpan[] = [];
  for (let y = 0; y < height; y++) {
    let start = y * width;
    let end = start + width;
    while (start < end && pixels[start] === previousPixels[start]) {
      start++;
    }
    if (start < end) {
      while (pixels[end - 1] === previousPixels[end - 1]) {
        end--;
      }
      spans.push({ y, start, end });
    }
  }
  return spans;
}

function getSpanBounds(spans: readonly RowSpan[], frameWidth: number): Rect {
  if (spans.length === 0) {
    // A GIF frame cannot be empty.
    return { x: 0, y: 0, width: 1, height: 1 };
  }
  const left = Math.min(...spans.map(({ y, start }) => start - y * frameWidth));
  const right = Math.max(...spans.map(({ y, end }) => end - y * frameWidth));
  const top = spans[0].y;
  const bottom = spans[spans.length - 1].y + 1;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function replaceIndex(
  indices: Uint8Array,
  index: number,
  substituteIndex: number,
): void {
  let offset = indices.indexOf(index);
  while (offset >= 0) {
    indices[offset] = substituteIndex;
    offset = indices.indexOf(index, offset + 1);
  }
}

/** Converts each opaque frame to the palette indices of the rectangle that changed since the previous one. */
export class FrameDiffer {
  /** Whether a patch has added a colour to the palette. */
  isPaletteModified = false;
  /** Filled on demand. `TRANSPARENT_INDEX` marks a colour that has not occurred. */
  private readonly lookupTable = new Uint8Array(LOOKUP_TABLE_LENGTH).fill(
    TRANSPARENT_INDEX,
  );
  /** What a decoder shows after the patches so far. */
  private readonly shownIndices: Uint8Array;
  private previousPixels: Int32Array;

  constructor(
    private readonly size: Size,
    private readonly palette: Palette,
  ) {
    const pixelCount = size.width * size.height;
    this.shownIndices = new Uint8Array(pixelCount).fill(TRANSPARENT_INDEX);
    this.previousPixels = new Int32Array(pixelCount);
  }

  /** Keeps `rgba` until the next call. */
  createPatch(rgba: Uint8Array): FramePatch {
    const { lookupTable, previousPixels, shownIndices, size } = this;
    const pixels = new Int32Array(rgba.buffer);
    const spans = listChangedSpans(pixels, previousPixels, size);
    const bounds = getSpanBounds(spans, size.width);
    const indices = new Uint8Array(bounds.width * bounds.height).fill(
      TRANSPARENT_INDEX,
    );

    // Hermes does not inline calls, so this loop makes none for a known colour.
    for (const { y, start, end } of spans) {
      const patchShift =
        (y - bounds.y) * bounds.width - bounds.x - y * size.width;
      for (let offset = start; offset < end; offset++) {
        const pixel = pixels[offset];
        const colorKey =
          ((pixel >> 2) & 0x3f) |
          ((pixel >> 4) & 0xfc0) |
          ((pixel >> 6) & 0x3f000);
        let index = lookupTable[colorKey];
        if (index === TRANSPARENT_INDEX) {
          index = this.resolveIndex(pixel, indices);
          lookupTable[colorKey] = index;
        }
        if (index !== shownIndices[offset]) {
          shownIndices[offset] = index;
          indices[offset + patchShift] = index;
        }
      }
    }
    this.previousPixels = pixels;
    return { ...bounds, indices };
  }

  /** `pixel` is packed as 0xAABBGGRR, and `patchIndices` is the patch so far. */
  private resolveIndex(pixel: number, patchIndices: Uint8Array): number {
    const color = {
      red: pixel & 0xff,
      green: (pixel >> 8) & 0xff,
      blue: (pixel >> 16) & 0xff,
    };
    const nearestEntry = findNearestEntry(this.palette, color);
    if (getSquaredDistance(nearestEntry, color) <= MAX_COLOR_DISTANCE ** 2) {
      return nearestEntry.index;
    }
    const { index, substituteIndex } = insertColor(this.palette, color);
    this.isPaletteModified = true;
    if (substituteIndex !== null) {
      for (const indices of [
        this.lookupTable,
        this.shownIndices,
        patchIndices,
      ]) {
        replaceIndex(indices, index, substituteIndex);
      }
    }
    return index;
  }
}
