import type { CollectionName } from '../api/api-types';
import { createId } from '../project/create-id';
import type { MediaReference } from '../project/schema/media';
import type { StoredRecord } from '../storage/record-state';
import type { Storage } from '../storage/storage';
import { deriveId } from './derive-id';

/** A project or film on this device that is not in the signed-in account. */
export interface UnownedItem {
  collectionName: CollectionName;
  id: string;
  title: string;
  thumbnail: MediaReference | null;
  /** Null for guest work. */
  ownerId: string | null;
}

function getCopyId(accountId: string, { id, manifest }: StoredRecord): string {
  return deriveId(accountId, id, manifest?.updatedAt);
}

/** Lists guest work, and the work of other accounts that has not been copied since its last edit. */
export function listUnownedWork(
  storage: Storage,
  accountId: string,
): UnownedItem[] {
  const { summaries } = storage.projects.store.getState();
  const { films } = storage.films.store.getState();
  const items: UnownedItem[] = [
    ...summaries
      .filter(summary => summary.availability !== 'damaged')
      .map(summary => ({ ...summary, collectionName: 'projects' as const })),
    ...films
      .filter(film => film.isDownloaded)
      .map(film => ({ ...film, collectionName: 'films' as const })),
  ];
  return items.filter(({ collectionName, id, ownerId }) => {
    const { records } = storage[collectionName];
    return (
      ownerId !== accountId &&
      !records.findRecord(getCopyId(accountId, records.getRecord(id)))
    );
  });
}

/** Moves guest work into the account. Another account's work is copied, and stays that account's. */
export function addToAccount(
  storage: Storage,
  accountId: string,
  items: readonly UnownedItem[],
): Promise<void> {
  return storage.lock.runExclusive(async () => {
    for (const { collectionName, id } of items) {
      const { records } = storage[collectionName];
      const record = records.getRecord(id);
      const copyId = getCopyId(accountId, record);
      if (record.state.ownerId === null) {
        await records.updateState(id, { ownerId: accountId });
      } else if (
        record.state.ownerId !== accountId &&
        record.manifest !== null
      ) {
        await records.createRecord(
          records.findRecord(copyId) ? createId() : copyId,
          record.manifest,
          {
            ownerId: accountId,
          },
        );
      }
    }
  });
}
