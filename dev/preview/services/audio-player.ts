import type { AudioPlayer } from '../../../src/services/audio-player';
import type { FileSystem } from '../../../src/services/file-system';

export function createAudioPlayer(fileSystem: FileSystem): AudioPlayer {
  return {
    async playFile(path, { startMs = 0, onEnd } = {}) {
      const audio = new Audio(await fileSystem.getFileUri(path));
      audio.currentTime = startMs / 1000;
      audio.onended = () => onEnd?.();
      await audio.play();
      return {
        getPositionMs: () => audio.currentTime * 1000,
        async stopPlayback() {
          audio.onended = null;
          audio.pause();
        },
      };
    },
  };
}
