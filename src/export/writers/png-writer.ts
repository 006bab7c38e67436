import { createImage } from '../../render/surface';
import { ZipWriter } from '../zip/zip-writer';
import type { FrameWriter, WriterOptions } from './frame-writer';

/** Five digits hold the 18,000 frames of the longest scene. */
export function getFrameFileName(frameIndex: number): string {
  return `frame-${String(frameIndex + 1).padStart(5, '0')}.png`;
}

/** Writes numbered PNG files into one ZIP. The PNG encoder converts to straight alpha. */
export async function openPngWriter({
  services,
  plan,
  outputPath,
}: WriterOptions): Promise<FrameWriter> {
  const archive = new ZipWriter(services.fileSystem, outputPath);
  let frameIndex = 0;
  return {
    async appendFrame(rgba) {
      const image = createImage(rgba, plan.size);
      const bytes = await services.imageCodec
        .encodeImage(image, 'png')
        .finally(() => image.dispose());
      await archive.appendFile(getFrameFileName(frameIndex++), bytes);
    },
    finishEncoding: () => archive.finishArchive(),
  };
}
