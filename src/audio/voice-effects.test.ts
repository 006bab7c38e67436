import {
  buildSignal,
  createSine,
  getMaxDifference,
  getPeak,
  readSignal,
} from '../../test/builders/audio-signals';
import { measureLevels } from './levels';
import { applyVoiceEffect } from './voice-effects';

const EFFECTS = ['high', 'deep', 'robot'] as const;

test.each([
  ['high', 300],
  ['deep', 150],
] as const)(
  '%s moves a 200 Hz tone to %d Hz',
  async (effect, expectedHertz) => {
    const samples = await readSignal(
      applyVoiceEffect(await buildSignal(1, createSine(200)), effect),
    );
    const cycleCount = samples.filter(
      (sample, index) => sample >= 0 && samples[index - 1] < 0,
    ).length;
    expect(Math.abs(cycleCount - expectedHertz)).toBeLessThanOrEqual(4);
  },
);

test.each(['high', 'deep'] as const)(
  '%s keeps a steady tone at a steady level',
  async effect => {
    const levels = await measureLevels(
      applyVoiceEffect(await buildSignal(1, createSine(137)), effect),
      100,
    );
    expect(
      Math.min(...levels.slice(3, -3).map(level => level.peak)),
    ).toBeGreaterThan(0.48);
  },
);

test('robot is silent where its carrier crosses zero', async () => {
  const samples = await readSignal(
    applyVoiceEffect(await buildSignal(1, () => 0.2), 'robot'),
  );
  expect(getPeak(samples.filter((_, index) => index % 441 === 0))).toBeLessThan(
    0.001,
  );
});

test.each(EFFECTS)(
  '%s keeps a syllable within 30 ms of its position',
  async effect => {
    const tone = createSine(200);
    const input = await buildSignal(3, seconds =>
      seconds >= 2 && seconds < 2.5 ? tone(seconds) : 0,
    );
    const isAudible = (
      await measureLevels(applyVoiceEffect(input, effect), 100)
    ).map(level => level.rms > 0.02);
    const errors = [
      isAudible.indexOf(true) - 200,
      isAudible.lastIndexOf(true) - 249,
    ];
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(3);
  },
);

test.each(EFFECTS)('%s does not depend on the block length', async effect => {
  const input = await buildSignal(0.5, createSine(137));
  const expected = await readSignal(applyVoiceEffect(input, effect));
  expect(
    getMaxDifference(
      await readSignal(applyVoiceEffect(input, effect), 3001),
      expected,
    ),
  ).toBeLessThan(1e-6);
});
