import type { AudioSignal, Samples } from './audio-signal';

/** Evaluates the Catmull-Rom spline through `input` at `sampleCount` positions, `step` apart. */
function interpolateSamples(
  input: Samples,
  channelCount: number,
  {
    startPosition,
    step,
    sampleCount,
  }: { startPosition: number; step: number; sampleCount: number },
): Float32Array {
  const output = new Float32Array(sampleCount * channelCount);
  for (let channel = 0; channel < channelCount; channel++) {
    for (let index = 0; index < sampleCount; index++) {
      const position = startPosition + index * step;
      const t = position % 1;
      const inputIndex = (position - t) * channelCount + channel;
      const y0 = input[inputIndex - channelCount];
      const y1 = input[inputIndex];
      const y2 = input[inputIndex + channelCount];
      const y3 = input[inputIndex + 2 * channelCount];
      const quadratic = 2 * y0 - 5 * y1 + 4 * y2 - y3;
      const cubic = 3 * (y1 - y2) + y3 - y0;
      output[index * channelCount + channel] =
        y1 + 0.5 * t * (y2 - y0 + t * (quadratic + t * cubic));
    }
  }
  return output;
}

/** Applies no anti-aliasing filter, so `sampleRate` must not be far below that of `signal`. */
export function resampleSignal(
  signal: AudioSignal,
  sampleRate: number,
): AudioSignal {
  if (signal.sampleRate === sampleRate) {
    return signal;
  }
  const step = signal.sampleRate / sampleRate;
  return {
    ...signal,
    sampleRate,
    sampleCount: Math.round(signal.sampleCount / step),
    async readSamples(startSample, sampleCount) {
      // The spline needs one sample before each position and two after it.
      const inputStart = Math.floor(startSample * step) - 1;
      const input = await signal.readSamples(
        inputStart,
        Math.ceil(sampleCount * step) + 4,
      );
      return interpolateSamples(input, signal.channelCount, {
        startPosition: startSample * step - inputStart,
        step,
        sampleCount,
      });
    },
  };
}
