import type { Checkpoint } from '../checkpoint';
import { findBestIndex } from '../find-best';
import { dilateMask } from '../mask/distance-field';
import {
  createMask,
  findMaskBounds,
  type Mask,
  type RgbaImage,
} from '../mask/mask';
import { countBorderPixels, labelRegions, sumByRegion } from '../mask/regions';
import { listContacts } from './area-contacts';
import { labelBlankAreas } from './blank-areas';
import { listBorderAreas } from './border-areas';
import { detectInk } from './detect-ink';
import { findPaper } from './find-paper';
import { findSurroundedSheet } from './find-sheet';

/** Photos are analysed with this long side. The other lengths are pixels at that size. */
export const ANALYSIS_LONG_SIDE = 560;
/** Half the widest distance between two parts of one figure. */
const GROUP_RADIUS = 7;
/** The rim of paper that is kept, so that faint edges survive and dark lines show on a dark backdrop. */
const RIM_WIDTH = 2;
const MIN_MARK_AREA = 12;
const MIN_PART_AREA = 60;
const MIN_FIGURE_SIDE = 32;
/** A part that covers more than this fraction of the photo's border is the table. */
const MAX_BORDER_FRACTION = 0.4;
const SAMPLE_STRIDE = 13;

export interface PhotoMasks {
  figure: Mask;
  /** The blank paper around the figure. */
  paper: Mask;
}

/** Returns the connected regions of `mask` that pass `isKept`. */
async function filterRegions(
  mask: Mask,
  isKept: (area: number, borderCount: number) => boolean,
  checkpoint: Checkpoint,
): Promise<Mask> {
  await checkpoint();
  const regions = labelRegions(mask);
  await checkpoint();
  const borderCounts = countBorderPixels(regions);
  const keptLabels = Array.from(
    sumByRegion(regions, () => 1),
    (area, label) => label > 0 && isKept(area, borderCounts[label]),
  );
  const result = createMask(
    regions,
    index => keptLabels[regions.values[index]],
  );
  await checkpoint();
  return result;
}

/** Keeps the group of nearby parts that is largest and most central. */
async function selectMainGroup(
  marks: Mask,
  checkpoint: Checkpoint,
): Promise<Mask> {
  const { width, height } = marks;
  const parts = await filterRegions(
    marks,
    (area, borderCount) =>
      area >= MIN_PART_AREA &&
      borderCount < MAX_BORDER_FRACTION * 2 * (width + height),
    checkpoint,
  );
  const dilatedParts = dilateMask(parts, GROUP_RADIUS);
  await checkpoint();
  const groups = labelRegions(dilatedParts);
  await checkpoint();
  const scores = sumByRegion(
    groups,
    index => {
      const offsetX = Math.abs((index % width) / width - 0.5);
      const offsetY = Math.abs(index / width / height - 0.5);
      return (0.5 - Math.max(offsetX, offsetY)) ** 2;
    },
    SAMPLE_STRIDE,
  );
  const mainLabel = findBestIndex(scores, score => score);
  return createMask(
    marks,
    index => parts.values[index] === 1 && groups.values[index] === mainLabel,
  );
}

/** Finds the drawing in a photo of paper, with the areas that its outline encloses. Resolves to null for a blank photo. */
export async function findFigure(
  photo: RgbaImage,
  checkpoint: Checkpoint,
): Promise<PhotoMasks | null> {
  const ink = await filterRegions(
    await detectInk(photo, checkpoint),
    area => area >= MIN_MARK_AREA,
    checkpoint,
  );
  if (!ink.values.includes(1)) {
    return null;
  }
  const areas = await labelBlankAreas(ink, checkpoint);
  await checkpoint();
  const contacts = await listContacts(areas, checkpoint);
  await checkpoint();
  const borderLabels = listBorderAreas(areas);
  const sheet = findSurroundedSheet(photo, areas, contacts, borderLabels);
  const paper = await findPaper(
    areas,
    contacts,
    {
      seedLabels: sheet ? [sheet.label] : borderLabels,
      reachesBorder: sheet === null,
    },
    checkpoint,
  );
  await checkpoint();
  const figure = await selectMainGroup(
    createMask(
      photo,
      index => paper.values[index] === 0 && sheet?.extent.values[index] !== 0,
    ),
    checkpoint,
  );
  await checkpoint();
  const bounds = findMaskBounds(figure);
  return bounds !== null &&
    Math.max(bounds.width, bounds.height) >= MIN_FIGURE_SIDE
    ? { figure: dilateMask(figure, RIM_WIDTH), paper }
    : null;
}
