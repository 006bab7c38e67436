import { Mutex } from 'async-mutex';
import { StorageFullError } from '../services/file-system';

const SAVE_DELAY_MS = 500;

export type SaveStatus = 'saved' | 'pending' | 'storageFull' | 'failed';

/** Saves the newest value shortly after an edit, one save at a time. */
export class Autosaver<Value> {
  private readonly saveLock = new Mutex();
  private unsavedValue: Value | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly saveValue: (value: Value) => Promise<unknown>,
    private readonly onStatusChange: (status: SaveStatus) => void,
  ) {}

  /** Later edits do not postpone the save. */
  scheduleSave(value: Value): void {
    this.unsavedValue = value;
    this.onStatusChange('pending');
    this.timer ??= setTimeout(() => this.flushChanges(), SAVE_DELAY_MS);
  }

  /** Resolves to whether every edit is on disk. After a failure the edits stay in memory for a retry. */
  flushChanges(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.saveLock.runExclusive(async () => {
      try {
        await this.saveUntilCurrent();
        this.onStatusChange('saved');
        return true;
      } catch (error) {
        this.onStatusChange(
          error instanceof StorageFullError ? 'storageFull' : 'failed',
        );
        return false;
      }
    });
  }

  private async saveUntilCurrent(): Promise<void> {
    while (this.unsavedValue !== null) {
      const value = this.unsavedValue;
      this.onStatusChange('pending');
      await this.saveValue(value);
      if (this.unsavedValue === value) {
        this.unsavedValue = null;
      }
    }
  }
}
