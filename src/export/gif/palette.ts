import { quantize } from 'gifenc';

/** The last of a GIF's 256 colours marks the pixels that keep the previous frame. */
export const TRANSPARENT_INDEX = 255;

const MAX_SAMPLED_FRAME_COUNT = 16;
/** Quantising takes quadratic time in the number of distinct colours. */
const SAMPLED_PIXEL_COUNT = 24_000;
/** Its multiples spread evenly over a frame of any width. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

export interface Color {
  red: number;
  green: number;
  blue: number;
}

interface PaletteEntry extends Color {
  /** The entry's position in the GIF colour table. */
  index: number;
}

/** Up to 255 colours, sorted by green. */
export type Palette = PaletteEntry[];

function compareGreen(first: Color, second: Color): number {
  return first.green - second.green;
}

export function getSquaredDistance(first: Color, second: Color): number {
  return (
    (first.red - second.red) ** 2 +
    (first.green - second.green) ** 2 +
    (first.blue - second.blue) ** 2
  );
}

/** Chooses a film's initial palette from pixels of evenly spaced frames. */
export async function samplePalette(
  frameCount: number,
  renderFrame: (frameIndex: number) => Promise<Uint8Array>,
): Promise<Palette> {
  const sampledFrameCount = Math.min(frameCount, MAX_SAMPLED_FRAME_COUNT);
  const samples = new Int32Array(SAMPLED_PIXEL_COUNT);
  for (let step = 0; step < sampledFrameCount; step++) {
    const rgba = await renderFrame(
      Math.floor(((step + 0.5) * frameCount) / sampledFrameCount),
    );
    const pixels = new Int32Array(rgba.buffer);
    for (let index = step; index < samples.length; index += sampledFrameCount) {
      samples[index] =
        pixels[Math.floor(((index * GOLDEN_RATIO) % 1) * pixels.length)];
    }
  }
  return quantize(new Uint8Array(samples.buffer), TRANSPARENT_INDEX)
    .map(([red, green, blue], index) => ({ red, green, blue, index }))
    .sort(compareGreen);
}

/** Hermes does not inline calls, so the distance is computed in place. */
export function findNearestEntry(
  palette: Palette,
  { red, green, blue }: Color,
): PaletteEntry {
  let nearestEntry = palette[0];
  let minDistance = Infinity;
  for (let position = 0; position < palette.length; position++) {
    const entry = palette[position];
    const greenDelta = entry.green - green;
    const greenDistance = greenDelta * greenDelta;
    if (greenDistance < minDistance) {
      const redDelta = entry.red - red;
      const blueDelta = entry.blue - blue;
      const distance =
        greenDistance + redDelta * redDelta + blueDelta * blueDelta;
      if (distance < minDistance) {
        minDistance = distance;
        nearestEntry = entry;
      }
    } else if (greenDelta > 0) {
      break;
    }
  }
  return nearestEntry;
}

function findClosestPair(palette: Palette): PaletteEntry[] {
  return palette
    .slice(0, -1)
    .map((entry, position) => [
      entry,
      findNearestEntry(palette.slice(position + 1), entry),
    ])
    .reduce((closest, pair) =>
      getSquaredDistance(pair[0], pair[1]) <
      getSquaredDistance(closest[0], closest[1])
        ? pair
        : closest,
    );
}

/**
 * Adds `color` to `palette` at the returned `index`. A full palette gives up one
 * of its two most similar colours, whose pixels must change to `substituteIndex`.
 */
export function insertColor(
  palette: Palette,
  color: Color,
): { index: number; substituteIndex: number | null } {
  if (palette.length < TRANSPARENT_INDEX) {
    const index = palette.length;
    palette.push({ ...color, index });
    palette.sort(compareGreen);
    return { index, substituteIndex: null };
  }
  const [replacedEntry, substituteEntry] = findClosestPair(palette);
  Object.assign(replacedEntry, color);
  palette.sort(compareGreen);
  return { index: replacedEntry.index, substituteIndex: substituteEntry.index };
}

/** Returns the 256 entries of a GIF colour table, each packed as 0xRRGGBB. */
export function packPalette(palette: Palette): number[] {
  const colorTable = new Array<number>(TRANSPARENT_INDEX + 1).fill(0);
  for (const { red, green, blue, index } of palette) {
    colorTable[index] = (red << 16) | (green << 8) | blue;
  }
  return colorTable;
}
