import {
  type AudioSignal,
  downmixToMono,
  FULL_SCALE,
  type Samples,
} from './audio-signal';

/** A waveform is scaled to its loudest window, or to this RMS if that is higher. */
const MIN_WAVEFORM_RANGE = 0.02;
/** Below 1, so that quiet syllables stay visible. */
const WAVEFORM_EXPONENT = 0.7;
export const MAX_WAVEFORM_LEVEL = 100;

/** Fractions of full scale. `rms` excludes the DC offset. */
export interface WindowLevel {
  rms: number;
  peak: number;
}

function measureWindow(samples: Samples): WindowLevel {
  const { length } = samples;
  let sum = 0;
  let squareSum = 0;
  let maxSquare = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    const square = sample * sample;
    sum += sample;
    squareSum += square;
    if (square > maxSquare) {
      maxSquare = square;
    }
  }
  const variance = Math.max(0, squareSum / length - (sum / length) ** 2);
  return {
    rms: Math.sqrt(variance) / FULL_SCALE,
    peak: Math.sqrt(maxSquare) / FULL_SCALE,
  };
}

/** Measures consecutive windows; the last can be shorter. `windowsPerSecond` is an integer. */
export async function measureLevels(
  signal: AudioSignal,
  windowsPerSecond: number,
): Promise<WindowLevel[]> {
  const { sampleRate, sampleCount } = signal;
  const mono = downmixToMono(signal);
  const getWindowStart = (index: number): number =>
    Math.floor((index * sampleRate) / windowsPerSecond);
  const levels: WindowLevel[] = [];
  for (let blockStart = 0; blockStart < sampleCount; blockStart += sampleRate) {
    const block = await mono.readSamples(
      blockStart,
      Math.min(sampleRate, sampleCount - blockStart),
    );
    for (let index = 0; getWindowStart(index) < block.length; index++) {
      levels.push(
        measureWindow(
          block.subarray(getWindowStart(index), getWindowStart(index + 1)),
        ),
      );
    }
  }
  return levels;
}

/** Returns one integer from 0 to `MAX_WAVEFORM_LEVEL` per window. */
export function computeWaveform(levels: readonly WindowLevel[]): number[] {
  const maxRms = levels.reduce(
    (maximum, { rms }) => Math.max(maximum, rms),
    MIN_WAVEFORM_RANGE,
  );
  return levels.map(({ rms }) =>
    Math.round(MAX_WAVEFORM_LEVEL * (rms / maxRms) ** WAVEFORM_EXPONENT),
  );
}

/** Returns `barCount` levels, each the highest of those that it covers. `levels` is not empty. */
export function resizeWaveform(
  levels: readonly number[],
  barCount: number,
): number[] {
  const levelsPerBar = levels.length / barCount;
  return Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor(index * levelsPerBar);
    const endIndex = Math.max(
      startIndex + 1,
      Math.floor((index + 1) * levelsPerBar),
    );
    return Math.max(...levels.slice(startIndex, endIndex));
  });
}
