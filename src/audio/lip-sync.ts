import { clampNumber } from '../geometry/scalar';
import type { MouthKeyframe } from '../project/schema/audio-clip';
import type { MouthShape } from '../project/schema/character';

const MID_MOUTH_RMS = 0.05;
const OPEN_MOUTH_RMS = 0.2;

/** The rate of the windows that `computeSpeechGain` takes. */
export const GAIN_WINDOWS_PER_SECOND = 50;
const DIGITAL_SILENCE_RMS = 1e-5;
const MIN_SPEECH_RMS = 0.004;
const MIN_SPEECH_TO_NOISE_RATIO = 3;
const MIN_SPEECH_WINDOW_COUNT = 10;
const TARGET_SPEECH_RMS = 0.25;
const MAX_NOISE_RMS = 0.02;
const MAX_SPEECH_GAIN = 16;

/** The RMS to which the highest meter level of a take is mapped. */
const METER_TARGET_RMS = 0.35;
/** Keeps room noise below `MID_MOUTH_RMS` before the first word. */
const MAX_METER_GAIN = 4;

export function getMouthShape(rms: number): MouthShape {
  if (rms < MID_MOUTH_RMS) {
    return 'closed';
  }
  return rms < OPEN_MOUTH_RMS ? 'mid' : 'open';
}

/** Estimates the shape while recording. Meters differ by platform, so `level` counts relative to `maxLevel`. */
export function getLiveMouthShape(level: number, maxLevel: number): MouthShape {
  return getMouthShape(
    level * Math.min(METER_TARGET_RMS / maxLevel, MAX_METER_GAIN),
  );
}

function getPercentile(
  sortedValues: readonly number[],
  percent: number,
): number {
  return sortedValues[Math.round(((sortedValues.length - 1) * percent) / 100)];
}

/**
 * Returns the gain that lifts the loud syllables of a take above
 * `OPEN_MOUTH_RMS` while its noise floor stays below `MID_MOUTH_RMS`.
 */
export function computeSpeechGain(windowRmsValues: readonly number[]): number {
  const sortedValues = windowRmsValues
    .filter(rms => rms > DIGITAL_SILENCE_RMS)
    .sort((first, second) => first - second);
  if (sortedValues.length === 0) {
    return 1;
  }
  const noiseFloor = getPercentile(sortedValues, 5);
  const speechThreshold = Math.max(
    MIN_SPEECH_TO_NOISE_RATIO * noiseFloor,
    MIN_SPEECH_RMS,
  );
  const speechValues = sortedValues.filter(rms => rms > speechThreshold);
  if (speechValues.length < MIN_SPEECH_WINDOW_COUNT) {
    return 1;
  }
  const gain = Math.min(
    TARGET_SPEECH_RMS / getPercentile(speechValues, 90),
    MAX_NOISE_RMS / noiseFloor,
  );
  return clampNumber(gain, 1, MAX_SPEECH_GAIN);
}

/** Returns a keyframe for the first frame and for each change of shape. */
export function createMouthKeyframes(
  frameShapes: readonly MouthShape[],
): MouthKeyframe[] {
  return frameShapes
    .map((shape, frame) => ({ frame, shape }))
    .filter(({ frame, shape }) => shape !== frameShapes[frame - 1]);
}
