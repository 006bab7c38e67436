import { SignedOutError } from '../auth/session';
import {
  hasPendingChange,
  type StoredRecord,
  type SyncFailure,
} from '../storage/record-state';
import { listCollections, type SyncContext } from './collection';
import { listChanges } from './list-changes';
import { pullRecord } from './pull-record';
import { pushRecord, settleUpload } from './push-record';
import type { RemoteRecord } from './resolve-change';
import {
  classifySyncError,
  isPermanentFailure,
  isQuotaFailure,
} from './sync-failure';

export interface SyncResult {
  failures: SyncFailure[];
  /** Whether the device has every change that the server listed. */
  isPullComplete: boolean;
}

interface RecordResult {
  isPulled: boolean;
  failure: SyncFailure | null;
}

function findOwnedRecord(
  { collection, session }: SyncContext,
  id: string,
): StoredRecord | undefined {
  const record = collection.records.findRecord(id);
  return record?.state.ownerId === session.accountId ? record : undefined;
}

function listPendingIds({ collection, session }: SyncContext): string[] {
  return collection.records
    .listOwnedRecords(session.accountId)
    .filter(hasPendingChange)
    .map(record => record.id);
}

function setFailure(
  context: SyncContext,
  id: string,
  syncFailure: SyncFailure | null,
): void {
  const record = findOwnedRecord(context, id);
  if (record !== undefined && record.syncFailure !== syncFailure) {
    context.collection.records.setTransientFields(id, { syncFailure });
  }
}

/** Projects and films share the quotas, so a deletion lets the uploads of both try again. */
function clearQuotaFailures({ storage }: SyncContext): void {
  for (const { records } of listCollections(storage)) {
    for (const { id, syncFailure } of records.listRecords()) {
      if (isQuotaFailure(syncFailure)) {
        records.setTransientFields(id, { syncFailure: null });
      }
    }
  }
}

function isOnServer(context: SyncContext, id: string): boolean {
  return (findOwnedRecord(context, id)?.state.remoteVersion ?? 0) > 0;
}

/** Whether pushing the record again would fail in the same way. */
function isPushBlocked({ state, isOpen, syncFailure }: StoredRecord): boolean {
  return syncFailure === 'conflict'
    ? isOpen
    : isPermanentFailure(syncFailure) && !state.deleted;
}

async function syncRecord(
  context: SyncContext,
  id: string,
  remote: RemoteRecord | undefined,
): Promise<RecordResult> {
  let isPulled = false;
  try {
    const upload = findOwnedRecord(context, id)?.state.upload;
    if (upload) {
      await settleUpload(context, id, upload);
    }
    isPulled = remote !== undefined && (await pullRecord(context, remote));
    const record = findOwnedRecord(context, id);
    if (record !== undefined && hasPendingChange(record)) {
      if (isPushBlocked(record)) {
        return { isPulled, failure: record.syncFailure };
      }
      await pushRecord(context, record);
    }
    return { isPulled, failure: null };
  } catch (error) {
    if (error instanceof SignedOutError) {
      throw error;
    }
    return { isPulled, failure: classifySyncError(error) };
  }
}

async function syncRecords(context: SyncContext): Promise<SyncResult> {
  const { collection, cursors, session } = context;
  const { recordsById, cursor } = await listChanges(context);
  const result: SyncResult = { failures: [], isPullComplete: true };
  // The cursor stays below every version that is still to be applied, so the next pass lists it.
  let { version } = cursor;
  for (const id of new Set([
    ...listPendingIds(context),
    ...recordsById.keys(),
  ])) {
    const remote = recordsById.get(id);
    const wasOnServer = isOnServer(context, id);
    const { isPulled, failure } = await syncRecord(context, id, remote);
    setFailure(context, id, failure);
    if (wasOnServer && !isOnServer(context, id)) {
      clearQuotaFailures(context);
    }
    if (failure !== null) {
      result.failures.push(failure);
    }
    if (remote !== undefined && !isPulled) {
      result.isPullComplete = false;
      version = Math.min(version, remote.remoteVersion - 1);
    } else if (failure === 'conflict') {
      version = Math.min(
        version,
        collection.records.getRecord(id).state.remoteVersion,
      );
    }
  }
  await cursors.saveCursor(session.accountId, collection.name, {
    ...cursor,
    version,
  });
  return result;
}

/** Pulls and pushes each changed record once. A record that fails does not stop the others. */
export async function syncCollection(
  context: SyncContext,
): Promise<SyncResult> {
  try {
    return await syncRecords(context);
  } catch (error) {
    if (error instanceof SignedOutError) {
      return { failures: [], isPullComplete: false };
    }
    const failure = classifySyncError(error);
    listPendingIds(context).forEach(id => setFailure(context, id, failure));
    return { failures: [failure], isPullComplete: false };
  }
}
