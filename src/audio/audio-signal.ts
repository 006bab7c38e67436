/** Samples are in 16-bit units throughout, so that PCM needs no conversion pass. */
export const FULL_SCALE = 32768;

/** Channels are interleaved. */
export type Samples = Int16Array | Float32Array;

/** Sample indices and counts are per channel. */
export interface AudioFormat {
  sampleRate: number;
  channelCount: number;
  sampleCount: number;
}

/** Audio that is read or computed one block at a time. */
export interface AudioSignal extends AudioFormat {
  /** Samples outside the source file are zero. */
  readSamples(startSample: number, sampleCount: number): Promise<Samples>;
}

export interface SampleRange {
  startSample: number;
  /** Exclusive. */
  endSample: number;
}

export function sliceSignal(
  signal: AudioSignal,
  range: SampleRange,
): AudioSignal {
  return {
    ...signal,
    sampleCount: range.endSample - range.startSample,
    readSamples: (startSample, sampleCount) =>
      signal.readSamples(range.startSample + startSample, sampleCount),
  };
}

export function downmixToMono(signal: AudioSignal): AudioSignal {
  const { channelCount } = signal;
  if (channelCount === 1) {
    return signal;
  }
  return {
    ...signal,
    channelCount: 1,
    async readSamples(startSample, sampleCount) {
      const input = await signal.readSamples(startSample, sampleCount);
      return averageChannels(input, channelCount);
    },
  };
}

function averageChannels(input: Samples, channelCount: number): Float32Array {
  const output = new Float32Array(input.length / channelCount);
  for (let channel = 0; channel < channelCount; channel++) {
    for (let index = 0; index < output.length; index++) {
      output[index] += input[index * channelCount + channel] / channelCount;
    }
  }
  return output;
}

/** Plays `signal` from its start to the end of `loop`, then repeats `loop` without end. */
export function loopSignal(
  signal: AudioSignal,
  loop: SampleRange,
): AudioSignal {
  const loopLength = loop.endSample - loop.startSample;
  const wrapSample = (sample: number): number =>
    sample < loop.startSample
      ? sample
      : loop.startSample + ((sample - loop.startSample) % loopLength);
  return {
    ...signal,
    sampleCount: Infinity,
    async readSamples(startSample, sampleCount) {
      const sourceSample = wrapSample(startSample);
      if (sourceSample + sampleCount <= loop.endSample) {
        return signal.readSamples(sourceSample, sampleCount);
      }
      const output = new Float32Array(sampleCount * signal.channelCount);
      for (let offset = 0; offset < sampleCount;) {
        const partStart = wrapSample(startSample + offset);
        const partLength = Math.min(
          sampleCount - offset,
          loop.endSample - partStart,
        );
        output.set(
          await signal.readSamples(partStart, partLength),
          offset * signal.channelCount,
        );
        offset += partLength;
      }
      return output;
    },
  };
}
