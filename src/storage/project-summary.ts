import { memoizeByReference } from '../project/memoize-by-reference';
import type { MediaReference } from '../project/schema/media';
import { isTooNew, type Manifest } from './manifest';
import {
  getSyncState,
  isRestorable,
  type StoredRecord,
  type SyncFailure,
  type SyncState,
} from './record-state';

const UNKNOWN_TIMESTAMP = new Date(0).toISOString();

type Availability = 'available' | 'tooNew' | 'damaged';

export interface ProjectSummary {
  id: string;
  /** Empty for a damaged project. */
  title: string;
  updatedAt: string;
  thumbnail: MediaReference | null;
  durationMs: number;
  availability: Availability;
  ownerId: string | null;
  syncState: SyncState;
  syncFailure: SyncFailure | null;
  /** Set for a deleted project. */
  restorableUntil: string | null;
}

/** Both lists have the most recently updated project first. */
export interface ProjectLists {
  summaries: ProjectSummary[];
  deletedSummaries: ProjectSummary[];
}

function getAvailability(manifest: Manifest | null): Availability {
  if (manifest === null) {
    return 'damaged';
  }
  return isTooNew(manifest) ? 'tooNew' : 'available';
}

const summarizeProject = memoizeByReference(
  (record: StoredRecord): ProjectSummary => {
    const { id, manifest, state, syncFailure } = record;
    return {
      id,
      title: manifest?.title ?? '',
      updatedAt: manifest?.updatedAt ?? UNKNOWN_TIMESTAMP,
      thumbnail: manifest?.thumbnail ?? null,
      durationMs: manifest?.durationMs ?? 0,
      availability: getAvailability(manifest),
      ownerId: state.ownerId,
      syncState: getSyncState(record),
      syncFailure,
      restorableUntil: state.restorableUntil,
    };
  },
);

/** Orders ISO timestamps newest first. */
export function compareNewestFirst(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

function summarizeProjects(records: readonly StoredRecord[]): ProjectSummary[] {
  return records
    .map(summarizeProject)
    .sort((first, second) =>
      compareNewestFirst(first.updatedAt, second.updatedAt),
    );
}

export function listProjects(records: readonly StoredRecord[]): ProjectLists {
  return {
    summaries: summarizeProjects(
      records.filter(record => !record.state.deleted),
    ),
    deletedSummaries: summarizeProjects(records.filter(isRestorable)),
  };
}
