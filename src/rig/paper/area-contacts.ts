import type { Checkpoint } from '../checkpoint';
import type { BlankAreas } from './blank-areas';

/** In pixels. Areas on either side of wider ink are not in contact. */
const MAX_LINE_WIDTH = 14;

/** One pixel of the boundary between two areas. */
export interface Contact {
  labels: [number, number];
  /** The distance to ink. */
  clearance: number;
}

/** Lists the contacts along one row or column: the indices from `start` up to `end`, in steps of `stride`. */
function scanContacts(
  { values, distances }: BlankAreas,
  start: number,
  end: number,
  stride: number,
): Contact[] {
  const contacts: Contact[] = [];
  let previousLabel = 0;
  let lineWidth = 0;
  for (let index = start; index < end; index += stride) {
    const label = values[index];
    if (label === 0) {
      lineWidth++;
      continue;
    }
    if (
      label !== previousLabel &&
      previousLabel !== 0 &&
      lineWidth <= MAX_LINE_WIDTH
    ) {
      contacts.push({
        labels: [previousLabel, label],
        clearance: distances[index],
      });
    }
    previousLabel = label;
    lineWidth = 0;
  }
  return contacts;
}

export async function listContacts(
  areas: BlankAreas,
  checkpoint: Checkpoint,
): Promise<Contact[]> {
  const { width, height, values } = areas;
  const contacts: Contact[] = [];
  for (let y = 0; y < height; y++) {
    contacts.push(...scanContacts(areas, y * width, (y + 1) * width, 1));
  }
  await checkpoint();
  for (let x = 0; x < width; x++) {
    contacts.push(...scanContacts(areas, x, values.length, width));
  }
  return contacts;
}
