import { buildWav, readSpeechWav } from '../../../test/builders/audio-signals';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { audioClipSchema } from '../../project/schema/audio-clip';
import { openStorage } from '../../storage/storage';
import {
  MAX_STALLED_CHECK_COUNT,
  STALL_CHECK_INTERVAL_MS,
  VoiceRecorder,
} from './voice-recorder';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFixture() {
  const services = createFakeServices();
  const { blobs } = await openStorage(services.fileSystem);
  services.microphone.wavBytes = readSpeechWav();
  return {
    ...services,
    blobs,
    recorder: new VoiceRecorder({ services, blobs, fps: 24 }),
  };
}

async function startTake(maxDurationMs = 120_000) {
  const fixture = await createFixture();
  await fixture.recorder.startRecording(maxDurationMs);
  fixture.microphone.reportProgress({ positionMs: 1000, level: 0 });
  return fixture;
}

test('A1: mouth keyframes follow the file while the meter stays at 0', async () => {
  const { recorder } = await startTake();
  const { clip } = await recorder.stopRecording();
  expect(new Set(clip.mouthKeyframes.map(keyframe => keyframe.shape))).toEqual(
    new Set(['closed', 'mid', 'open']),
  );
});

test('the clip refers to the original recording', async () => {
  const { recorder, blobs } = await startTake();
  const { clip } = await recorder.stopRecording();
  expect(readSpeechWav().equals(await blobs.readBytes(clip.file))).toBe(true);
});

test('a silent take is a valid clip', async () => {
  const { recorder, microphone } = await startTake();
  microphone.wavBytes = buildWav(1, () => 0);
  expect(
    audioClipSchema.safeParse((await recorder.stopRecording()).clip).error,
  ).toBeUndefined();
});

test('stops at maxDurationMs', async () => {
  const { recorder, microphone } = await startTake(2000);
  microphone.reportProgress({ positionMs: 2040, level: 0 });
  expect(await recorder.stopRecording()).toMatchObject({
    stopReason: 'limit',
    clip: { durationMs: 2000 },
  });
});

test('a position that stops advancing ends the take as an interruption', async () => {
  const { recorder, microphone } = await startTake();
  for (let index = 0; index < MAX_STALLED_CHECK_COUNT; index++) {
    microphone.reportProgress({ positionMs: 1000, level: 0 });
    await jest.advanceTimersByTimeAsync(STALL_CHECK_INTERVAL_MS);
  }
  expect(await recorder.stopRecording()).toMatchObject({
    stopReason: 'interruption',
  });
});

test('an advancing position keeps the take running', async () => {
  const { recorder, microphone } = await startTake();
  for (let index = 1; index < 3 * MAX_STALLED_CHECK_COUNT; index++) {
    microphone.reportProgress({ positionMs: 1000 + index, level: 0 });
    await jest.advanceTimersByTimeAsync(STALL_CHECK_INTERVAL_MS);
  }
  expect(recorder.store.getState().phase).toBe('recording');
});

test('a recording that fails to decode is kept for a retry', async () => {
  const { recorder, audioDecoder } = await startTake();
  jest
    .spyOn(audioDecoder, 'decodeAudio')
    .mockRejectedValueOnce(new Error('codec is busy'));
  await recorder.stopRecording();
  expect(recorder.store.getState()).toEqual({
    phase: 'failed',
    failure: 'decoding',
  });
  expect(await recorder.retryProcessing()).toMatchObject({
    clip: { kind: 'voice' },
  });
});

test('a take without samples is too short', async () => {
  const { recorder, microphone } = await createFixture();
  jest
    .spyOn(microphone, 'stopRecording')
    .mockRejectedValue(new Error('stop failed'));
  await recorder.startRecording(120_000);
  await recorder.stopRecording();
  expect(recorder.store.getState()).toEqual({
    phase: 'failed',
    failure: 'tooShort',
  });
});

test('a microphone that does not start is reported', async () => {
  const { recorder, microphone } = await createFixture();
  jest
    .spyOn(microphone, 'startRecording')
    .mockRejectedValue(new Error('device is busy'));
  await recorder.startRecording(120_000);
  expect(recorder.store.getState()).toEqual({
    phase: 'failed',
    failure: 'microphone',
  });
});

test('does not start without room for the take', async () => {
  const { recorder, fileSystem } = await createFixture();
  fileSystem.setFreeBytes(1e6);
  await recorder.startRecording(120_000);
  expect(recorder.store.getState()).toEqual({
    phase: 'failed',
    failure: 'storageFull',
  });
});

test('discarding while the microphone starts closes it', async () => {
  const { recorder, microphone } = await createFixture();
  await Promise.all([recorder.startRecording(120_000), recorder.discardTake()]);
  expect(microphone.activeRecording).toBeNull();
});

test('a discarded recording is not stored', async () => {
  const { recorder, blobs } = await startTake();
  await recorder.discardTake();
  expect(await blobs.listBlobs()).toEqual([]);
});

test('the screen stays awake only while recording', async () => {
  const { recorder, keepAwake } = await createFixture();
  const setKeepAwake = jest.spyOn(keepAwake, 'setKeepAwake');
  await recorder.startRecording(120_000);
  await recorder.stopRecording();
  expect(setKeepAwake.mock.calls.flat()).toEqual([true, false]);
});
