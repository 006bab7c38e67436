import { createHash } from 'node:crypto';
import { VirtualFileSystem } from '../../dev/stand-ins/virtual-file-system';

export class SimulatedCrashError extends Error {}

interface MemoryContent {
  size: number;
  chunks: Uint8Array[];
}

/** Settles every call in microtasks, so it works under fake timers. */
export class MemoryFileSystem extends VirtualFileSystem<MemoryContent> {
  /** The number of `FileSystem` calls so far. */
  callCount = 0;
  private crashCallNumber = Infinity;

  /**
   * Fails call `callNumber`, counted from now (1 is the next call), and every later call until
   * `resetCrash`. If that call is a write, it stores the first half of its bytes.
   */
  crashAtCall(callNumber: number): void {
    this.crashCallNumber = this.callCount + callNumber;
  }

  resetCrash(): void {
    this.crashCallNumber = Infinity;
  }

  /** Moves the directory with its contents, as iOS does when the app is updated. */
  moveDocumentsDirectory(newPath: string): void {
    for (const path of this.listTree(this.documentsDirectory)) {
      const movedPath = newPath + path.slice(this.documentsDirectory.length);
      this.applyChanges([
        [movedPath, this.entries.get(path) ?? null],
        [path, null],
      ]);
    }
    this.documentsDirectory = newPath;
  }

  async hashFile(path: string): Promise<string> {
    return createHash('sha256')
      .update(await this.readBytes(path))
      .digest('hex');
  }

  async getFileUri(path: string): Promise<string> {
    return `file://${path}`;
  }

  protected beginCall(): void {
    this.callCount += 1;
    if (this.callCount >= this.crashCallNumber) {
      throw new SimulatedCrashError(
        `simulated crash at call ${this.crashCallNumber}`,
      );
    }
  }

  protected async writeContent(
    path: string,
    bytes: Uint8Array,
    prefix?: MemoryContent,
  ): Promise<void> {
    if (this.callCount + 1 === this.crashCallNumber) {
      const writtenBytes = bytes.subarray(0, Math.floor(bytes.length / 2));
      this.applyChanges([[path, this.createContent(writtenBytes, prefix)]]);
    }
    this.beginCall();
    await super.writeContent(path, bytes, prefix);
  }

  protected createContent(
    bytes: Uint8Array,
    prefix: MemoryContent = { size: 0, chunks: [] },
  ): MemoryContent {
    return {
      size: prefix.size + bytes.length,
      chunks: [...prefix.chunks, new Uint8Array(bytes)],
    };
  }

  protected async readContent(
    content: MemoryContent,
    start: number,
    end: number,
  ): Promise<Uint8Array> {
    if (content.chunks.length > 1) {
      content.chunks = [Buffer.concat(content.chunks)];
    }
    return new Uint8Array(content.chunks[0].subarray(start, end));
  }
}
