import { createMixerFixture } from '../../../test/builders/audio-mixer';
import { StorageFullError } from '../../services/file-system';
import { MixPlayer } from './mix-player';

const BYTES_PER_SECOND = 4 * 44100;
const LONG_FRAME_COUNT = 30 * 24;

async function createFixture() {
  const fixture = await createMixerFixture();
  const player = new MixPlayer(fixture.mixer, fixture.services);
  const listener = { onEnd: jest.fn(), onError: jest.fn() };
  return {
    ...fixture,
    player,
    listener,
    filePlaybacks: fixture.services.audioPlayer.playbacks,
    playScene: (durationFrames, startMs = 0) =>
      player.playMix(fixture.planVoice(durationFrames), startMs, listener),
  };
}

/** The fakes use no timers, so every pending mix settles before the next macrotask. */
function flushPromises() {
  return new Promise(setImmediate);
}

test('starts at startMs', async () => {
  const { playScene } = await createFixture();
  expect((await playScene(48, 1500)).getPositionMs()).toBe(1500);
});

test('reuses the mix of an equal plan', async () => {
  const { playScene, filePlaybacks } = await createFixture();
  await playScene(48);
  await playScene(48, 500);
  expect(filePlaybacks[1].path).toBe(filePlaybacks[0].path);
});

test('deletes the previous mix when the plan changes', async () => {
  const { playScene, filePlaybacks, fileSystem } = await createFixture();
  await playScene(48);
  await playScene(24);
  expect(await fileSystem.pathExists(filePlaybacks[0].path)).toBe(false);
});

test('mixes again after a failure', async () => {
  const { playScene, filePlaybacks, fileSystem } = await createFixture();
  fileSystem.setFreeBytes(0);
  await expect(playScene(48)).rejects.toThrow(StorageFullError);
  fileSystem.setFreeBytes(1e9);
  await playScene(48);
  expect(filePlaybacks).toHaveLength(1);
});

test('a long scene starts from a 10 s excerpt', async () => {
  const { playScene, filePlaybacks, fileSystem } = await createFixture();
  await playScene(LONG_FRAME_COUNT, 5000);
  expect(
    (await fileSystem.getFileSize(filePlaybacks[0].path)) / BYTES_PER_SECOND,
  ).toBeCloseTo(10);
});

test('the position in an excerpt counts from the start of the scene', async () => {
  const { playScene, filePlaybacks } = await createFixture();
  const playback = await playScene(LONG_FRAME_COUNT, 25_000);
  filePlaybacks[0].positionMs = 700;
  expect(playback.getPositionMs()).toBe(25_700);
});

test('the complete mix continues where the excerpt ends', async () => {
  const { playScene, filePlaybacks } = await createFixture();
  await playScene(LONG_FRAME_COUNT, 5000);
  filePlaybacks[0].simulateEnd();
  await flushPromises();
  expect(filePlaybacks[1]).toMatchObject({
    isPlaying: true,
    positionMs: 15_000,
  });
});

test('stopping between two segments starts no further file', async () => {
  const { playScene, filePlaybacks } = await createFixture();
  const playback = await playScene(LONG_FRAME_COUNT);
  filePlaybacks[0].simulateEnd();
  await playback.stopPlayback();
  await flushPromises();
  expect(filePlaybacks.filter(({ isPlaying }) => isPlaying)).toEqual([]);
});

test('a later segment that cannot be played is reported', async () => {
  const { playScene, filePlaybacks, listener, services } =
    await createFixture();
  await playScene(LONG_FRAME_COUNT);
  const expectedError = new Error('player is unavailable');
  jest.spyOn(services.audioPlayer, 'playFile').mockRejectedValue(expectedError);
  filePlaybacks[0].simulateEnd();
  await flushPromises();
  expect(listener.onError).toHaveBeenCalledWith(expectedError);
});
