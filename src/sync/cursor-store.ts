import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { CollectionName } from '../api/api-types';
import type { Storage } from '../storage/storage';

const cursorSchema = z.object({
  /** Null until the first pull. */
  epoch: z.string().nullable(),
  /** Every change up to this version has been applied. */
  version: z.int(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export interface CursorStore {
  getCursor(accountId: string, collectionName: CollectionName): Cursor;
  saveCursor(
    accountId: string,
    collectionName: CollectionName,
    cursor: Cursor,
  ): Promise<void>;
}

export async function openCursorStore(storage: Storage): Promise<CursorStore> {
  const jsonStore = await storage.openJsonStore<Record<string, Cursor>>({
    name: 'sync-cursors',
    schema: z.record(z.string(), cursorSchema),
    defaultValue: {},
  });
  const updateLock = new Mutex();
  const getCursor: CursorStore['getCursor'] = (accountId, collectionName) =>
    jsonStore.getValue()[`${accountId}/${collectionName}`] ?? {
      epoch: null,
      version: 0,
    };
  return {
    getCursor,
    saveCursor: (accountId, collectionName, cursor) =>
      updateLock.runExclusive(async () => {
        const { epoch, version } = getCursor(accountId, collectionName);
        if (epoch !== cursor.epoch || version !== cursor.version) {
          await jsonStore.saveValue({
            ...jsonStore.getValue(),
            [`${accountId}/${collectionName}`]: cursor,
          });
        }
      }),
  };
}
