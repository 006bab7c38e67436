import { clampNumber, interpolateNumber } from '../geometry/scalar';
import type { SampleRange } from './audio-signal';
import { MIX_SAMPLE_RATE, type MixPlan } from './mix-plan';

/** -10 dB. */
const DUCKED_GAIN = 10 ** (-10 / 20);
const DUCKING_RAMP_LENGTH = 0.3 * MIX_SAMPLE_RATE;
const FADE_OUT_LENGTH = MIX_SAMPLE_RATE;

/** Returns the number of samples between two ranges, or 0 if they overlap. */
function getGapLength(first: SampleRange, second: SampleRange): number {
  return Math.max(
    0,
    first.startSample - second.endSample,
    second.startSample - first.endSample,
  );
}

/**
 * Returns the soundtrack's gain, from 0 to 1, as a function of a sample inside
 * `range`: ducked for the whole of each voice clip, and faded out at the end.
 */
export function createSoundtrackEnvelope(
  plan: MixPlan,
  range: SampleRange,
): (sample: number) => number {
  const voiceClips = plan.clips.filter(
    clip =>
      clip.source.kind === 'voice' &&
      getGapLength(clip, range) < DUCKING_RAMP_LENGTH,
  );
  return sample => {
    const instant = { startSample: sample, endSample: sample };
    const voiceDistance = Math.min(
      DUCKING_RAMP_LENGTH,
      ...voiceClips.map(clip => getGapLength(clip, instant)),
    );
    const duckingGain = interpolateNumber(
      DUCKED_GAIN,
      1,
      voiceDistance / DUCKING_RAMP_LENGTH,
    );
    return (
      duckingGain *
      clampNumber((plan.sampleCount - sample) / FADE_OUT_LENGTH, 0, 1)
    );
  };
}
