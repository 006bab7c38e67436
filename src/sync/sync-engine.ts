import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { TransferOptions } from '../api/media-api';
import type { Auth } from '../auth/auth';
import type { Session } from '../auth/session';
import type { Connectivity } from '../services/connectivity';
import type { SyncFailure } from '../storage/record-state';
import type { Storage } from '../storage/storage';
import { listCollections, type SyncContext } from './collection';
import type { CursorStore } from './cursor-store';
import { SyncScheduler } from './sync-scheduler';
import { watchServer } from './watch-server';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** A failure of the latest passes. */
  failure: SyncFailure | null;
  /** Whether the latest passes applied every change on the server. */
  isPullComplete: boolean;
  /** The last time in this session that both collections synced without a failure. */
  syncedAt: string | null;
}

/** Syncs projects and films while the user is signed in and online. */
export class SyncEngine {
  readonly store = createStore<SyncStatus>(() => ({
    isOnline: false,
    isSyncing: false,
    failure: null,
    isPullComplete: false,
    syncedAt: null,
  }));
  // Each collection has its own scheduler, so a long film upload does not delay projects.
  private schedulers: SyncScheduler[] = [];
  private readonly passLocks = { projects: new Mutex(), films: new Mutex() };
  private stopWatching?: () => void;
  private isForeground = true;

  constructor(
    private readonly auth: Auth,
    private readonly storage: Storage,
    private readonly cursors: CursorStore,
  ) {}

  /** Returns the function that stops syncing. */
  startSyncing(connectivity: Connectivity): () => void {
    const unsubscribeAuth = this.auth.store.subscribe(
      ({ session }, previous) => {
        if (session !== previous.session) {
          this.store.setState({ syncedAt: null });
          this.restartSchedulers();
        }
      },
    );
    const unsubscribeConnectivity = connectivity.addListener(isOnline => {
      if (isOnline !== this.store.getState().isOnline) {
        this.store.setState({ isOnline });
        this.restartSchedulers();
      }
    });
    return () => {
      unsubscribeAuth();
      unsubscribeConnectivity();
      this.store.setState({ isOnline: false });
      this.restartSchedulers();
    };
  }

  /** Syncs on both transitions. The WebSocket is connected only in the foreground. */
  setForeground(isForeground: boolean): Promise<void> {
    this.isForeground = isForeground;
    this.restartWatcher();
    return isForeground ? this.syncNow() : this.runPasses();
  }

  /** Also retries permanent failures. The outcome is in `store`. */
  syncNow(): Promise<void> {
    this.schedulers.forEach(scheduler => scheduler.clearFailures());
    return this.runPasses();
  }

  /** Rejects with `SignedOutError` for a guest, and with `NetworkError` when offline or aborted. */
  async downloadFilm(filmId: string, options?: TransferOptions): Promise<void> {
    const { films } = this.storage;
    const { media } = this.auth.getSession();
    const { mediaKey } = films.getFilm(filmId).file;
    await films.importFile(filmId, path =>
      media.downloadMedia(mediaKey, path, options),
    );
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(
      Object.values(this.passLocks).map(lock => lock.waitForUnlock()),
    );
  }

  listContexts(session: Session): SyncContext[] {
    const { storage, cursors } = this;
    return listCollections(storage).map(collection => ({
      collection,
      cursors,
      session,
      storage,
    }));
  }

  private getOnlineSession(): Session | null {
    return this.store.getState().isOnline
      ? this.auth.store.getState().session
      : null;
  }

  private async runPasses(): Promise<void> {
    await Promise.all(this.schedulers.map(scheduler => scheduler.runPass()));
  }

  private restartSchedulers(): void {
    for (const scheduler of this.schedulers) {
      scheduler.stopScheduling();
      scheduler.clearFailures();
    }
    const session = this.getOnlineSession();
    this.schedulers = (session ? this.listContexts(session) : []).map(
      context =>
        new SyncScheduler(
          context,
          this.passLocks[context.collection.name],
          () => this.publishStatus(),
        ),
    );
    this.publishStatus();
    this.restartWatcher();
    this.runPasses();
  }

  private restartWatcher(): void {
    this.stopWatching?.();
    const session = this.getOnlineSession();
    this.stopWatching =
      session && this.isForeground
        ? watchServer(session, () => this.runPasses())
        : undefined;
  }

  private publishStatus(): void {
    const results = this.schedulers.map(scheduler => scheduler.lastResult);
    const isSyncing = this.schedulers.some(scheduler => scheduler.isSyncing);
    const failure =
      results.flatMap(result => result?.failures ?? [])[0] ?? null;
    const isPullComplete =
      results.length > 0 && results.every(result => result?.isPullComplete);
    const hasSucceeded = isPullComplete && !isSyncing && failure === null;
    this.store.setState(({ syncedAt }) => ({
      isSyncing,
      failure,
      isPullComplete,
      syncedAt: hasSucceeded ? new Date().toISOString() : syncedAt,
    }));
  }
}
