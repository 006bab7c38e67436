import { Zip, ZipPassThrough } from 'fflate';
import type { FileSystem } from '../../services/file-system';

/** Streams files into an archive without compressing them. */
export class ZipWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.chunks.push(chunk);
  });

  constructor(
    private readonly fileSystem: Pick<FileSystem, 'appendBytes'>,
    private readonly path: string,
  ) {}

  appendFile(name: string, bytes: Uint8Array): Promise<void> {
    const file = new ZipPassThrough(name);
    this.zip.add(file);
    file.push(bytes, true);
    return this.flushChunks();
  }

  finishArchive(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.chunks.splice(0)) {
      await this.fileSystem.appendBytes(this.path, chunk);
    }
  }
}
