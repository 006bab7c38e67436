import { z } from 'zod';
import { timestampSchema } from '../project/schema/primitives';
import { type Manifest, manifestSchema } from './manifest';

export const RESTORABLE_DAY_COUNT = 30;
export const DAY_MS = 24 * 60 * 60 * 1000;

/** What this device knows about a project or film. It is stored beside the manifests and never synced. */
export const recordStateSchema = z.object({
  /** Null for guest work. */
  ownerId: z.string().nullable(),
  /** The server version that the newest revision is based on, or 0 if there is none. */
  remoteVersion: z.int(),
  /** The local revision that was last uploaded or downloaded, or 0. */
  syncedRevision: z.int(),
  /** The `updatedAt` that both sides started from. A side that still has it has not been edited. */
  baseUpdatedAt: timestampSchema.nullable(),
  /** A PUT whose outcome is unknown. It is repeated before anything newer is sent. */
  upload: z
    .object({
      mutationId: z.string(),
      revision: z.int(),
      manifest: manifestSchema,
    })
    .nullable(),
  deleted: z.boolean(),
  restorableUntil: timestampSchema.nullable(),
  /** The revisions that the latest editing sessions started from, newest first. */
  openedRevisions: z.array(z.int()),
  /** Recovered with parts missing, and therefore never uploaded. */
  isPartial: z.boolean(),
  /** A conflict copy that the user has not yet acknowledged. */
  hasConflict: z.boolean(),
});
export type RecordState = z.infer<typeof recordStateSchema>;

/** The fields of a record that no server is known to have. */
export const UNSYNCED_STATE = {
  remoteVersion: 0,
  syncedRevision: 0,
  baseUpdatedAt: null,
  upload: null,
} satisfies Partial<RecordState>;

export const INITIAL_STATE: RecordState = {
  ...UNSYNCED_STATE,
  ownerId: null,
  deleted: false,
  restorableUntil: null,
  openedRevisions: [],
  isPartial: false,
  hasConflict: false,
};

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict' | 'error';

export type SyncFailure =
  | 'unreachable'
  | 'accountFull'
  | 'manifestQuotaExceeded'
  | 'deviceFull'
  | 'tooLarge'
  | 'damaged'
  | 'conflict'
  | 'failed';

export interface StoredRecord {
  id: string;
  /** The newest readable revision, or 0 if none is readable. */
  revision: number;
  manifest: Manifest | null;
  state: RecordState;
  /** Held in memory only, as is `syncFailure`. */
  isOpen: boolean;
  syncFailure: SyncFailure | null;
}

/** Whether the server has yet to receive a revision or the deletion. This is the sync queue. */
export function hasPendingChange({ revision, state }: StoredRecord): boolean {
  if (state.upload !== null) {
    return true;
  }
  return state.deleted
    ? state.remoteVersion > 0
    : revision > state.syncedRevision;
}

export function getSyncState(record: StoredRecord): SyncState {
  if (record.state.ownerId === null) {
    return 'local';
  }
  if (record.syncFailure !== null) {
    return record.syncFailure === 'conflict' ? 'conflict' : 'error';
  }
  if (record.state.hasConflict) {
    return 'conflict';
  }
  return hasPendingChange(record) ? 'pending' : 'synced';
}

export function isRestorable({ state }: StoredRecord): boolean {
  return (
    state.restorableUntil !== null &&
    Date.parse(state.restorableUntil) > Date.now()
  );
}

/** Returns `restorableUntil` for a project that is deleted now. */
export function getRestoreDeadline(): string {
  return new Date(Date.now() + RESTORABLE_DAY_COUNT * DAY_MS).toISOString();
}
