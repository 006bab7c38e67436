import { Mutex } from 'async-mutex';
import type { MediaReference, MediaType } from '../project/schema/media';
import type { FileSystem } from '../services/file-system';
import { runWithTemporaryPath } from './temporary-files';

/** A `MediaReference` whose type may come from a newer version of the app. */
export interface BlobReference {
  mediaKey: string;
  type: string;
  byteLength: number;
}

export class DigestMismatchError extends Error {}

/** Immutable files, named by the SHA-256 digest of their content. */
export class BlobStore {
  /** Stored since launch and not yet in a manifest. Garbage collection skips them. */
  private readonly uncommittedKeys = new Set<string>();
  private readonly directoryLock = new Mutex();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {}

  getPath({ mediaKey, type }: BlobReference): string {
    return `${this.directory}/${mediaKey}.${type}`;
  }

  /** Resolves to false for a missing or truncated blob. */
  async hasBlob(reference: BlobReference): Promise<boolean> {
    const path = this.getPath(reference);
    return (
      (await this.fileSystem.pathExists(path)) &&
      (await this.fileSystem.getFileSize(path)) === reference.byteLength
    );
  }

  /** Like `hasBlob`, but also compares the digest. */
  async verifyBlob(reference: BlobReference): Promise<boolean> {
    return (
      (await this.hasBlob(reference)) &&
      (await this.fileSystem.hashFile(this.getPath(reference))) ===
        reference.mediaKey
    );
  }

  async listMissingBlobs(
    references: readonly BlobReference[],
  ): Promise<BlobReference[]> {
    const isPresent = await Promise.all(
      references.map(reference => this.hasBlob(reference)),
    );
    return references.filter((_, index) => !isPresent[index]);
  }

  readBytes(reference: BlobReference): Promise<Uint8Array> {
    return this.fileSystem.readBytes(this.getPath(reference));
  }

  readText(reference: BlobReference): Promise<string> {
    return this.fileSystem.readText(this.getPath(reference));
  }

  putBytes(bytes: Uint8Array, type: MediaType): Promise<MediaReference> {
    return runWithTemporaryPath(this.fileSystem, async path => {
      await this.fileSystem.writeBytes(path, bytes);
      return this.putFile(path, type);
    });
  }

  putText(text: string, type: MediaType): Promise<MediaReference> {
    return runWithTemporaryPath(this.fileSystem, async path => {
      await this.fileSystem.writeText(path, text);
      return this.putFile(path, type);
    });
  }

  /** Moves the file at `path` into the store. A damaged blob with the same key is replaced. */
  async putFile(path: string, type: MediaType): Promise<MediaReference> {
    const [mediaKey, byteLength] = await Promise.all([
      this.fileSystem.hashFile(path),
      this.fileSystem.getFileSize(path),
    ]);
    const reference = { mediaKey, type, byteLength };
    await this.moveIntoStore(path, reference);
    return reference;
  }

  /** Stores the file that `writeFile` creates, or throws `DigestMismatchError` if it is not `reference`. */
  importBlob(
    reference: BlobReference,
    writeFile: (path: string) => Promise<void>,
  ): Promise<void> {
    return runWithTemporaryPath(this.fileSystem, async path => {
      await writeFile(path);
      const digest = await this.fileSystem.hashFile(path);
      if (digest !== reference.mediaKey) {
        throw new DigestMismatchError(
          `digest ${digest} differs from mediaKey ${reference.mediaKey}`,
        );
      }
      await this.moveIntoStore(path, reference);
    });
  }

  /** Records that a manifest on disk now refers to these blobs. */
  markCommitted(mediaKeys: readonly string[]): void {
    mediaKeys.forEach(mediaKey => this.uncommittedKeys.delete(mediaKey));
  }

  /** Does nothing for an uncommitted blob. */
  deleteBlob(reference: BlobReference): Promise<void> {
    return this.directoryLock.runExclusive(async () => {
      if (!this.uncommittedKeys.has(reference.mediaKey)) {
        await this.fileSystem.deletePath(this.getPath(reference));
      }
    });
  }

  async listBlobs(): Promise<BlobReference[]> {
    const entries = await this.fileSystem.listDirectory(this.directory);
    return entries.map(({ name, byteLength }) => {
      const [mediaKey, type] = name.split('.');
      return { mediaKey, type, byteLength };
    });
  }

  private moveIntoStore(
    sourcePath: string,
    reference: BlobReference,
  ): Promise<void> {
    return this.directoryLock.runExclusive(async () => {
      this.uncommittedKeys.add(reference.mediaKey);
      if (await this.verifyBlob(reference)) {
        await this.fileSystem.deletePath(sourcePath);
      } else {
        await this.fileSystem.deletePath(this.getPath(reference));
        await this.fileSystem.moveFile(sourcePath, this.getPath(reference));
      }
    });
  }
}
