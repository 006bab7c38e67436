import type { z } from 'zod';
import type { DirectoryEntry, FileSystem } from '../services/file-system';
import { parseJson } from './parse-json';
import { runWithTemporaryPath } from './temporary-files';

export interface Revision<Value> {
  revision: number;
  value: Value;
}

export interface RevisionLogOptions<Value> {
  directory: string;
  /** The current contents of `directory`. */
  entries: readonly DirectoryEntry[];
  filePrefix: string;
  schema: z.ZodType<Value>;
}

/**
 * The JSON files `<filePrefix><revision>[.<label>].json` of a directory. A file is written under
 * a temporary name and then renamed, and is never overwritten. Callers serialize their writes.
 */
export class RevisionLog<Value> {
  private revisions: number[] = [];
  private readonly labels = new Map<number, string | undefined>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly options: RevisionLogOptions<Value>,
  ) {
    const namePattern = new RegExp(
      `^${options.filePrefix}(\\d+)(?:\\.(.+))?\\.json$`,
    );
    for (const { name } of options.entries) {
      const [, revision, label] = namePattern.exec(name) ?? [];
      if (revision !== undefined) {
        this.revisions.push(Number(revision));
        this.labels.set(Number(revision), label);
      }
    }
    this.revisions.sort((first, second) => second - first);
  }

  /** Newest first, damaged revisions included. */
  listRevisions(): readonly number[] {
    return this.revisions;
  }

  /** Resolves to undefined for a pruned or damaged revision. An I/O error rejects. */
  async readRevision(revision: number): Promise<Value | undefined> {
    if (!this.revisions.includes(revision)) {
      return undefined;
    }
    const text = await this.fileSystem.readText(this.getPath(revision));
    return parseJson(text, this.options.schema);
  }

  /** Skips damaged revisions. */
  async readNewestRevision(): Promise<Revision<Value> | undefined> {
    for (const revision of this.revisions) {
      const value = await this.readRevision(revision);
      if (value !== undefined) {
        return { revision, value };
      }
    }
    return undefined;
  }

  async appendRevision(value: Value): Promise<number> {
    const revision = (this.revisions[0] ?? 0) + 1;
    await runWithTemporaryPath(this.fileSystem, async path => {
      await this.fileSystem.writeText(path, JSON.stringify(value));
      await this.fileSystem.moveFile(path, this.getPath(revision));
    });
    this.revisions = [revision, ...this.revisions];
    return revision;
  }

  getNewestLabel(): string | undefined {
    return this.labels.get(this.revisions[0]);
  }

  /** Renames the file of the newest revision, which must exist. */
  async setNewestLabel(label: string): Promise<void> {
    const [revision] = this.revisions;
    await this.fileSystem.moveFile(
      this.getPath(revision),
      this.getPath(revision, label),
    );
    this.labels.set(revision, label);
  }

  /** Deletes every revision but the newest `keptCount` and `pinnedRevisions`. */
  async pruneRevisions(
    keptCount: number,
    pinnedRevisions: readonly number[] = [],
  ): Promise<void> {
    for (const revision of this.revisions.slice(keptCount)) {
      if (!pinnedRevisions.includes(revision)) {
        await this.fileSystem.deletePath(this.getPath(revision));
        this.revisions = this.revisions.filter(other => other !== revision);
      }
    }
  }

  private getPath(revision: number, label = this.labels.get(revision)): string {
    const { directory, filePrefix } = this.options;
    const extension = label === undefined ? 'json' : `${label}.json`;
    return `${directory}/${filePrefix}${revision}.${extension}`;
  }
}
