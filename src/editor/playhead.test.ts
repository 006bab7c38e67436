import { Playhead } from './playhead';

const options = { fps: 24, frameCount: 48, isLooping: false };
let playhead;
let displayIntervalMs;

beforeEach(() => {
  jest.useFakeTimers();
  displayIntervalMs = 10;
  global.requestAnimationFrame = callback =>
    setTimeout(callback, displayIntervalMs);
  playhead = new Playhead();
});

afterEach(() => playhead.pausePlayback());

test('a slow display drops frames instead of slowing down', async () => {
  displayIntervalMs = 250;
  await playhead.startPlayback(options);
  const frames = [];
  playhead.store.subscribe(({ frame }) => frames.push(frame));
  await jest.advanceTimersByTimeAsync(1000);
  expect(frames).toEqual([6, 12, 18, 24]);
});

test('stops on the last frame', async () => {
  await playhead.startPlayback(options);
  await jest.advanceTimersByTimeAsync(3000);
  expect(playhead.store.getState()).toEqual({ frame: 47, isPlaying: false });
});

test('a loop restarts from the first frame', async () => {
  await playhead.startPlayback({ ...options, isLooping: true });
  await jest.advanceTimersByTimeAsync(2500);
  expect(playhead.getFrame()).toBe(12);
});

test('the frame follows the audio position', async () => {
  await playhead.startPlayback({
    ...options,
    startAudio: async () => ({
      getPositionMs: () => 1500,
      stopPlayback: jest.fn(),
    }),
  });
  expect(playhead.getFrame()).toBe(36);
});

test('audio that starts after a pause is stopped', async () => {
  const stopPlayback = jest.fn();
  const starting = playhead.startPlayback({
    ...options,
    startAudio: async () => ({ stopPlayback }),
  });
  playhead.pausePlayback();
  await starting;
  expect(stopPlayback).toHaveBeenCalledTimes(1);
});
