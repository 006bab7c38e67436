import { GifWriter } from 'omggif';
import { FrameDiffer } from '../gif/frame-differ';
import { packPalette, samplePalette, TRANSPARENT_INDEX } from '../gif/palette';
import type { FrameWriter, WriterOptions } from './frame-writer';

/** An LZW code has at most 12 bits. */
const MAX_BYTES_PER_PIXEL = 2;
const MAX_HEADER_BYTES = 1024;
const LOOP_FOREVER = 0;
/** The disposal method that leaves a frame under the next one. */
const KEEP_FRAME = 1;

/** Returns centiseconds. Rounding the cumulative time keeps the total exact. */
function getFrameDelay(frameIndex: number, fps: number): number {
  return (
    Math.round(((frameIndex + 1) * 100) / fps) -
    Math.round((frameIndex * 100) / fps)
  );
}

export async function openGifWriter({
  services,
  plan: { size, fps, frameCount },
  outputPath,
  renderFrame,
}: WriterOptions): Promise<FrameWriter> {
  const palette = await samplePalette(frameCount, renderFrame);
  const differ = new FrameDiffer(size, palette);
  const buffer = new Uint8Array(
    size.width * size.height * MAX_BYTES_PER_PIXEL + MAX_HEADER_BYTES,
  );
  const gif = new GifWriter(buffer, size.width, size.height, {
    palette: packPalette(palette),
    loop: LOOP_FOREVER,
  });
  let frameIndex = 0;

  function flushBuffer(): Promise<void> {
    const bytes = buffer.slice(0, gif.getOutputBufferPosition());
    gif.setOutputBufferPosition(0);
    return services.fileSystem.appendBytes(outputPath, bytes);
  }

  return {
    async appendFrame(rgba) {
      const { x, y, width, height, indices } = differ.createPatch(rgba);
      gif.addFrame(x, y, width, height, indices, {
        delay: getFrameDelay(frameIndex++, fps),
        disposal: KEEP_FRAME,
        palette: differ.isPaletteModified ? packPalette(palette) : undefined,
        transparent: TRANSPARENT_INDEX,
      });
      await flushBuffer();
    },
    finishEncoding() {
      gif.end();
      return flushBuffer();
    },
  };
}
