import { Sound } from 'react-native-nitro-sound';
import type { Microphone } from '../services/microphone';

const PROGRESS_INTERVAL_SECONDS = 0.05;
const AUDIO_SETTINGS = {
  AudioSamplingRate: 44100,
  AudioChannels: 1,
  AudioEncodingBitRate: 96000,
};
const IS_METERING_ENABLED = true;

export const microphone: Microphone = {
  fileType: 'm4a',

  async startRecording(outputPath, onProgress) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    await Sound.startRecorder(outputPath, AUDIO_SETTINGS, IS_METERING_ENABLED);
    // After a failed stop, Android reports the previous take's position until the next take starts.
    Sound.addRecordBackListener(
      ({ currentPosition, currentMetering: levelDb = -Infinity }) =>
        onProgress({
          positionMs: currentPosition,
          level: Math.min(1, 10 ** (levelDb / 20)),
        }),
    );
  },

  async stopRecording() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  },
};
