import type { AudioDecoder } from '../../src/services/audio-decoder';
import type { FileSystem } from '../../src/services/file-system';
import { convertToWav } from '../browser/ffmpeg';

/** Copies a WAV file unchanged and decodes any other format with ffmpeg. */
export function createFakeAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return {
    async decodeAudio(inputPath, outputPath) {
      const bytes = await fileSystem.readBytes(inputPath);
      const isWav = String.fromCharCode(...bytes.subarray(0, 4)) === 'RIFF';
      await fileSystem.writeBytes(
        outputPath,
        isWav ? bytes : convertToWav(bytes),
      );
    },
  };
}
