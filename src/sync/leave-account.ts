import type { TransferOptions } from '../api/media-api';
import {
  hasPendingChange,
  type StoredRecord,
  UNSYNCED_STATE,
} from '../storage/record-state';
import type { AccountContext } from './account-context';
import type { SyncContext } from './collection';

function isFullySynced(record: StoredRecord): boolean {
  return (
    record.state.remoteVersion > 0 &&
    !hasPendingChange(record) &&
    !record.isOpen
  );
}

async function eraseSyncedRecords({
  collection,
  cursors,
  session,
  storage,
}: SyncContext): Promise<void> {
  const { name, records } = collection;
  // Rewound first, so that the next sign-in downloads the records again.
  await cursors.saveCursor(session.accountId, name, {
    ...cursors.getCursor(session.accountId, name),
    version: 0,
  });
  await storage.lock.runExclusive(async () => {
    for (const { id } of records
      .listOwnedRecords(session.accountId)
      .filter(isFullySynced)) {
      await records.eraseRecord(id);
    }
  });
}

/** Rejects, and changes nothing, unless the server confirms that it still has the account's work. */
export async function signOutAndRemoveSyncedWork({
  auth,
  storage,
  sync,
}: AccountContext): Promise<void> {
  const contexts = sync.listContexts(auth.getSession());
  for (const { collection, cursors, session } of contexts) {
    const { epoch, version } = cursors.getCursor(
      session.accountId,
      collection.name,
    );
    const page = await session.api.listRecords(collection.name, version);
    if (epoch !== null && page.epoch !== epoch) {
      throw new Error(
        `server epoch ${page.epoch} differs from synced epoch ${epoch}`,
      );
    }
  }
  await auth.signOut();
  await sync.waitUntilIdle();
  await Promise.all(contexts.map(eraseSyncedRecords));
  await storage.collectGarbage();
}

/** Downloads the projects and films that exist only on the server, or rejects. */
export async function downloadAccount(
  { auth, storage, sync }: AccountContext,
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  const { accountId } = auth.getSession();
  await sync.syncNow();
  const { isPullComplete, failure } = sync.store.getState();
  if (!isPullComplete) {
    throw new Error(
      `account ${accountId} was not pulled completely; failure is ${failure}`,
    );
  }
  const films = storage.films.store
    .getState()
    .films.filter(film => film.ownerId === accountId && !film.isDownloaded);
  for (const [index, film] of films.entries()) {
    await sync.downloadFilm(film.id, {
      signal,
      onProgress: fraction => onProgress?.((index + fraction) / films.length),
    });
  }
}

/** Erases the server's copy, and turns what is on this device into guest work. */
export async function deleteAccount({
  auth,
  storage,
  sync,
}: AccountContext): Promise<void> {
  const { accountId, api } = auth.getSession();
  const { films, projects } = storage;
  await api.deleteAccount();
  await auth.signOut();
  await sync.waitUntilIdle();
  await storage.lock.runExclusive(async () => {
    for (const film of films.store.getState().films) {
      if (film.ownerId === accountId && !film.isDownloaded) {
        await films.records.eraseRecord(film.id);
      }
    }
    for (const records of [projects.records, films.records]) {
      for (const { id } of records.listOwnedRecords(accountId)) {
        await records.updateState(id, { ...UNSYNCED_STATE, ownerId: null });
      }
    }
  });
}
