import { decodeSamples } from '../../test/browser/ffmpeg';
import { readAsset } from '../../test/fakes/fake-bundled-assets';
import { MIX_SAMPLE_RATE } from '../audio/mix-plan';
import { MUSIC_TRACKS } from './music';
import { SOUNDS } from './sounds';

/** More than the priming delay of any AAC decoder. */
const SEAM_RADIUS = 4096;

function getEnergy(samples) {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

test('three of the eight music tracks are free', () => {
  expect(MUSIC_TRACKS.map(track => track.proOnly)).toEqual([
    false,
    false,
    false,
    true,
    true,
    true,
    true,
    true,
  ]);
});

test('each music track lasts from 30 to 60 s', () => {
  expect(
    MUSIC_TRACKS.filter(
      ({ durationMs }) => durationMs < 30_000 || durationMs > 60_000,
    ),
  ).toEqual([]);
});

test.each(MUSIC_TRACKS)(
  '$id has the same audio around both ends of its loop',
  ({ asset, loop }) => {
    const samples = decodeSamples(readAsset(asset), MIX_SAMPLE_RATE);
    const [start, end] = [loop.startSample, loop.endSample].map(center =>
      samples.subarray(center - SEAM_RADIUS, center + SEAM_RADIUS),
    );
    const difference = start.map((sample, index) => sample - end[index]);
    expect(getEnergy(difference) / getEnergy(start)).toBeLessThan(0.02);
  },
);

test('each sound has its own id', () => {
  expect(new Set(SOUNDS.map(sound => sound.id)).size).toBe(SOUNDS.length);
});

test('the bundled audio is at most 8 MB', () => {
  const byteCount = [...SOUNDS, ...MUSIC_TRACKS].reduce(
    (sum, { asset }) => sum + readAsset(asset).length,
    0,
  );
  expect(byteCount).toBeLessThanOrEqual(8e6);
});
