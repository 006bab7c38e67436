import type { FileSystem } from '../../../src/services/file-system';
import { loadMediabunny } from './load-mediabunny';

export const SAMPLE_RATE = 44100;

/** Decodes any format that the browser plays, resampled to `SAMPLE_RATE`. */
export async function readAudioFile(
  fileSystem: FileSystem,
  path: string,
): Promise<AudioBuffer> {
  const { buffer } = new Uint8Array(await fileSystem.readBytes(path));
  return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(buffer);
}

export async function writeWavFile(
  fileSystem: FileSystem,
  path: string,
  audio: AudioBuffer,
): Promise<void> {
  const { AudioBufferSource, BufferTarget, Output, WavOutputFormat } =
    await loadMediabunny();
  const target = new BufferTarget({
    onFinalize: buffer => fileSystem.writeBytes(path, new Uint8Array(buffer)),
  });
  const output = new Output({ format: new WavOutputFormat(), target });
  const source = new AudioBufferSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  await source.add(audio);
  await output.finalize();
}
