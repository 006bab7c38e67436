import type { Size } from '../../geometry/rect';
import { type Regions, sumByRegion } from '../mask/regions';

/** In pixels. A shorter opening onto the photo's border may be a cropped hand or foot. */
const MIN_OPENING_LENGTH = 36;
/** A cropped part of the figure narrows to this fraction of its bounds at the border. */
const MAX_CROPPED_FRACTION = 0.4;
/** An area that fills this fraction of its bounds, as a head does, need narrow only to this fraction. */
const MIN_COMPACT_FRACTION = 0.62;
const MAX_COMPACT_CROPPED_FRACTION = 0.88;
const SAMPLE_STRIDE = 13;

/** Returns the approximate size of each area's bounds, indexed by label. */
function measureSizes({ width, height, values, regionCount }: Regions): Size[] {
  const extents = Array.from({ length: regionCount + 1 }, () => ({
    left: width,
    right: 0,
    top: height,
    bottom: 0,
  }));
  for (let y = 0; y < height; y++) {
    for (let x = y % SAMPLE_STRIDE; x < width; x += SAMPLE_STRIDE) {
      const extent = extents[values[y * width + x]];
      extent.left = Math.min(extent.left, x);
      extent.right = Math.max(extent.right, x);
      extent.top = Math.min(extent.top, y);
      extent.bottom = y;
    }
  }
  return extents.map(({ left, right, top, bottom }) => ({
    width: right - left,
    height: bottom - top,
  }));
}

/** Returns each area's number of pixels among the indices from `start` up to `end`, in steps of `stride`. */
function countPixels(
  { values, regionCount }: Regions,
  start: number,
  end: number,
  stride: number,
): Int32Array {
  const counts = new Int32Array(regionCount + 1);
  for (let index = start; index < end; index += stride) {
    counts[values[index]]++;
  }
  return counts;
}

/** Lists the labels of the areas that open onto the photo's border, except the parts of the figure that it crops. */
export function listBorderAreas(areas: Regions): number[] {
  const { width } = areas;
  const { length } = areas.values;
  const openingLengths = [
    countPixels(areas, 0, width, 1),
    countPixels(areas, length - width, length, 1),
    countPixels(areas, 0, length, width),
    countPixels(areas, width - 1, length, width),
  ];
  const cornerLabels = [0, width - 1, length - width, length - 1].map(
    index => areas.values[index],
  );
  const pixelCounts = sumByRegion(areas, () => SAMPLE_STRIDE, SAMPLE_STRIDE);
  return measureSizes(areas).flatMap((size, label) => {
    const [top, bottom, left, right] = openingLengths.map(
      lengths => lengths[label],
    );
    const isCompact =
      pixelCounts[label] > MIN_COMPACT_FRACTION * size.width * size.height;
    const maxFraction = isCompact
      ? MAX_COMPACT_CROPPED_FRACTION
      : MAX_CROPPED_FRACTION;
    // The space between two legs is compact too, so the bottom has the lower limit.
    const isCroppedPart =
      !cornerLabels.includes(label) &&
      top < maxFraction * size.width &&
      bottom < MAX_CROPPED_FRACTION * size.width &&
      Math.max(left, right) < maxFraction * size.height;
    return label > 0 &&
      top + bottom + left + right > MIN_OPENING_LENGTH &&
      !isCroppedPart
      ? [label]
      : [];
  });
}
