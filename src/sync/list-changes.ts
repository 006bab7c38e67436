import { z } from 'zod';
import type { Schemas } from '../api/api-types';
import { manifestSchema } from '../storage/manifest';
import { type StoredRecord, UNSYNCED_STATE } from '../storage/record-state';
import type { SyncContext } from './collection';
import type { Cursor } from './cursor-store';
import { getKnownVersion, type RemoteRecord } from './resolve-change';

export interface RemoteChanges {
  recordsById: Map<string, RemoteRecord>;
  /** Valid once every record has been applied. */
  cursor: Cursor;
}

// The id becomes a directory name.
const recordIdSchema = z.guid();

/** Returns null for a record that no version of the app can have written. */
function parseRemoteRecord({
  id,
  remoteVersion,
  deleted,
  ...record
}: Schemas['SyncRecord']): RemoteRecord | null {
  const manifest = deleted
    ? null
    : manifestSchema.safeParse(record.document).data;
  return manifest !== undefined && recordIdSchema.safeParse(id).success
    ? { id, remoteVersion, manifest }
    : null;
}

/** Whether the record's synced revision was damaged on this device, and must be downloaded again. */
function needsRepair(record: StoredRecord): boolean {
  return record.state.syncedRevision > 0 && getKnownVersion(record) === 0;
}

/** A restored server has reused version numbers, so every record is compared with it again. */
async function discardRemoteVersions({
  collection: { records },
  session,
  storage,
}: SyncContext): Promise<void> {
  await storage.lock.runExclusive(async () => {
    for (const { id } of records.listOwnedRecords(session.accountId)) {
      await records.updateState(id, UNSYNCED_STATE);
    }
  });
}

/** Lists the records that have changed on the server since the stored cursor. */
export async function listChanges(
  context: SyncContext,
): Promise<RemoteChanges> {
  const { collection, cursors, session } = context;
  const recordsById = new Map<string, RemoteRecord>();
  let cursor = cursors.getCursor(session.accountId, collection.name);
  if (
    collection.records.listOwnedRecords(session.accountId).some(needsRepair)
  ) {
    cursor = { ...cursor, version: 0 };
  }
  for (let hasMore = true; hasMore;) {
    const page = await session.api.listRecords(collection.name, cursor.version);
    if (page.epoch !== cursor.epoch) {
      await discardRemoteVersions(context);
      await cursors.saveCursor(session.accountId, collection.name, {
        epoch: page.epoch,
        version: 0,
      });
      if (cursor.version > 0) {
        return listChanges(context);
      }
    }
    for (const record of page.records.flatMap(
      item => parseRemoteRecord(item) ?? [],
    )) {
      recordsById.set(record.id, record);
    }
    cursor = { epoch: page.epoch, version: page.cursor };
    hasMore = page.hasMore;
  }
  return { recordsById, cursor };
}
