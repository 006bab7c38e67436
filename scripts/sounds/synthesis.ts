import { MIX_SAMPLE_RATE } from '../../src/audio/mix-plan';
import type { LocalizedText } from '../../src/catalog/artwork-types';
import {
  convertSecondsToSamples,
  fadeOutSamples,
  sumSamples,
} from '../music/toolkit/audio-buffer';
import { createRandom, getJitter } from '../support/random';

/** Removes the click at each end of a voice. */
const EDGE_FADE_LENGTH = convertSecondsToSamples(0.001);

export interface SoundSource {
  id: string;
  title: LocalizedText;
  /** Returns mono samples at any level. */
  renderSamples(): Float32Array;
}

/** A parameter as a function of the voice's progress, from 0 to 1. */
export type Curve = (progress: number) => number;

export function createGlide(startValue: number, endValue = startValue): Curve {
  return progress => startValue * (endValue / startValue) ** progress;
}

/** Falls by 50 dB. */
export function createDecay(gain = 1): Curve {
  return createGlide(gain, gain * 0.003);
}

/** Rises from zero and returns to it. A low `sharpness` gives a plateau. */
export function createSwell(sharpness: number, gain = 1): Curve {
  return progress => gain * Math.sin(Math.PI * progress) ** sharpness;
}

export function addVibrato(
  curve: Curve,
  cycleCount: number,
  depth: number,
): Curve {
  return progress =>
    curve(progress) *
    (1 + depth * Math.sin(2 * Math.PI * cycleCount * progress));
}

interface Voice {
  seconds: number;
  getHertz: Curve;
  getGain: Curve;
  delaySeconds?: number;
}

function renderVoice(
  { seconds, getHertz, getGain, delaySeconds = 0 }: Voice,
  generateSample: (radiansPerSample: number) => number,
): Float32Array {
  const delay = convertSecondsToSamples(delaySeconds);
  const length = convertSecondsToSamples(seconds);
  const samples = new Float32Array(delay + length);
  for (let index = 0; index < length; index++) {
    const progress = index / length;
    const gain = getGain(progress) * Math.min(1, index / EDGE_FADE_LENGTH);
    samples[delay + index] =
      gain *
      generateSample((2 * Math.PI * getHertz(progress)) / MIX_SAMPLE_RATE);
  }
  return fadeOutSamples(samples, EDGE_FADE_LENGTH);
}

export function renderTone(
  voice: Voice,
  harmonicGains: readonly number[] = [1],
): Float32Array {
  let phase = 0;
  return renderVoice(voice, radiansPerSample => {
    phase += radiansPerSample;
    return harmonicGains.reduce(
      (sum, gain, index) => sum + gain * Math.sin(phase * (index + 1)),
      0,
    );
  });
}

/** White noise through a state-variable band-pass filter, which is stable up to about 7 kHz. */
export function renderNoise(voice: Voice, resonance = 1): Float32Array {
  const getRandom = createRandom(JSON.stringify(voice));
  let lowPass = 0;
  let bandPass = 0;
  return renderVoice(voice, radiansPerSample => {
    lowPass += radiansPerSample * bandPass;
    bandPass +=
      radiansPerSample *
      (getJitter(getRandom, 1) - lowPass - bandPass / resonance);
    return bandPass / Math.sqrt(radiansPerSample * resonance);
  });
}

/** A struck object: each further mode is quieter and shorter. */
export function renderStrike(
  modesHertz: readonly number[],
  seconds: number,
  delaySeconds = 0,
): Float32Array {
  return sumSamples(
    ...modesHertz.map((hertz, index) =>
      renderTone({
        seconds: seconds * 0.7 ** index,
        getHertz: createGlide(hertz),
        getGain: createDecay(0.65 ** index),
        delaySeconds,
      }),
    ),
    renderNoise({
      seconds: 0.02,
      getHertz: createGlide(2200),
      getGain: createDecay(0.8),
      delaySeconds,
    }),
  );
}

/** Bubbles are short tones that rise in pitch. */
export function renderBubbles(
  bubbleCount: number,
  seconds: number,
  minHertz: number,
  getGain: Curve,
): Float32Array {
  const getRandom = createRandom(`bubbles ${bubbleCount}`);
  return sumSamples(
    ...Array.from({ length: bubbleCount }, (_, index) => {
      const progress = (index + getRandom()) / bubbleCount;
      const hertz = minHertz * 3 ** getRandom();
      return renderTone({
        seconds: 70 / hertz,
        getHertz: createGlide(hertz, hertz * 2.4),
        getGain: createDecay(getGain(progress)),
        delaySeconds: progress * seconds,
      });
    }),
  );
}
