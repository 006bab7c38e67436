import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { FileSystem } from '../services/file-system';
import { BlobStore } from './blob-store';
import { FilmRepository } from './film-repository';
import { GarbageCollector } from './garbage-collector';
import {
  type JsonStore,
  type JsonStoreOptions,
  openJsonStore,
} from './json-store';
import { openPreferences, type Preferences } from './preferences';
import { ProjectRepository } from './project-repository';
import { RecordStore } from './record-store';
import type { RepositoryContext } from './repository-context';
import {
  createTemporaryPath,
  resetTemporaryDirectory,
} from './temporary-files';

const ownerSchema = z.object({ accountId: z.string(), email: z.string() });
export type Owner = z.infer<typeof ownerSchema>;

export interface Storage {
  blobs: BlobStore;
  projects: ProjectRepository;
  films: FilmRepository;
  preferences: StoreApi<Preferences>;
  /** The account that new work belongs to, also after its login has expired. */
  owner: JsonStore<Owner | null>;
  /** Held for each change to a record. It is not reentrant, and the repositories take it themselves. */
  lock: Mutex;
  openJsonStore<Value>(
    options: JsonStoreOptions<Value>,
  ): Promise<JsonStore<Value>>;
  /** Returns an unused path in a directory that is emptied at each launch. */
  createTemporaryPath(extension: string): string;
  collectGarbage(): Promise<void>;
}

export async function openStorage(fileSystem: FileSystem): Promise<Storage> {
  const rootDirectory = fileSystem.documentsDirectory;
  const blobs = new BlobStore(fileSystem, `${rootDirectory}/media`);
  const projectRecords = new RecordStore(
    fileSystem,
    `${rootDirectory}/projects`,
    blobs,
  );
  const filmRecords = new RecordStore(
    fileSystem,
    `${rootDirectory}/films`,
    blobs,
  );
  const [preferences, owner] = await Promise.all([
    openPreferences(fileSystem),
    openJsonStore(fileSystem, {
      name: 'owner',
      schema: ownerSchema.nullable(),
      defaultValue: null,
    }),
    projectRecords.loadRecords(),
    filmRecords.loadRecords(),
    fileSystem.createDirectory(`${rootDirectory}/media`),
    resetTemporaryDirectory(fileSystem),
  ]);

  const lock = new Mutex();
  const context: RepositoryContext = {
    blobs,
    lock,
    getOwnerId: () => owner.getValue()?.accountId ?? null,
  };
  const films = new FilmRepository(filmRecords, context);
  await films.scanDownloads();
  const collector = new GarbageCollector(
    [projectRecords, filmRecords],
    context,
  );
  return {
    blobs,
    projects: new ProjectRepository(projectRecords, context),
    films,
    preferences,
    owner,
    lock,
    openJsonStore: options => openJsonStore(fileSystem, options),
    createTemporaryPath: extension =>
      createTemporaryPath(fileSystem, extension),
    collectGarbage: async () => {
      await collector.collectGarbage();
      await lock.runExclusive(() => films.scanDownloads());
    },
  };
}
