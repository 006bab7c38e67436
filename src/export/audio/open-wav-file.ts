import type { AudioSignal } from '../../audio/audio-signal';
import { openWav } from '../../audio/wav';
import type { FileSystem } from '../../services/file-system';

export function openWavFile(
  fileSystem: FileSystem,
  path: string,
): Promise<AudioSignal> {
  return openWav((offset, byteLength) =>
    fileSystem.readRange(path, offset, byteLength),
  );
}
