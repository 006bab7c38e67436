import {
  buildSignal,
  createSine,
  getMaxDifference,
  readSignal,
} from '../../test/builders/audio-signals';
import { resampleSignal } from './resample';

test.each([
  { sampleRate: 16000, channelCount: 1 },
  { sampleRate: 48000, channelCount: 2 },
])(
  'resamples a tone at $sampleRate Hz with $channelCount channels across block boundaries',
  async format => {
    const input = await buildSignal(0.2, createSine(1000), format);
    const expected = await readSignal(
      await buildSignal(0.2, createSine(1000), {
        ...format,
        sampleRate: 44100,
      }),
    );
    const actual = await readSignal(resampleSignal(input, 44100), 1001);
    expect(
      getMaxDifference(expected.subarray(8, -8), actual.subarray(8, -8)),
    ).toBeLessThan(0.001);
  },
);
