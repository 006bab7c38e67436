import type { AudioSignal, Samples } from './audio-signal';

// Lengths are samples, chosen for 44.1 kHz.
/** 20 ms. A multiple of 4, so that the drift per hop is whole at the ratios in use. */
const HOP_LENGTH = 880;
/** Half the period of a 70 Hz voice. */
const MAX_GRAIN_OFFSET = 320;
const CORRELATION_LENGTH = 600;
const CORRELATION_STRIDE = 10;
const COARSE_SEARCH_STEP = 16;

function findBestOffset(
  getScore: (offset: number) => number,
  center: number,
  radius: number,
  step: number,
): number {
  let bestOffset = center;
  let bestScore = getScore(center);
  for (
    let offset = center - radius;
    offset <= center + radius;
    offset += step
  ) {
    const score = getScore(offset);
    if (score > bestScore) {
      bestOffset = offset;
      bestScore = score;
    }
  }
  return bestOffset;
}

/** Returns the offset from `nominalIndex` at which `input` most resembles itself at `referenceIndex`. */
function alignGrain(
  input: Samples,
  referenceIndex: number,
  nominalIndex: number,
): number {
  const referenceStart = referenceIndex - CORRELATION_LENGTH / 2;
  const getCorrelation = (offset: number): number => {
    const candidateStart = nominalIndex + offset - CORRELATION_LENGTH / 2;
    let product = 0;
    let energy = 1;
    for (
      let index = 0;
      index < CORRELATION_LENGTH;
      index += CORRELATION_STRIDE
    ) {
      const sample = input[candidateStart + index];
      product += sample * input[referenceStart + index];
      energy += sample * sample;
    }
    return product / Math.sqrt(energy);
  };
  const coarseOffset = findBestOffset(
    getCorrelation,
    0,
    MAX_GRAIN_OFFSET,
    COARSE_SEARCH_STEP,
  );
  return findBestOffset(
    getCorrelation,
    coarseOffset,
    COARSE_SEARCH_STEP / 2,
    1,
  );
}

/** Fades from the grain at `fromIndex` to the grain at `toIndex`, reading both at `ratio` times their speed. */
function crossfadeGrains(
  input: Samples,
  fromIndex: number,
  toIndex: number,
  ratio: number,
): Float32Array {
  const output = new Float32Array(HOP_LENGTH);
  const grainDistance = toIndex - fromIndex;
  for (let index = 0; index < HOP_LENGTH; index++) {
    const position = fromIndex + (index - HOP_LENGTH / 2) * ratio;
    const from = position | 0;
    const to = from + grainDistance;
    const fade = index / HOP_LENGTH;
    const sample = input[from] * (1 - fade) + input[to] * fade;
    const nextSample = input[from + 1] * (1 - fade) + input[to + 1] * fade;
    output[index] = sample + (nextSample - sample) * (position - from);
  }
  return output;
}

/**
 * Multiplies the frequencies of a mono signal by `ratio`, from 0.5 to 2, and
 * keeps its timing within 20 ms. The method is WSOLA on resampled grains: each
 * hop fades to a new grain, displaced so that it is in phase with the last.
 */
export function shiftPitch(signal: AudioSignal, ratio: number): AudioSignal {
  const margin = 3 * HOP_LENGTH;
  const driftPerHop = Math.round(HOP_LENGTH * (ratio - 1));
  /** By hop index. Kept so that consecutive blocks join. */
  const grainOffsets = new Map<number, number>();
  return {
    ...signal,
    async readSamples(startSample, sampleCount) {
      const firstHop = Math.floor(startSample / HOP_LENGTH);
      const hopCount =
        Math.ceil((startSample + sampleCount) / HOP_LENGTH) - firstHop;
      const output = new Float32Array(hopCount * HOP_LENGTH);
      const input = await signal.readSamples(
        firstHop * HOP_LENGTH - margin,
        output.length + 2 * margin,
      );
      for (let hop = 0; hop < hopCount; hop++) {
        const centerIndex = margin + (hop + 0.5) * HOP_LENGTH;
        const fromIndex =
          centerIndex +
          driftPerHop +
          (grainOffsets.get(firstHop + hop - 1) ?? 0);
        const offset = alignGrain(input, fromIndex, centerIndex);
        grainOffsets.set(firstHop + hop, offset);
        output.set(
          crossfadeGrains(input, fromIndex, centerIndex + offset, ratio),
          hop * HOP_LENGTH,
        );
      }
      const skippedCount = startSample - firstHop * HOP_LENGTH;
      return output.subarray(skippedCount, skippedCount + sampleCount);
    },
  };
}
