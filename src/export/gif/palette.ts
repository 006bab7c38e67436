import { quantize } from 'gifenc';

/** The last of a GIF's 256 colours marks the pixels that keep the previous frame. */
export const TRANSPARENT_INDEX = 255;

const MAX_SAMPLED_FRAME_COUNT = 16;
/** Quantising takes quadratic time in the number of distinct colours. */
const SAMPLED_PIXEL_COUNT = 24_000;
/** Its multiples spread evenly over a frame of any width. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Up to 255 colours as [red, green, blue], sorted by green. */
export type Palette = number[][];

/** Chooses one palette for a film from pixels of evenly spaced frames. */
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
  return quantize(new Uint8Array(samples.buffer), TRANSPARENT_INDEX).sort(
    (first, second) => first[1] - second[1],
  );
}

/** Returns the index of the colour nearest to `pixel`, which is packed as 0xAABBGGRR. */
export function findNearestIndex(palette: Palette, pixel: number): number {
  const red = pixel & 0xff;
  const green = (pixel >> 8) & 0xff;
  const blue = (pixel >> 16) & 0xff;
  let nearestIndex = 0;
  let minDistance = Infinity;
  for (let index = 0; index < palette.length; index++) {
    const color = palette[index];
    const greenDelta = color[1] - green;
    const greenDistance = greenDelta * greenDelta;
    if (greenDistance < minDistance) {
      const redDelta = color[0] - red;
      const blueDelta = color[2] - blue;
      const distance =
        greenDistance + redDelta * redDelta + blueDelta * blueDelta;
      if (distance < minDistance) {
        minDistance = distance;
        nearestIndex = index;
      }
    } else if (greenDelta > 0) {
      break;
    }
  }
  return nearestIndex;
}

/** Returns the 256 entries of a GIF colour table, each packed as 0xRRGGBB. */
export function packPalette(palette: Palette): number[] {
  return Array.from({ length: TRANSPARENT_INDEX + 1 }, (_, index) => {
    const [red, green, blue] = palette[index] ?? [0, 0, 0];
    return (red << 16) | (green << 8) | blue;
  });
}
