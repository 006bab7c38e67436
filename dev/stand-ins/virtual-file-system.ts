import {
  type DirectoryEntry,
  type FileSystem,
  StorageFullError,
} from '../../src/services/file-system';

export const DIRECTORY = 'directory';

/** A path with its new value, or with null if it is deleted. */
export type EntryChange<Content> = [
  path: string,
  entry: Content | typeof DIRECTORY | null,
];

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** A directory tree with a phone's constraints. Subclasses decide how file contents are held. */
export abstract class VirtualFileSystem<
  Content extends { size: number },
> implements FileSystem {
  documentsDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  /** A write past this total stores the bytes that fit, then throws `StorageFullError`. */
  capacityBytes = 32 * 2 ** 30;
  protected readonly entries = new Map<string, Content | typeof DIRECTORY>([
    [this.documentsDirectory, DIRECTORY],
    [this.cacheDirectory, DIRECTORY],
  ]);
  /** Lets a directory be listed in time that depends only on its own entries, as on a phone. */
  private readonly childPaths = new Map([['', new Set(this.entries.keys())]]);
  private usedBytes = 0;

  abstract getFileUri(path: string): Promise<string>;
  abstract hashFile(path: string): Promise<string>;
  /** Returns `prefix` followed by a copy of `bytes`. */
  protected abstract createContent(
    bytes: Uint8Array,
    prefix?: Content,
  ): Content;
  protected abstract readContent(
    content: Content,
    start: number,
    end: number,
  ): Promise<Uint8Array>;

  setFreeBytes(byteCount: number): void {
    this.capacityBytes = this.usedBytes + byteCount;
  }

  /** Returns the sorted paths of all files below `directory`. */
  listFilePaths(directory = ''): string[] {
    return this.listTree(directory)
      .filter(path => this.entries.get(path) !== DIRECTORY)
      .sort();
  }

  async pathExists(path: string): Promise<boolean> {
    this.beginCall();
    return this.entries.has(path);
  }

  async createDirectory(path: string): Promise<void> {
    this.beginCall();
    const changes: EntryChange<Content>[] = [];
    for (
      let ancestor = path;
      ancestor !== '';
      ancestor = getParentPath(ancestor)
    ) {
      if (this.entries.has(ancestor)) {
        this.assertDirectory(ancestor);
      } else {
        changes.push([ancestor, DIRECTORY]);
      }
    }
    await this.commitChanges(changes);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    this.beginCall();
    this.assertDirectory(path);
    return this.listChildPaths(path).map(childPath => ({
      name: childPath.slice(path.length + 1),
      isDirectory: this.entries.get(childPath) === DIRECTORY,
      byteLength: this.getEntrySize(childPath),
    }));
  }

  async deletePath(path: string): Promise<void> {
    this.beginCall();
    await this.commitChanges(
      this.listTree(path).map(entryPath => [entryPath, null]),
    );
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(path));
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBytes(path, new TextEncoder().encode(text));
  }

  readBytes(path: string): Promise<Uint8Array> {
    return this.readRange(path, 0, Infinity);
  }

  async readRange(
    path: string,
    offset: number,
    byteLength: number,
  ): Promise<Uint8Array> {
    this.beginCall();
    const content = this.getContent(path);
    return this.readContent(
      content,
      offset,
      Math.min(content.size, offset + byteLength),
    );
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.writeContent(path, bytes);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.writeContent(path, bytes, this.findContent(path));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.beginCall();
    this.assertCreatable(destinationPath);
    await this.commitChanges([
      [destinationPath, this.getContent(sourcePath)],
      [sourcePath, null],
    ]);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.assertCreatable(destinationPath);
    const content = this.getContent(sourcePath);
    await this.writeContent(
      destinationPath,
      await this.readContent(content, 0, content.size),
    );
  }

  async getFileSize(path: string): Promise<number> {
    this.beginCall();
    return this.getContent(path).size;
  }

  async getFreeBytes(): Promise<number> {
    this.beginCall();
    return Math.max(0, this.capacityBytes - this.usedBytes);
  }

  /** Runs at the start of each call other than a write, so that a subclass can inject a failure. */
  protected beginCall(): void {}

  protected async writeContent(
    path: string,
    bytes: Uint8Array,
    prefix?: Content,
  ): Promise<void> {
    this.assertDirectory(getParentPath(path));
    const replacedBytes = prefix ? 0 : (this.findContent(path)?.size ?? 0);
    const freeBytes = Math.max(
      0,
      this.capacityBytes - this.usedBytes + replacedBytes,
    );
    await this.commitChanges([
      [path, this.createContent(bytes.subarray(0, freeBytes), prefix)],
    ]);
    if (bytes.length > freeBytes) {
      throw new StorageFullError(
        `ENOSPC: writing ${bytes.length} bytes to ${path} with ${freeBytes} free`,
      );
    }
  }

  protected async commitChanges(
    changes: EntryChange<Content>[],
  ): Promise<void> {
    this.applyChanges(changes);
  }

  protected applyChanges(changes: EntryChange<Content>[]): void {
    for (const [path, entry] of changes) {
      const parentPath = getParentPath(path);
      const siblingPaths = this.childPaths.get(parentPath) ?? new Set();
      this.childPaths.set(parentPath, siblingPaths);
      this.usedBytes -= this.getEntrySize(path);
      if (entry === null) {
        this.entries.delete(path);
        siblingPaths.delete(path);
      } else {
        this.entries.set(path, entry);
        siblingPaths.add(path);
      }
      this.usedBytes += this.getEntrySize(path);
    }
  }

  protected getContent(path: string): Content {
    const content = this.findContent(path);
    if (!content) {
      throw new Error(`ENOENT: file ${path} does not exist`);
    }
    return content;
  }

  /** Returns `rootPath`, if it exists, and its descendants. */
  protected listTree(rootPath: string): string[] {
    const descendants = this.listChildPaths(rootPath).flatMap(path =>
      this.listTree(path),
    );
    return this.entries.has(rootPath)
      ? [rootPath, ...descendants]
      : descendants;
  }

  private listChildPaths(path: string): string[] {
    return [...(this.childPaths.get(path) ?? [])];
  }

  private findContent(path: string): Content | undefined {
    const entry = this.entries.get(path);
    if (entry === DIRECTORY) {
      throw new Error(`EISDIR: ${path} is a directory`);
    }
    return entry;
  }

  private getEntrySize(path: string): number {
    const entry = this.entries.get(path);
    return entry === undefined || entry === DIRECTORY ? 0 : entry.size;
  }

  private assertDirectory(path: string): void {
    if (this.entries.get(path) !== DIRECTORY) {
      throw new Error(`ENOENT: directory ${path} does not exist`);
    }
  }

  private assertCreatable(path: string): void {
    this.assertDirectory(getParentPath(path));
    if (this.entries.has(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
  }
}
