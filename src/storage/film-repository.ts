import { createStore } from 'zustand/vanilla';
import { getById } from '../project/list-operations';
import type { Film } from '../project/schema/film';
import type { MediaReference } from '../project/schema/media';
import { buildFilmManifest, parseFilm } from './film-manifest';
import { compareNewestFirst } from './project-summary';
import {
  getSyncState,
  type StoredRecord,
  type SyncFailure,
  type SyncState,
} from './record-state';
import type { RecordStore } from './record-store';
import type { RepositoryContext } from './repository-context';

export interface StoredFilm extends Film {
  /** False while `file` exists only on the server. */
  isDownloaded: boolean;
  ownerId: string | null;
  syncState: SyncState;
  syncFailure: SyncFailure | null;
}

export class FilmRepository {
  /** Newest first. */
  readonly store = createStore<{ films: StoredFilm[] }>(() => ({ films: [] }));
  private downloadedKeys = new Set<string>();

  constructor(
    readonly records: RecordStore,
    private readonly context: RepositoryContext,
  ) {
    records.changes.subscribe(() => this.publishFilms());
  }

  /** Finds out which films have their file on this device. */
  async scanDownloads(): Promise<void> {
    const files = this.listFilms().map(film => film.file);
    const missingFiles = new Set(
      await this.context.blobs.listMissingBlobs(files),
    );
    this.downloadedKeys = new Set(
      files.filter(file => !missingFiles.has(file)).map(file => file.mediaKey),
    );
    this.publishFilms();
  }

  getFilm(id: string): StoredFilm {
    return getById(this.store.getState().films, id);
  }

  /** The film's file and thumbnail must be in the blob store. */
  addFilm(film: Film): Promise<void> {
    return this.context.lock.runExclusive(async () => {
      this.downloadedKeys.add(film.file.mediaKey);
      await this.records.createRecord(film.id, buildFilmManifest(film), {
        ownerId: this.context.getOwnerId(),
      });
    });
  }

  deleteFilm(id: string): Promise<void> {
    return this.context.lock.runExclusive(async () => {
      const { file } = this.getFilm(id);
      await this.records.markDeleted(id, null);
      await this.deleteFileUnlessNeeded(file, film => film.id !== id);
    });
  }

  /** Stores the film's file, which `writeFile` downloads. */
  async importFile(
    id: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<void> {
    const { file } = this.getFilm(id);
    await this.context.blobs.importBlob(file, writeFile);
    this.context.blobs.markCommitted([file.mediaKey]);
    await this.context.lock.runExclusive(() => this.scanDownloads());
  }

  /** Frees the space of a synced film. A file that the server does not have is kept. */
  removeDownload(id: string): Promise<void> {
    return this.context.lock.runExclusive(() =>
      this.deleteFileUnlessNeeded(
        this.getFilm(id).file,
        film => film.syncState !== 'synced',
      ),
    );
  }

  /** Identical exports share one file. */
  private async deleteFileUnlessNeeded(
    file: MediaReference,
    needsFile: (film: StoredFilm) => boolean,
  ): Promise<void> {
    if (
      !this.listFilms().some(
        film => film.file.mediaKey === file.mediaKey && needsFile(film),
      )
    ) {
      await this.context.blobs.deleteBlob(file);
      this.downloadedKeys.delete(file.mediaKey);
      this.publishFilms();
    }
  }

  private describeFilm(record: StoredRecord): StoredFilm | null {
    const film = parseFilm(record);
    return (
      film && {
        ...film,
        isDownloaded: this.downloadedKeys.has(film.file.mediaKey),
        ownerId: record.state.ownerId,
        syncState: getSyncState(record),
        syncFailure: record.syncFailure,
      }
    );
  }

  private listFilms(): StoredFilm[] {
    return this.records
      .listRecords()
      .filter(record => !record.state.deleted)
      .flatMap(record => this.describeFilm(record) ?? [])
      .sort((first, second) =>
        compareNewestFirst(first.createdAt, second.createdAt),
      );
  }

  private publishFilms(): void {
    this.store.setState({ films: this.listFilms() });
  }
}
