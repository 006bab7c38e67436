import type { FrameOptions } from 'omggif';

declare module 'omggif' {
  interface GifWriter {
    /** The library reads `indices` only by index, so a typed array works too. */
    addFrame(
      x: number,
      y: number,
      width: number,
      height: number,
      indices: Uint8Array,
      options: FrameOptions,
    ): number;
  }
}
