import { type AudioSignal, FULL_SCALE, type Samples } from './audio-signal';

/** -1 dBFS, which leaves headroom for the overshoot of AAC. */
const LIMITER_CEILING = 0.891 * FULL_SCALE;
/** 5 ms at 44.1 kHz: the look-ahead, and the length of each gain ramp. */
const WINDOW_LENGTH = 225;
/** From -6 dB back to unity in about 130 ms. */
const RELEASE_PER_WINDOW = 0.02;

function getMaxGain(samples: Samples): number {
  const { length } = samples;
  let peak = LIMITER_CEILING;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    if (sample > peak || sample < -peak) {
      peak = Math.abs(sample);
    }
  }
  return LIMITER_CEILING / peak;
}

function applyGainRamp(
  samples: Samples,
  startGain: number,
  endGain: number,
): void {
  const gainStep = (endGain - startGain) / samples.length;
  for (let index = 0; index < samples.length; index++) {
    samples[index] *= startGain + gainStep * index;
  }
}

/**
 * Lowers the gain smoothly ahead of each peak above `LIMITER_CEILING`, and
 * leaves quieter audio unchanged. Blocks must be read in order.
 */
export function limitPeaks(signal: AudioSignal): AudioSignal {
  const windowSize = WINDOW_LENGTH * signal.channelCount;
  let gain = 1;
  return {
    ...signal,
    async readSamples(startSample, sampleCount) {
      const windowCount = Math.ceil(sampleCount / WINDOW_LENGTH);
      const samples = await signal.readSamples(
        startSample,
        (windowCount + 1) * WINDOW_LENGTH,
      );
      const windows = Array.from({ length: windowCount + 1 }, (_, index) =>
        samples.subarray(index * windowSize, (index + 1) * windowSize),
      );
      const maxGains = windows.map(getMaxGain);
      for (let index = 0; index < windowCount; index++) {
        const startGain = Math.min(gain, maxGains[index]);
        gain = Math.min(
          startGain + RELEASE_PER_WINDOW,
          maxGains[index],
          maxGains[index + 1],
        );
        if (startGain < 1 || gain < 1) {
          applyGainRamp(windows[index], startGain, gain);
        }
      }
      return samples.subarray(0, sampleCount * signal.channelCount);
    },
  };
}
