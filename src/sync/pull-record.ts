import { MAX_TITLE_LENGTH } from '../project/limits';
import { appendSuffix } from '../project/text';
import type { BlobReference } from '../storage/blob-store';
import type { Manifest } from '../storage/manifest';
import {
  getRestoreDeadline,
  type StoredRecord,
  UNSYNCED_STATE,
} from '../storage/record-state';
import type { RecordStore } from '../storage/record-store';
import type { Collection, SyncContext } from './collection';
import { deriveId } from './derive-id';
import {
  getKnownVersion,
  type RemoteRecord,
  resolveChange,
} from './resolve-change';
import { runInBatches } from './run-in-batches';

/** Not translated, so that two devices that make the same copy agree on its title. */
const CONFLICT_SUFFIX = ' (conflict copy)';

async function downloadMissingBlobs(
  { session, storage: { blobs } }: SyncContext,
  references: readonly BlobReference[],
  shouldVerifyDigests: boolean,
): Promise<void> {
  await runInBatches(references, async reference => {
    const isIntact = await (shouldVerifyDigests
      ? blobs.verifyBlob(reference)
      : blobs.hasBlob(reference));
    if (!isIntact) {
      await blobs.importBlob(reference, path =>
        session.media.downloadMedia(reference.mediaKey, path),
      );
    }
  });
}

/** Edits that the user had deleted go to Recently deleted. */
async function createConflictCopy(
  records: RecordStore,
  { id, state }: StoredRecord,
  manifest: Manifest,
): Promise<void> {
  const { ownerId, deleted, restorableUntil } = state;
  const copyId = deriveId(
    ownerId,
    id,
    manifest.title,
    manifest.updatedAt,
    manifest.content,
  );
  if (records.findRecord(copyId) === undefined) {
    const title = appendSuffix(
      manifest.title,
      CONFLICT_SUFFIX,
      MAX_TITLE_LENGTH,
    );
    await records.createRecord(
      copyId,
      { ...manifest, title },
      {
        ownerId,
        deleted,
        restorableUntil,
        baseUpdatedAt: manifest.updatedAt,
        hasConflict: true,
      },
    );
  }
}

/** Frees the id of a record that belongs to a guest or to another account. */
async function moveToNewId(
  records: RecordStore,
  { id, manifest, state }: StoredRecord,
): Promise<void> {
  const newId = deriveId(id, manifest);
  if (manifest !== null && records.findRecord(newId) === undefined) {
    await records.createRecord(newId, manifest, {
      ...state,
      ...UNSYNCED_STATE,
    });
  }
  await records.eraseRecord(id);
}

/** Each step leaves a state from which repeating the whole merge loses and duplicates nothing. */
async function mergeRecord(
  { records, isRestorable }: Collection,
  local: StoredRecord,
  { id, remoteVersion, manifest }: RemoteRecord,
): Promise<void> {
  const { winner, losingManifest } = resolveChange(local, manifest);
  if (losingManifest !== null) {
    await createConflictCopy(records, local, losingManifest);
  }
  if (manifest === null) {
    const { deleted, restorableUntil } = local.state;
    await records.updateState(id, {
      ...UNSYNCED_STATE,
      deleted: true,
      restorableUntil:
        isRestorable && !deleted ? getRestoreDeadline() : restorableUntil,
    });
    return;
  }
  const base = { remoteVersion, baseUpdatedAt: manifest.updatedAt };
  if (winner === 'local') {
    await records.updateState(id, base);
    return;
  }
  const syncedRevision = await records.appendManifest(id, manifest);
  await records.updateState(id, {
    ...base,
    syncedRevision,
    deleted: false,
    restorableUntil: null,
    isPartial: false,
  });
}

async function applyRecord(
  { collection, session }: SyncContext,
  remote: RemoteRecord,
): Promise<void> {
  const { records } = collection;
  const { id, remoteVersion, manifest } = remote;
  const local = records.findRecord(id);
  if (local?.state.ownerId === session.accountId) {
    await mergeRecord(collection, local, remote);
  } else if (manifest !== null) {
    if (local !== undefined) {
      await moveToNewId(records, local);
    }
    await records.createRecord(id, manifest, {
      ownerId: session.accountId,
      remoteVersion,
      syncedRevision: 1,
      baseUpdatedAt: manifest.updatedAt,
    });
  }
}

/** Applies a change from the server once its blobs have arrived. Resolves to false, and changes nothing, if the record is open. */
export async function pullRecord(
  context: SyncContext,
  remote: RemoteRecord,
): Promise<boolean> {
  const { collection, session, storage } = context;
  const local = collection.records.findRecord(remote.id);
  const knownVersion =
    local?.state.ownerId === session.accountId ? getKnownVersion(local) : 0;
  if (remote.remoteVersion <= knownVersion) {
    return true;
  }
  const references = remote.manifest
    ? collection.listRequiredBlobs(remote.manifest)
    : [];
  await downloadMissingBlobs(context, references, knownVersion === 0);
  return storage.lock.runExclusive(async () => {
    if (collection.records.findRecord(remote.id)?.isOpen) {
      return false;
    }
    // An unreferenced blob that needed no download may have been collected since.
    const [missingBlob] = await storage.blobs.listMissingBlobs(references);
    if (missingBlob !== undefined) {
      throw new Error(
        `blob ${missingBlob.mediaKey} was removed while record ${remote.id} was pulled`,
      );
    }
    await applyRecord(context, remote);
    return true;
  });
}
