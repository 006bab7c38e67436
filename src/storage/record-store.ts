import { createStore } from 'zustand/vanilla';
import type { FileSystem } from '../services/file-system';
import type { BlobStore } from './blob-store';
import { formatDeletionLabel, parseDeletionLabel } from './deletion-label';
import { KEPT_VALUE_COUNT } from './json-store';
import { type Manifest, manifestSchema } from './manifest';
import {
  INITIAL_STATE,
  type RecordState,
  recordStateSchema,
  type StoredRecord,
} from './record-state';
import { RevisionLog } from './revision-log';

const KEPT_REVISION_COUNT = 10;

interface RecordEntry {
  record: StoredRecord;
  manifests: RevisionLog<Manifest>;
  states: RevisionLog<RecordState>;
}

export class RecordNotFoundError extends Error {}

/**
 * The projects or the films on this device: one directory per record, with its
 * manifests and its state. Callers hold the storage lock for each asynchronous method.
 */
export class RecordStore {
  /** Notifies its subscribers after each change to a record. */
  readonly changes = createStore(() => ({ changeCount: 0 }));
  private readonly entries = new Map<string, RecordEntry>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
    private readonly blobs: BlobStore,
  ) {}

  async loadRecords(): Promise<void> {
    await this.fileSystem.createDirectory(this.directory);
    const entries = await this.fileSystem.listDirectory(this.directory);
    await Promise.all(
      entries
        .filter(entry => entry.isDirectory)
        .map(entry => this.loadRecord(entry.name)),
    );
  }

  listRecords(): StoredRecord[] {
    return Array.from(this.entries.values(), entry => entry.record);
  }

  /** A null `ownerId` lists guest work. */
  listOwnedRecords(ownerId: string | null): StoredRecord[] {
    return this.listRecords().filter(
      record => record.state.ownerId === ownerId,
    );
  }

  findRecord(id: string): StoredRecord | undefined {
    return this.entries.get(id)?.record;
  }

  getRecord(id: string): StoredRecord {
    return this.getEntry(id).record;
  }

  /** Newest first. */
  listRevisions(id: string): readonly number[] {
    return this.getEntry(id).manifests.listRevisions();
  }

  readManifest(id: string, revision: number): Promise<Manifest | undefined> {
    return this.getEntry(id).manifests.readRevision(revision);
  }

  /** Returns the readable revisions, newest first. */
  async readManifests(id: string): Promise<Manifest[]> {
    const manifests = await Promise.all(
      this.listRevisions(id).map(revision => this.readManifest(id, revision)),
    );
    return manifests.filter(manifest => manifest !== undefined);
  }

  /** The manifest is written last, so an interrupted call creates no record. */
  async createRecord(
    id: string,
    manifest: Manifest,
    initialState: Partial<RecordState>,
  ): Promise<void> {
    await this.fileSystem.createDirectory(this.getDirectory(id));
    const entry = await this.readEntry(id);
    const state = { ...INITIAL_STATE, ...initialState };
    await entry.states.appendRevision(state);
    const revision = await entry.manifests.appendRevision(manifest);
    this.blobs.markCommitted(Object.keys(manifest.mediaKeys));
    this.entries.set(id, entry);
    this.updateRecord(id, { revision, manifest, state });
  }

  /** Resolves to the number of the new revision. */
  async appendManifest(id: string, manifest: Manifest): Promise<number> {
    const { manifests, record } = this.getEntry(id);
    const { openedRevisions, syncedRevision } = record.state;
    const revision = await manifests.appendRevision(manifest);
    this.blobs.markCommitted(Object.keys(manifest.mediaKeys));
    this.updateRecord(id, { revision, manifest, syncFailure: null });
    await manifests.pruneRevisions(KEPT_REVISION_COUNT, [
      ...openedRevisions,
      syncedRevision,
    ]);
    return revision;
  }

  async updateState(id: string, changes: Partial<RecordState>): Promise<void> {
    const { states, record } = this.getEntry(id);
    const state = { ...record.state, ...changes };
    await states.appendRevision(state);
    this.updateRecord(id, { state });
    await states.pruneRevisions(KEPT_VALUE_COUNT);
  }

  /** Works on a full disk, because it renames the newest state file instead of writing one. */
  async markDeleted(id: string, restorableUntil: string | null): Promise<void> {
    const { states, record } = this.getEntry(id);
    if (states.listRevisions().length === 0) {
      await states.appendRevision(record.state);
    }
    await states.setNewestLabel(formatDeletionLabel(restorableUntil));
    this.updateRecord(id, {
      state: { ...record.state, deleted: true, restorableUntil },
    });
  }

  setTransientFields(
    id: string,
    changes: Partial<Pick<StoredRecord, 'isOpen' | 'syncFailure'>>,
  ): void {
    this.updateRecord(id, changes);
  }

  /** Removes the record from this device only. The manifests go first, so an interrupted call revives nothing. */
  async eraseRecord(id: string): Promise<void> {
    await this.getEntry(id).manifests.pruneRevisions(0);
    this.entries.delete(id);
    this.notifySubscribers();
    await this.fileSystem.deletePath(this.getDirectory(id));
  }

  private getDirectory(id: string): string {
    return `${this.directory}/${id}`;
  }

  private getEntry(id: string): RecordEntry {
    const entry = this.entries.get(id);
    if (entry === undefined) {
      throw new RecordNotFoundError(
        `record ${id} does not exist in ${this.directory}`,
      );
    }
    return entry;
  }

  private async loadRecord(id: string): Promise<void> {
    const entry = await this.readEntry(id);
    if (entry.manifests.listRevisions().length > 0) {
      this.entries.set(id, entry);
    } else {
      await this.fileSystem.deletePath(this.getDirectory(id));
    }
  }

  private async readEntry(id: string): Promise<RecordEntry> {
    const directory = this.getDirectory(id);
    const location = {
      directory,
      entries: await this.fileSystem.listDirectory(directory),
    };
    const manifests = new RevisionLog(this.fileSystem, {
      ...location,
      filePrefix: '',
      schema: manifestSchema,
    });
    const states = new RevisionLog(this.fileSystem, {
      ...location,
      filePrefix: 'state-',
      schema: recordStateSchema,
    });
    const [manifest, state] = await Promise.all([
      manifests.readNewestRevision(),
      states.readNewestRevision(),
    ]);
    const record = {
      id,
      revision: manifest?.revision ?? 0,
      manifest: manifest?.value ?? null,
      state: {
        ...(state?.value ?? INITIAL_STATE),
        ...parseDeletionLabel(states.getNewestLabel()),
      },
      isOpen: false,
      syncFailure: null,
    };
    return { record, manifests, states };
  }

  private updateRecord(id: string, changes: Partial<StoredRecord>): void {
    const entry = this.getEntry(id);
    entry.record = { ...entry.record, ...changes };
    this.notifySubscribers();
  }

  private notifySubscribers(): void {
    this.changes.setState(({ changeCount }) => ({
      changeCount: changeCount + 1,
    }));
  }
}
