import type { FilmFormat } from '../project/schema/film';
import type { FrameWriter, WriterOptions } from './writers/frame-writer';
import { openGifWriter } from './writers/gif-writer';
import { openMp4Writer } from './writers/mp4-writer';
import { openPngWriter } from './writers/png-writer';

const WRITER_FACTORIES: Record<
  FilmFormat,
  (options: WriterOptions) => Promise<FrameWriter>
> = { mp4: openMp4Writer, gif: openGifWriter, png: openPngWriter };

/**
 * The frame loop of every format. It renders one frame while the writer
 * encodes the previous one, so at most two are in memory.
 */
export async function writeFrames(
  options: WriterOptions,
  onProgress: (renderedFrameCount: number) => void,
): Promise<void> {
  const { plan, renderFrame } = options;
  const writer = await WRITER_FACTORIES[plan.format](options);
  let pendingWrite = Promise.resolve();
  try {
    for (let frameIndex = 0; frameIndex < plan.frameCount; frameIndex++) {
      const pendingFrame = renderFrame(frameIndex);
      // If either fails, the other must be idle before its resources are released.
      await Promise.allSettled([pendingWrite, pendingFrame]);
      await pendingWrite;
      pendingWrite = writer.appendFrame(await pendingFrame);
      onProgress(frameIndex + 1);
    }
    await pendingWrite;
    await writer.finishEncoding();
  } catch (error) {
    await writer.cancelEncoding?.();
    throw error;
  }
}
