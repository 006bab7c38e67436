// Lengths are pixels of the analysed photo.
import type { Checkpoint } from '../checkpoint';
import { createMask, type Mask } from '../mask/mask';
import { countBorderPixels } from '../mask/regions';
import type { Contact } from './area-contacts';
import type { BlankAreas } from './blank-areas';

/** Contact with the photo's border counts as an opening of this fraction of its length. */
const BORDER_OPENNESS = 0.4;
/** Two areas that meet this close to ink are still separated by the line. */
const MAX_OUTLINE_CLEARANCE = 2;
/** An outline is longer than its gaps by this factor, plus this length. */
const MIN_OUTLINE_FACTOR = 2;
const MIN_OUTLINE_LENGTH = 24;

interface PaperSeeds {
  seedLabels: readonly number[];
  /** False if a table surrounds the paper. */
  reachesBorder: boolean;
}

/**
 * Lists the areas that open onto the paper or the photo's border and share no outline with
 * the paper. The space between two legs is one; a head with a gap in its outline is not.
 */
function listConcavities(
  contacts: readonly Contact[],
  borderCounts: Int32Array,
  paperLabels: ReadonlySet<number>,
): number[] {
  const openLengths = borderCounts.map(count => BORDER_OPENNESS * count);
  const outlineLengths = new Int32Array(borderCounts.length);
  for (const { labels, clearance } of contacts) {
    const isFirstPaper = paperLabels.has(labels[0]);
    if (isFirstPaper !== paperLabels.has(labels[1])) {
      const lengths =
        clearance > MAX_OUTLINE_CLEARANCE ? openLengths : outlineLengths;
      lengths[labels[isFirstPaper ? 1 : 0]]++;
    }
  }
  return [...openLengths.keys()].filter(
    label =>
      openLengths[label] > 0 &&
      !paperLabels.has(label) &&
      outlineLengths[label] <
        MIN_OUTLINE_FACTOR * openLengths[label] + MIN_OUTLINE_LENGTH,
  );
}

/** Returns the blank paper around the figure: the areas with `seedLabels`, and the figure's concavities. */
export async function findPaper(
  areas: BlankAreas,
  contacts: readonly Contact[],
  { seedLabels, reachesBorder }: PaperSeeds,
  checkpoint: Checkpoint,
): Promise<Mask> {
  const borderCounts = reachesBorder
    ? countBorderPixels(areas)
    : new Int32Array(areas.regionCount + 1);
  const paperLabels = new Set<number>();
  let addedLabels = seedLabels;
  do {
    await checkpoint();
    addedLabels.forEach(label => paperLabels.add(label));
    addedLabels = listConcavities(contacts, borderCounts, paperLabels);
  } while (addedLabels.length > 0);
  const isPaper = areas.radii.map((_, label) => paperLabels.has(label));
  return createMask(areas, index => isPaper[areas.values[index]]);
}
