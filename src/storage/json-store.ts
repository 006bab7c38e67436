import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { FileSystem } from '../services/file-system';
import { RevisionLog } from './revision-log';

/** The older one is the fallback if a power loss truncates the newer one. */
export const KEPT_VALUE_COUNT = 2;

/** One crash-safe JSON value. */
export interface JsonStore<Value> {
  getValue(): Value;
  /** `getValue` returns the new value once it is on disk. */
  saveValue(value: Value): Promise<void>;
}

export interface JsonStoreOptions<Value> {
  /** Names the store's directory. Open each name once. */
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export async function openJsonStore<Value>(
  fileSystem: FileSystem,
  { name, schema, defaultValue }: JsonStoreOptions<Value>,
): Promise<JsonStore<Value>> {
  const directory = `${fileSystem.documentsDirectory}/stores/${name}`;
  await fileSystem.createDirectory(directory);
  const entries = await fileSystem.listDirectory(directory);
  const log = new RevisionLog(fileSystem, {
    directory,
    entries,
    filePrefix: '',
    schema,
  });
  const writeLock = new Mutex();
  const newest = await log.readNewestRevision();
  let currentValue = newest ? newest.value : defaultValue;
  return {
    getValue: () => currentValue,
    saveValue: value =>
      writeLock.runExclusive(async () => {
        await log.appendRevision(value);
        currentValue = value;
        await log.pruneRevisions(KEPT_VALUE_COUNT);
      }),
  };
}
