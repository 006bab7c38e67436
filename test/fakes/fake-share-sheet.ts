import type { FileSystem } from '../../src/services/file-system';
import type { ShareSheet } from '../../src/services/share-sheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: {
    path: string;
    mimeType: string;
    bytes: Uint8Array;
  }[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFile(path: string, mimeType: string): Promise<void> {
    if (!path.startsWith(`${this.fileSystem.cacheDirectory}/`)) {
      throw new Error(`path ${path} is outside the cache directory`);
    }
    this.sharedFiles.push({
      path,
      mimeType,
      bytes: await this.fileSystem.readBytes(path),
    });
  }
}
