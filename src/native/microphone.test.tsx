import { Sound } from 'react-native-nitro-sound';
import { microphone } from './microphone';

jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    startRecorder: jest.fn(),
  },
}));

function reportPosition(currentPosition: number) {
  const listener = jest.mocked(Sound.addRecordBackListener).mock.lastCall?.[0];
  listener?.({ currentPosition, currentMetering: 0 });
}

test('ignores a position that is reported before the recorder has started', async () => {
  jest.mocked(Sound.startRecorder).mockImplementation(async () => {
    reportPosition(9000);
    return 'file:///cache/take.m4a';
  });
  const onProgress = jest.fn();

  await microphone.startRecording('/cache/take.m4a', onProgress);
  reportPosition(50);

  expect(onProgress.mock.calls).toEqual([[{ positionMs: 50, level: 1 }]]);
});
