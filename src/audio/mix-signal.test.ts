import fc from 'fast-check';
import {
  buildSignal,
  createSine,
  getMaxDifference,
  getPeak,
  readSignal,
} from '../../test/builders/audio-signals';
import { buildVoiceClip } from '../../test/builders/scenes';
import { createEffectClip } from '../project/audio-clip-operations';
import { FULL_SCALE, loopSignal } from './audio-signal';
import { planSceneMix } from './mix-plan';
import { createMixSignal } from './mix-signal';

const MUSIC_LEVEL = 0.25;
const SOUNDTRACK = { musicId: 'music', volume: 1 };

/** Every clip plays one second of `getSample`. The music is constant. */
async function createMix({
  audioClips = [],
  soundtrack = null,
  durationFrames = 120,
  getSample = _seconds => 0,
}) {
  const clipSignal = await buildSignal(1, getSample);
  const music = loopSignal(
    await buildSignal(1, () => MUSIC_LEVEL, { channelCount: 2 }),
    { startSample: 0, endSample: 44100 },
  );
  const plan = planSceneMix(
    { fps: 24, soundtrack },
    { audioClips, durationFrames },
  );
  return createMixSignal(plan, async source =>
    source.kind === 'music' ? music : clipSignal,
  );
}

async function readLevel(mix, seconds) {
  return (
    (await mix.readSamples(Math.round(seconds * 44100), 1))[0] / FULL_SCALE
  );
}

test('A2: a click at frame 14,376 at 24 fps starts at sample 26,415,900', async () => {
  const mix = await createMix({
    audioClips: [buildVoiceClip({ startFrame: 14376 })],
    durationFrames: 14400,
    getSample: seconds => (seconds === 0 ? 0.5 : 0),
  });
  const blockStart = 26_400_000;
  const samples = await mix.readSamples(blockStart, 44100);
  expect(blockStart + samples.findIndex(sample => sample !== 0) / 2).toBe(
    26_415_900,
  );
});

test('a mono clip plays in both channels at its volume and normalization gain', async () => {
  const mix = await createMix({
    audioClips: [buildVoiceClip({ volume: 0.5, normalizationGain: 4 })],
    getSample: () => 0.125,
  });
  expect([...(await mix.readSamples(100, 1))]).toEqual([
    FULL_SCALE / 4,
    FULL_SCALE / 4,
  ]);
});

test('a trimmed clip skips its start', async () => {
  const mix = await createMix({
    audioClips: [buildVoiceClip({ trimStartFrames: 12 })],
    getSample: seconds => seconds / 2,
  });
  expect(await readLevel(mix, 0.1)).toBeCloseTo(0.3);
});

test('a trimmed clip is silent after its end', async () => {
  const mix = await createMix({
    audioClips: [buildVoiceClip({ trimEndFrames: 12 })],
    getSample: () => 0.5,
  });
  expect(await readLevel(mix, 0.5)).toBe(0);
});

test('a trimmed clip starts and ends without a click', async () => {
  const clip = buildVoiceClip({
    startFrame: 5,
    trimStartFrames: 5,
    trimEndFrames: 5,
  });
  const samples = await readSignal(
    await createMix({
      audioClips: [clip],
      durationFrames: 24,
      getSample: () => 0.5,
    }),
  );
  expect(getMaxDifference(samples.subarray(2), samples)).toBeLessThan(0.005);
});

test('the soundtrack is 10 dB lower under speech', async () => {
  const mix = await createMix({
    audioClips: [buildVoiceClip({ startFrame: 24 })],
    soundtrack: SOUNDTRACK,
  });
  expect(
    20 * Math.log10((await readLevel(mix, 1)) / (await readLevel(mix, 3))),
  ).toBeCloseTo(-10);
});

test('a sound effect does not lower the soundtrack', async () => {
  const mix = await createMix({
    audioClips: [createEffectClip({ id: 'pop', durationMs: 1000 }, 0)],
    soundtrack: SOUNDTRACK,
  });
  expect(await readLevel(mix, 0.5)).toBe(MUSIC_LEVEL);
});

test.each([
  [4, 1],
  [4.5, 0.5],
  [4.999, 0],
])(
  'at %d s of 5 s the soundtrack has faded to %d',
  async (seconds, expectedGain) => {
    const mix = await createMix({ soundtrack: SOUNDTRACK });
    expect((await readLevel(mix, seconds)) / MUSIC_LEVEL).toBeCloseTo(
      expectedGain,
    );
  },
);

test('ducking changes the soundtrack without a step', async () => {
  const samples = await readSignal(
    await createMix({
      audioClips: [buildVoiceClip({ startFrame: 27 })],
      soundtrack: SOUNDTRACK,
      durationFrames: 72,
    }),
  );
  expect(getMaxDifference(samples.subarray(2), samples)).toBeLessThan(1e-4);
});

test('overlapping loud clips never exceed -1 dBFS', async () => {
  const clipArbitrary = fc
    .record({
      startFrame: fc.nat(30),
      volume: fc.double({ min: 0.5, max: 2, noNaN: true }),
    })
    .map(buildVoiceClip);
  await fc.assert(
    fc.asyncProperty(
      fc.array(clipArbitrary, { minLength: 2, maxLength: 6 }),
      async audioClips => {
        const mix = await createMix({
          audioClips,
          durationFrames: 48,
          getSample: createSine(240, 0.95),
        });
        expect(getPeak(await readSignal(mix))).toBeLessThan(0.892);
      },
    ),
    { seed: 1, numRuns: 8 },
  );
});

test('a limited tone keeps its shape', async () => {
  const mix = await createMix({
    audioClips: [buildVoiceClip({ volume: 2 })],
    durationFrames: 24,
    getSample: createSine(440, 0.9),
  });
  const expected = await readSignal(
    await buildSignal(0.9, createSine(440, 0.891), { channelCount: 2 }),
  );
  expect(getMaxDifference(expected, await readSignal(mix))).toBeLessThan(0.005);
});
