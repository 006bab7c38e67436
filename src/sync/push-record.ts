import { ApiError, hasStatus } from '../api/api-error';
import { createId } from '../project/create-id';
import type { BlobReference } from '../storage/blob-store';
import { listManifestBlobs, type Manifest } from '../storage/manifest';
import {
  type RecordState,
  type StoredRecord,
  UNSYNCED_STATE,
} from '../storage/record-state';
import type { SyncContext } from './collection';
import { runInBatches } from './run-in-batches';
import { IncompleteRecordError } from './sync-failure';

/** The statuses which prove that a PUT has not been committed. */
const REJECTION_STATUSES = [400, 409, 413, 422];

type Upload = NonNullable<RecordState['upload']>;

function updateState(
  { collection, storage }: SyncContext,
  id: string,
  changes: Partial<RecordState>,
): Promise<void> {
  return storage.lock.runExclusive(() =>
    collection.records.updateState(id, changes),
  );
}

async function uploadBlob(
  { session, storage: { blobs } }: SyncContext,
  reference: BlobReference,
): Promise<void> {
  if (!(await blobs.hasBlob(reference))) {
    throw new IncompleteRecordError(
      `blob ${reference.mediaKey} is missing or truncated`,
    );
  }
  await session.media.uploadMedia(reference.mediaKey, blobs.getPath(reference));
}

/** The server has the blobs of the synced revision, so it is asked only about the others. */
async function uploadNewBlobs(
  context: SyncContext,
  { id, state }: StoredRecord,
  manifest: Manifest,
): Promise<void> {
  const { collection, session, storage } = context;
  const syncedManifest = await storage.lock.runExclusive(() =>
    collection.records.readManifest(id, state.syncedRevision),
  );
  const newBlobs = listManifestBlobs(manifest).filter(
    ({ mediaKey }) => !syncedManifest?.mediaKeys[mediaKey],
  );
  await runInBatches(newBlobs, async reference => {
    if (!(await session.api.hasMedia(reference.mediaKey))) {
      await uploadBlob(context, reference);
    }
  });
}

/** Sends a stored upload, and clears it once its outcome is known. */
async function sendUpload(
  context: SyncContext,
  id: string,
  { mutationId, revision, manifest }: Upload,
): Promise<void> {
  const { collection, session } = context;
  const { title, updatedAt } = manifest;
  try {
    const { remoteVersion } = await session.api.putRecord(collection.name, id, {
      remoteVersion: collection.records.getRecord(id).state.remoteVersion,
      mutationId,
      title,
      updatedAt,
      document: manifest,
      mediaKeys: Object.keys(manifest.mediaKeys),
    });
    await updateState(context, id, {
      remoteVersion,
      syncedRevision: revision,
      baseUpdatedAt: updatedAt,
      upload: null,
    });
  } catch (error) {
    if (
      error instanceof ApiError &&
      REJECTION_STATUSES.includes(error.status)
    ) {
      await updateState(context, id, { upload: null });
    }
    throw error;
  }
}

/** The upload is stored before it is sent, so that a lost response or a crash leads to the same request. */
async function startUpload(
  context: SyncContext,
  { id, revision }: StoredRecord,
  manifest: Manifest,
): Promise<void> {
  const upload = { mutationId: createId(), revision, manifest };
  await updateState(context, id, { upload });
  await sendUpload(context, id, upload);
}

async function pushRevision(
  context: SyncContext,
  record: StoredRecord,
): Promise<void> {
  const { manifest } = record;
  if (manifest === null || record.state.isPartial) {
    throw new IncompleteRecordError(
      `record ${record.id} was only partly recovered`,
    );
  }
  await uploadNewBlobs(context, record, manifest);
  try {
    await startUpload(context, record, manifest);
  } catch (error) {
    if (!hasStatus(error, 422)) {
      throw error;
    }
    const missingBlobs = listManifestBlobs(manifest).filter(({ mediaKey }) =>
      error.body.missingMediaKeys?.includes(mediaKey),
    );
    await runInBatches(missingBlobs, reference =>
      uploadBlob(context, reference),
    );
    await startUpload(context, record, manifest);
  }
}

/** Finds out whether an earlier PUT was committed. Until then, a pull would take it for another device's edit. */
export async function settleUpload(
  context: SyncContext,
  id: string,
  upload: Upload,
): Promise<void> {
  try {
    await sendUpload(context, id, upload);
  } catch (error) {
    if (!hasStatus(error, 409) && !hasStatus(error, 422)) {
      throw error;
    }
  }
}

/** Sends the record's newest revision or its deletion. An edit that is saved meanwhile stays pending. */
export async function pushRecord(
  context: SyncContext,
  record: StoredRecord,
): Promise<void> {
  const { id, state } = record;
  if (state.deleted) {
    await context.session.api.deleteRecord(
      context.collection.name,
      id,
      state.remoteVersion,
    );
    await updateState(context, id, UNSYNCED_STATE);
  } else {
    await pushRevision(context, record);
  }
}
