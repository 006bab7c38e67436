import { openDB } from 'idb';
import {
  type EntryChange,
  VirtualFileSystem,
} from '../../stand-ins/virtual-file-system';

const STORE_NAME = 'entries';

/** Keeps the documents directory in IndexedDB. The cache directory lasts until the page unloads. */
export class BrowserFileSystem extends VirtualFileSystem<Blob> {
  /** Fails every write with an I/O error. `setFreeBytes` simulates a full disk. */
  shouldFailWrites = false;
  readonly writeLog: { path: string; byteLength: number }[] = [];
  private readonly objectUrls = new WeakMap<Blob, string>();
  private readonly database = openDB('bobbin-files', 1, {
    upgrade: database => database.createObjectStore(STORE_NAME),
  });

  async loadEntries(): Promise<void> {
    this.applyChanges(await (await this.database).getAll(STORE_NAME));
  }

  async hashFile(path: string): Promise<string> {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await this.getContent(path).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  async getFileUri(path: string): Promise<string> {
    // As on a phone, the URI of a missing file fails only when it is loaded.
    if (!this.entries.has(path)) {
      return 'data:,';
    }
    const blob = this.getContent(path);
    const url = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, url);
    return url;
  }

  /** Returns the path of a new file in the cache directory. */
  async writeTemporaryFile(blob: Blob, extension: string): Promise<string> {
    const path = `${this.cacheDirectory}/${crypto.randomUUID()}.${extension}`;
    await this.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    return path;
  }

  protected createContent(bytes: Uint8Array<ArrayBuffer>, prefix?: Blob): Blob {
    return new Blob(prefix ? [prefix, bytes] : [bytes]);
  }

  protected async readContent(
    blob: Blob,
    start: number,
    end: number,
  ): Promise<Uint8Array> {
    return new Uint8Array(await blob.slice(start, end).arrayBuffer());
  }

  protected async writeContent(
    path: string,
    bytes: Uint8Array,
    prefix?: Blob,
  ): Promise<void> {
    if (this.shouldFailWrites) {
      throw new Error(`EIO: simulated failure writing ${path}`);
    }
    this.writeLog.push({ path, byteLength: bytes.length });
    await super.writeContent(path, bytes, prefix);
  }

  protected async commitChanges(changes: EntryChange<Blob>[]): Promise<void> {
    this.applyChanges(changes);
    const durableChanges = changes.filter(([path]) =>
      path.startsWith(this.documentsDirectory),
    );
    if (durableChanges.length === 0) {
      return;
    }
    const { store, done } = (await this.database).transaction(
      STORE_NAME,
      'readwrite',
    );
    await Promise.all([
      ...durableChanges.map(([path, entry]) =>
        entry === null ? store.delete(path) : store.put([path, entry], path),
      ),
      done,
    ]);
  }
}
