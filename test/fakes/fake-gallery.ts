import type { FileSystem } from '../../src/services/file-system';
import type { Gallery } from '../../src/services/gallery';

export class FakeGallery implements Gallery {
  readonly savedFiles: {
    path: string;
    albumName?: string;
    bytes: Uint8Array;
  }[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async saveFile(path: string, albumName?: string): Promise<void> {
    this.savedFiles.push({
      path,
      albumName,
      bytes: await this.fileSystem.readBytes(path),
    });
  }
}
