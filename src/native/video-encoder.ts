import { createMp4Encoder } from 'bobbin-media-codec';
import type { VideoEncoder } from '../services/video-encoder';

/** Copies only if `bytes` is a view of a larger buffer. */
function getExactBuffer(bytes: Uint8Array): ArrayBuffer {
  return bytes.byteLength === bytes.buffer.byteLength
    ? (bytes.buffer as ArrayBuffer)
    : bytes.slice().buffer;
}

export const videoEncoder: VideoEncoder = {
  isSizeSupported: async ({ width, height }) =>
    createMp4Encoder().isSizeSupported(width, height),

  async startEncoding(options) {
    const encoder = createMp4Encoder();
    try {
      await encoder.startEncoding(options);
    } catch (error) {
      await encoder.cancelEncoding();
      throw error;
    }
    return {
      appendFrame: rgba => encoder.appendFrame(getExactBuffer(rgba)),
      finishEncoding: () => encoder.finishEncoding(),
      cancelEncoding: () => encoder.cancelEncoding(),
    };
  },
};
