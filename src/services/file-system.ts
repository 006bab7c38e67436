export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteLength: number;
}

/** Thrown by a write that fails because the device has no free space. */
export class StorageFullError extends Error {}

/** Paths are absolute and have no URL scheme. A file's parent directory must exist. */
export interface FileSystem {
  /** Durable storage. Its path can change between launches, so it is never stored. */
  readonly documentsDirectory: string;
  /** The operating system may empty it while the app is not running. */
  readonly cacheDirectory: string;

  pathExists(path: string): Promise<boolean>;
  /** Also creates missing parents. Succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Rejects if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Deletes a file or a directory tree. Succeeds if `path` does not exist. */
  deletePath(path: string): Promise<void>;

  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteLength` bytes at the end of the file. */
  readRange(
    path: string,
    offset: number,
    byteLength: number,
  ): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;

  /** Atomic. `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;

  /** Returns the file's SHA-256 digest in lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
  getFileSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that an `Image` can load. */
  getFileUri(path: string): Promise<string>;
}
