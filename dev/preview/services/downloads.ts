import type { FileSystem } from '../../../src/services/file-system';
import type { Gallery } from '../../../src/services/gallery';
import type { ShareSheet } from '../../../src/services/share-sheet';

/** Sharing a file and saving it to the gallery both download it. */
export class Downloads implements Gallery, ShareSheet {
  constructor(private readonly fileSystem: FileSystem) {}

  async saveFile(path: string): Promise<void> {
    const link = document.createElement('a');
    link.href = await this.fileSystem.getFileUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }

  shareFile(path: string): Promise<void> {
    return this.saveFile(path);
  }
}
