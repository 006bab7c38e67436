import {
  hasPendingChange,
  isRestorable,
  type StoredRecord,
} from './record-state';
import type { RecordStore } from './record-store';
import type { RepositoryContext } from './repository-context';

function isDiscarded(record: StoredRecord): boolean {
  return record.state.deleted && !isRestorable(record);
}

/** Deletes expired records, and the blobs that no kept revision refers to. */
export class GarbageCollector {
  private readonly mediaKeysByRecord = new WeakMap<StoredRecord, Set<string>>();

  constructor(
    private readonly recordStores: readonly RecordStore[],
    private readonly context: RepositoryContext,
  ) {}

  /** Does nothing while a project is open, because its undo history refers to blobs. */
  async collectGarbage(): Promise<void> {
    const { lock, blobs } = this.context;
    await this.fillCache();
    await lock.runExclusive(async () => {
      if (this.hasOpenRecord()) {
        return;
      }
      await this.eraseDiscardedRecords();
      const rootKeys = await this.listRootKeys();
      for (const blob of await blobs.listBlobs()) {
        if (!rootKeys.has(blob.mediaKey)) {
          await blobs.deleteBlob(blob);
        }
      }
    });
  }

  private hasOpenRecord(): boolean {
    return this.recordStores.some(records =>
      records.listRecords().some(record => record.isOpen),
    );
  }

  /** Reads the manifests with the lock held for one record at a time, so that a save never waits for all of them. */
  private async fillCache(): Promise<void> {
    for (const records of this.recordStores) {
      for (const { id } of records.listRecords()) {
        await this.context.lock.runExclusive(() =>
          this.listMediaKeys(records, id),
        );
      }
    }
  }

  /** A record stays until the server has its tombstone. */
  private async eraseDiscardedRecords(): Promise<void> {
    for (const records of this.recordStores) {
      for (const record of records.listRecords()) {
        if (isDiscarded(record) && !hasPendingChange(record)) {
          await records.eraseRecord(record.id);
        }
      }
    }
  }

  private async listRootKeys(): Promise<Set<string>> {
    const rootKeys = new Set<string>();
    for (const records of this.recordStores) {
      for (const { id } of records.listRecords()) {
        const mediaKeys = await this.listMediaKeys(records, id);
        mediaKeys.forEach(mediaKey => rootKeys.add(mediaKey));
      }
    }
    return rootKeys;
  }

  private async listMediaKeys(
    records: RecordStore,
    id: string,
  ): Promise<Set<string>> {
    const record = records.findRecord(id);
    if (record === undefined || isDiscarded(record)) {
      return new Set();
    }
    let mediaKeys = this.mediaKeysByRecord.get(record);
    if (mediaKeys === undefined) {
      const manifests = await records.readManifests(id);
      mediaKeys = new Set(
        manifests.flatMap(manifest => Object.keys(manifest.mediaKeys)),
      );
      this.mediaKeysByRecord.set(record, mediaKeys);
    }
    return mediaKeys;
  }
}
