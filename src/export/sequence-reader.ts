import { Skia, type SkImage } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import type { Size } from '../geometry/rect';
import type { Services } from '../services/services';
import { listZipEntries, type ZipEntry } from './zip/list-zip-entries';

interface DecodedFrame {
  frameIndex: number;
  image: SkImage;
}

/** Decodes an exported PNG sequence for playback. It holds one frame, and skips those that it is too slow for. */
export class SequenceReader {
  readonly store = createStore<DecodedFrame | null>(() => null);
  private entries: ZipEntry[] | null = null;
  private requestedIndex = 0;
  private isDecoding = false;
  private isDisposed = false;

  constructor(
    private readonly services: Pick<Services, 'fileSystem' | 'imageCodec'>,
    private readonly path: string,
    private readonly size: Size,
  ) {}

  /** While an earlier request is decoding, this only replaces its target. */
  async requestFrame(frameIndex: number): Promise<void> {
    this.requestedIndex = frameIndex;
    if (this.isDecoding) {
      return;
    }
    this.isDecoding = true;
    try {
      while (
        !this.isDisposed &&
        this.store.getState()?.frameIndex !== this.requestedIndex
      ) {
        this.replaceFrame(await this.decodeFrame(this.requestedIndex));
      }
    } finally {
      this.isDecoding = false;
      if (this.isDisposed) {
        this.replaceFrame(null);
      }
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.replaceFrame(null);
  }

  private replaceFrame(frame: DecodedFrame | null): void {
    this.store.getState()?.image.dispose();
    this.store.setState(frame, true);
  }

  private async decodeFrame(frameIndex: number): Promise<DecodedFrame> {
    const { fileSystem, imageCodec } = this.services;
    this.entries ??= await listZipEntries(fileSystem, this.path);
    const { offset, byteLength } = this.entries[frameIndex];
    const data = Skia.Data.fromBytes(
      await fileSystem.readRange(this.path, offset, byteLength),
    );
    const image = await imageCodec
      .decodeImage(data, this.size)
      .finally(() => data.dispose());
    return { frameIndex, image };
  }
}
