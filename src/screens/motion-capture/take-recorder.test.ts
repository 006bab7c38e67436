import { buildBiped } from '../../../test/builders/biped';
import {
  buildEmptyFrame,
  buildPerformer,
} from '../../../test/builders/performer';
import { LiveMotion } from './live-motion';
import { TakeRecorder, type TakeRecorderOptions } from './take-recorder';

const START_FRAME = 48;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: () => void) => setTimeout(callback, 20),
  });
});
afterEach(() => jest.clearAllTimers());

function startCountdown(
  overrides: Partial<TakeRecorderOptions> = {},
  frame = buildPerformer(),
) {
  const motion = new LiveMotion({
    bones: buildBiped(),
    isCharacterMirrored: false,
    isPreviewMirrored: true,
  });
  setInterval(
    () => motion.addFrame({ ...frame, timestampMs: performance.now() }),
    100,
  );
  const recorder = new TakeRecorder({
    fps: 24,
    startFrame: START_FRAME,
    maxFrameCount: 120,
    startAudio: jest.fn(async () => null),
    triggerHaptic: jest.fn(),
    onInterruptedTake: jest.fn(),
    onEmptyTake: jest.fn(),
    ...overrides,
  });
  recorder.startCountdown({ characterId: 'character', motion });
  return recorder;
}

async function recordOneSecond(...options: Parameters<typeof startCountdown>) {
  const recorder = startCountdown(...options);
  await jest.advanceTimersByTimeAsync(4000);
  return recorder;
}

test('starts recording after 3 s', async () => {
  const { store } = startCountdown();
  await jest.advanceTimersByTimeAsync(2999);
  expect(store.getState()).toEqual({ phase: 'countdown', remainingSeconds: 1 });
  await jest.advanceTimersByTimeAsync(1);
  expect(store.getState()).toEqual({ phase: 'recording' });
});

test('an interruption cancels the countdown', async () => {
  const recorder = startCountdown();
  recorder.stopRecording('interruption');
  await jest.advanceTimersByTimeAsync(4000);
  expect(recorder.store.getState().phase).toBe('ready');
});

test("plays the scene's audio from the start frame", async () => {
  const { options } = await recordOneSecond();
  expect(options.startAudio).toHaveBeenCalledWith(2000);
});

test('does not count the time that the audio takes to start', async () => {
  const { player } = await recordOneSecond({
    startAudio: () => new Promise(resolve => setTimeout(resolve, 500, null)),
  });
  expect(player.getSceneFrame()).toBe(START_FRAME + 12);
});

test('stops at the limit, also when the audio has ended earlier', async () => {
  const { store } = startCountdown({
    startAudio: async () => ({
      getPositionMs: () => 2500,
      stopPlayback: async () => {},
    }),
  });
  await jest.advanceTimersByTimeAsync(9000);
  expect(store.getState()).toMatchObject({
    stopReason: 'limit',
    take: { keptRange: { endFrame: START_FRAME + 119 } },
  });
});

test('an interruption reports the partial take once', async () => {
  const recorder = await recordOneSecond();
  recorder.stopRecording('interruption');
  recorder.stopRecording('interruption');
  expect(
    jest.mocked(recorder.options.onInterruptedTake).mock.calls,
  ).toMatchObject([
    [{ keptRange: { startFrame: START_FRAME, endFrame: START_FRAME + 24 } }],
  ]);
});

test('makes no take if nobody was in view', async () => {
  const recorder = await recordOneSecond({}, buildEmptyFrame());
  recorder.stopRecording('user');
  expect(recorder.store.getState().phase).toBe('ready');
  expect(recorder.options.onEmptyTake).toHaveBeenCalledTimes(1);
});

test('replays only the kept range, in a loop', async () => {
  const recorder = await recordOneSecond();
  recorder.stopRecording('user');
  recorder.trimTake({ startFrame: 50, endFrame: 53 });
  recorder.replayTake(recorder.store.getState().take);
  const frames: number[] = [];
  for (let index = 0; index < 20; index++) {
    await jest.advanceTimersByTimeAsync(20);
    frames.push(recorder.player.getSceneFrame());
  }
  expect(new Set(frames.slice(10))).toEqual(new Set([50, 51, 52, 53]));
});

test('discarding a trimmed take returns to the start frame', async () => {
  const recorder = await recordOneSecond();
  recorder.stopRecording('user');
  recorder.trimTake({ startFrame: 50, endFrame: 53 });
  recorder.replayTake(recorder.store.getState().take);
  recorder.discardTake();
  expect(recorder.player.getSceneFrame()).toBe(START_FRAME);
});
