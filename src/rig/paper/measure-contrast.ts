// A contrast is how much darker a pixel is than the paper next to it, from 0 to 255.
import type { Checkpoint } from '../checkpoint';
import type { PixelGrid, RgbaImage } from '../mask/mask';
import { applyMaximumFilter, invertValues } from './rank-filters';

/** In pixels. A line is at most four times this wide, which is narrower than a finger's shadow. */
const FILTER_SPACING = 2;
/** JPEG stores hue at a lower resolution than brightness, so it is compared over more pixels. */
const HUE_SPACING = 5;

/** A pixel is on the rim of a filled area or a shadow from this contrast, if it is this multiple of its contrast as a line. */
const MIN_RIM_CONTRAST = 24;
const MIN_RIM_FACTOR = 1.6;
/** A filled area is darker than a shadow, has a sharper edge, or changes the hue. */
const MAX_SHADOW_CONTRAST = 130;
const MIN_SHADOW_EDGE_RATIO = 0.6;
/** The difference between two channels' ratios to the paper. */
const MIN_HUE_CHANGE = 0.16;

function convertToGray({ bytes }: RgbaImage): Uint8Array {
  const grays = new Uint8Array(bytes.length / 4);
  for (let index = 0; index < grays.length; index++) {
    const offset = index * 4;
    grays[index] = (bytes[offset] + bytes[offset + 1] + bytes[offset + 2]) / 3;
  }
  return grays;
}

/** Whether the pixel's hue differs from that of its brightest neighbour. */
function hasHueChange(
  { width, bytes }: RgbaImage,
  grays: Uint8Array,
  index: number,
): boolean {
  let paperIndex = index;
  for (const stride of [-1, 1, -width, width]) {
    if (grays[index + HUE_SPACING * stride] > grays[paperIndex]) {
      paperIndex = index + HUE_SPACING * stride;
    }
  }
  const red = bytes[index * 4] / (bytes[paperIndex * 4] + 1);
  const green = bytes[index * 4 + 1] / (bytes[paperIndex * 4 + 1] + 1);
  const blue = bytes[index * 4 + 2] / (bytes[paperIndex * 4 + 2] + 1);
  return (
    Math.max(red, green, blue) - Math.min(red, green, blue) > MIN_HUE_CHANGE
  );
}

/**
 * Returns the contrast of lines, and of the rims of filled areas. Every pixel is
 * compared with its own neighbourhood, so uneven light and shadows have none.
 */
export async function measureContrast(
  photo: RgbaImage,
  checkpoint: Checkpoint,
): Promise<PixelGrid<Uint8Array>> {
  const { width, height } = photo;
  const filterValues = async (values: Uint8Array): Promise<Uint8Array> => {
    await checkpoint();
    return applyMaximumFilter(values, width, FILTER_SPACING);
  };
  const grays = convertToGray(photo);
  const nearMaxima = await filterValues(grays);
  // A morphological closing erases lines but keeps the edges of shadows.
  const invertedMaxima = invertValues(await filterValues(nearMaxima));
  const invertedClosing = await filterValues(
    await filterValues(invertedMaxima),
  );
  await checkpoint();

  const values = new Uint8Array(grays.length);
  for (let index = 0; index < values.length; index++) {
    const gray = grays[index];
    const paperGray = 255 - invertedClosing[index];
    const farGray = 255 - invertedMaxima[index];
    const lineContrast = (255 * (paperGray - gray)) / (paperGray + 1);
    const rimContrast = (255 * (farGray - gray)) / (farGray + 1);
    const isRim =
      rimContrast > MIN_RIM_CONTRAST &&
      rimContrast > MIN_RIM_FACTOR * lineContrast &&
      (rimContrast > MAX_SHADOW_CONTRAST ||
        gray < MIN_SHADOW_EDGE_RATIO * nearMaxima[index] ||
        hasHueChange(photo, grays, index));
    values[index] = isRim ? rimContrast : lineContrast;
  }
  return { width, height, values };
}
