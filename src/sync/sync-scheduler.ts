import type { Mutex } from 'async-mutex';
import { hasPendingChange } from '../storage/record-state';
import { getRetryDelayMs } from './backoff';
import type { SyncContext } from './collection';
import { syncCollection, type SyncResult } from './sync-collection';
import { isPermanentFailure } from './sync-failure';

export const CHANGE_DELAY_MS = 1_000;
/** An open project is saved every second, and each upload of a drawing costs data and quota. */
export const EDITING_DELAY_MS = 20_000;

/** Runs the passes of one collection, one at a time: after local changes, on request and as retries. */
export class SyncScheduler {
  isSyncing = false;
  lastResult: SyncResult | null = null;
  private isStopped = false;
  private failureCount = 0;
  private openRecordCount = 0;
  private queuedPass: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerDueMs = Infinity;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly context: SyncContext,
    /** Shared with the collection's earlier schedulers, whose last pass may still be running. */
    private readonly passLock: Mutex,
    private readonly onStatusChange: () => void,
  ) {
    this.unsubscribe = context.collection.records.changes.subscribe(() =>
      this.handleLocalChange(),
    );
    this.handleLocalChange();
  }

  /** Resolves after a pass that started after this call. Calls that wait share one pass. */
  runPass(): Promise<void> {
    this.queuedPass ??= this.passLock.runExclusive(async () => {
      this.queuedPass = null;
      if (this.isStopped) {
        return;
      }
      this.cancelTimer();
      this.isSyncing = true;
      this.onStatusChange();
      this.lastResult = await syncCollection(this.context);
      this.isSyncing = false;
      this.scheduleRetry(this.lastResult);
      this.onStatusChange();
    });
    return this.queuedPass;
  }

  /** Makes the next pass try every record again. */
  clearFailures(): void {
    const { records } = this.context.collection;
    for (const { id, syncFailure } of records.listRecords()) {
      if (syncFailure !== null) {
        records.setTransientFields(id, { syncFailure: null });
      }
    }
  }

  stopScheduling(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.cancelTimer();
  }

  private handleLocalChange(): void {
    const { collection, session } = this.context;
    const records = collection.records.listOwnedRecords(session.accountId);
    const pendingRecords = records.filter(
      record => hasPendingChange(record) && record.syncFailure === null,
    );
    const openRecordCount = records.filter(record => record.isOpen).length;
    const hasClosedRecord = openRecordCount < this.openRecordCount;
    this.openRecordCount = openRecordCount;
    if (hasClosedRecord || pendingRecords.some(record => !record.isOpen)) {
      this.schedulePass(CHANGE_DELAY_MS);
    } else if (pendingRecords.length > 0) {
      this.schedulePass(EDITING_DELAY_MS);
    }
  }

  private scheduleRetry({ failures }: SyncResult): void {
    if (failures.every(isPermanentFailure)) {
      this.failureCount = 0;
    } else {
      this.failureCount += 1;
      this.schedulePass(getRetryDelayMs(this.failureCount));
    }
  }

  /** Does nothing if a pass is already due sooner. */
  private schedulePass(delayMs: number): void {
    const dueMs = Date.now() + delayMs;
    if (!this.isStopped && dueMs < this.timerDueMs) {
      this.cancelTimer();
      this.timerDueMs = dueMs;
      this.timer = setTimeout(() => this.runPass(), delayMs);
    }
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timerDueMs = Infinity;
  }
}
