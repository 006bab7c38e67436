import { clampNumber, roundNumber } from '../geometry/scalar';
import { MAX_AUDIO_CLIP_MS } from '../project/limits';
import type { VoiceClip } from '../project/schema/audio-clip';
import { type AudioSignal, sliceSignal } from './audio-signal';
import { computeWaveform, measureLevels } from './levels';
import {
  computeSpeechGain,
  createMouthKeyframes,
  GAIN_WINDOWS_PER_SECOND,
  getMouthShape,
} from './lip-sync';

/** -1 dBFS. */
const MAX_NORMALIZED_PEAK = 0.89;

export type SpeechAnalysis = Pick<
  VoiceClip,
  'durationMs' | 'mouthKeyframes' | 'waveform' | 'normalizationGain'
>;

/** Ignores audio past `maxDurationMs`: a recorder stops slightly later than it is told to. */
export async function analyzeSpeech(
  recording: AudioSignal,
  fps: number,
  maxDurationMs = MAX_AUDIO_CLIP_MS,
): Promise<SpeechAnalysis> {
  const { sampleRate, sampleCount } = recording;
  const endSample = Math.min(
    sampleCount,
    Math.floor((maxDurationMs * sampleRate) / 1000),
  );
  const signal = sliceSignal(recording, { startSample: 0, endSample });

  const gainLevels = await measureLevels(signal, GAIN_WINDOWS_PER_SECOND);
  const speechGain = computeSpeechGain(gainLevels.map(level => level.rms));
  const frameLevels = await measureLevels(signal, fps);
  const peak = frameLevels.reduce(
    (maximum, level) => Math.max(maximum, level.peak),
    0,
  );
  return {
    durationMs: (endSample * 1000) / sampleRate,
    mouthKeyframes: createMouthKeyframes(
      frameLevels.map(({ rms }) => getMouthShape(rms * speechGain)),
    ),
    waveform: computeWaveform(frameLevels),
    normalizationGain: roundNumber(
      clampNumber(MAX_NORMALIZED_PEAK / peak, 1, speechGain),
      2,
    ),
  };
}

export function hasSpeech({ mouthKeyframes }: SpeechAnalysis): boolean {
  return mouthKeyframes.some(({ shape }) => shape !== 'closed');
}
