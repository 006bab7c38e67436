import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../services/audio-player';
import { PlaybackPosition } from './playback-position';

/** On iOS the library reports the end up to 100 ms before the last sample plays. */
const END_DELAY_MS = Platform.OS === 'ios' ? 100 : 0;

export const audioPlayer: AudioPlayer = {
  async playFile(path, { startMs = 0, onEnd } = {}) {
    const sound = createSound();
    let position: PlaybackPosition | undefined;
    let isStopped = false;

    async function stopPlayback(): Promise<void> {
      isStopped = true;
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    }

    function finishPlayback(): void {
      if (!isStopped) {
        stopPlayback();
        onEnd?.();
      }
    }

    // iOS stops its report timer if no listener is set when playback starts.
    sound.addPlayBackListener(({ currentPosition }) =>
      position?.addReport(currentPosition, Date.now()),
    );
    sound.addPlaybackEndListener(() =>
      setTimeout(finishPlayback, END_DELAY_MS),
    );
    try {
      await sound.startPlayer(path);
      // The library can seek only a player that has started.
      if (startMs > 0) {
        await sound.seekToPlayer(startMs);
      }
    } catch (error) {
      await stopPlayback();
      throw error;
    }
    position = new PlaybackPosition(startMs, Date.now());
    return {
      getPositionMs: () => position.getPositionMs(Date.now()),
      stopPlayback,
    };
  },
};
