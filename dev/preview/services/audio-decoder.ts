import type { AudioDecoder } from '../../../src/services/audio-decoder';
import type { FileSystem } from '../../../src/services/file-system';
import { readAudioFile, writeWavFile } from './audio-files';

export function createAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return {
    async decodeAudio(inputPath, outputPath) {
      await writeWavFile(
        fileSystem,
        outputPath,
        await readAudioFile(fileSystem, inputPath),
      );
    },
  };
}
