import {
  buildSignal,
  createSine,
  openWavBytes,
  readSpeechWav,
} from '../../test/builders/audio-signals';
import { decodeSamples } from '../../test/browser/ffmpeg';
import { sampleMouthKeyframes } from '../animation/sample-mouth-shape';
import { getUntrimmedFrameCount } from '../project/clip-range';
import { analyzeSpeech, hasSpeech } from './analyze-speech';

const FPS = 24;

async function listShapes(signal) {
  const { waveform, mouthKeyframes } = await analyzeSpeech(await signal, FPS);
  return waveform.map((_, frame) =>
    sampleMouthKeyframes(mouthKeyframes, frame),
  );
}

/** Resamples with ffmpeg, so that the input does not depend on the code under test. */
function convertSpeech({ sampleRate = 16000, channelCount = 1, gain = 1 }) {
  const samples = decodeSamples(readSpeechWav(), sampleRate);
  return buildSignal(
    samples.length / sampleRate,
    seconds => gain * samples[Math.round(seconds * sampleRate)],
    { sampleRate, channelCount },
  );
}

test('speech uses all three mouth shapes', async () => {
  expect(new Set(await listShapes(openWavBytes(readSpeechWav())))).toEqual(
    new Set(['closed', 'mid', 'open']),
  );
});

test('the mouth is closed in the pause between two phrases', async () => {
  const shapes = await listShapes(openWavBytes(readSpeechWav()));
  expect(new Set(shapes.slice(1.25 * FPS, 1.625 * FPS))).toEqual(
    new Set(['closed']),
  );
});

test.each(
  [16000, 44100, 48000].flatMap(sampleRate =>
    [1, 2].map(channelCount => ({ sampleRate, channelCount })),
  ),
)(
  '$channelCount channels at $sampleRate Hz give the same shapes within one frame',
  async format => {
    const expected = await listShapes(openWavBytes(readSpeechWav()));
    const actual = await listShapes(convertSpeech(format));
    const mismatchedFrames = [...expected.keys()].filter(
      frame =>
        !actual
          .slice(Math.max(0, frame - 1), frame + 2)
          .includes(expected[frame]),
    );
    expect(mismatchedFrames).toEqual([]);
  },
);

test('speech that is 12 dB quieter still opens the mouth', async () => {
  expect(await listShapes(convertSpeech({ gain: 0.25 }))).toContain('open');
});

test.each([
  ['digital silence', () => 0],
  ['a DC offset', () => 0.3],
  ['a steady hum', createSine(100, 0.03)],
])('%s is not speech', async (_name, getSample) => {
  expect(
    hasSpeech(await analyzeSpeech(await buildSignal(1, getSample), FPS)),
  ).toBe(false);
});

test('normalization keeps the highest peak below full scale', async () => {
  const quietTone = createSine(200, 0.03);
  const getSample = seconds =>
    seconds === 0.75 ? 0.5 : quietTone(seconds) * (seconds < 0.5 ? 0.02 : 1);
  expect(
    (await analyzeSpeech(await buildSignal(1, getSample), FPS))
      .normalizationGain,
  ).toBe(1.78);
});

test('a recording that overran is cut at maxDurationMs', async () => {
  expect(
    (await analyzeSpeech(await buildSignal(1.2, createSine(200)), FPS, 1000))
      .durationMs,
  ).toBe(1000);
});

test.each([12, 24, 30])(
  'the waveform has one level per frame at %d fps',
  async fps => {
    const analysis = await analyzeSpeech(
      await buildSignal(1.01, createSine(200)),
      fps,
    );
    expect(analysis.waveform).toHaveLength(
      getUntrimmedFrameCount(analysis, fps),
    );
  },
);
