import type { VoiceEffect } from '../project/schema/audio-clip';
import { type AudioSignal, downmixToMono, type Samples } from './audio-signal';
import { shiftPitch } from './shift-pitch';

/** A fifth up and a fourth down. */
const HIGH_PITCH_RATIO = 1.5;
const DEEP_PITCH_RATIO = 0.75;

const ROBOT_CARRIER_HZ = 50;
const ROBOT_DELAY_SECONDS = 0.009;
/** Their squares sum to 2, which restores the power that ring modulation halves. */
const ROBOT_TAP_GAINS = [1, 0.8, 0.6];

/** `input` begins `2 * delay` samples before `startSample`. */
function modulateSamples(
  input: Samples,
  startSample: number,
  delay: number,
  sampleRate: number,
): Float32Array {
  const [directGain, firstEchoGain, secondEchoGain] = ROBOT_TAP_GAINS;
  const radiansPerSample = (2 * Math.PI * ROBOT_CARRIER_HZ) / sampleRate;
  const output = new Float32Array(input.length - 2 * delay);
  for (let index = 0; index < output.length; index++) {
    const filtered =
      directGain * input[index + 2 * delay] +
      firstEchoGain * input[index + delay] +
      secondEchoGain * input[index];
    output[index] =
      filtered * Math.sin((startSample + index) * radiansPerSample);
  }
  return output;
}

/** A comb filter, for a metallic timbre, followed by a ring modulator. */
function applyRobotEffect(signal: AudioSignal): AudioSignal {
  const delay = Math.round(ROBOT_DELAY_SECONDS * signal.sampleRate);
  return {
    ...signal,
    async readSamples(startSample, sampleCount) {
      const input = await signal.readSamples(
        startSample - 2 * delay,
        sampleCount + 2 * delay,
      );
      return modulateSamples(input, startSample, delay, signal.sampleRate);
    },
  };
}

/** Every effect keeps the duration, so the mouth keyframes stay valid. */
export function applyVoiceEffect(
  signal: AudioSignal,
  effect: VoiceEffect,
): AudioSignal {
  switch (effect) {
    case 'none':
      return signal;
    case 'high':
      return shiftPitch(downmixToMono(signal), HIGH_PITCH_RATIO);
    case 'deep':
      return shiftPitch(downmixToMono(signal), DEEP_PITCH_RATIO);
    case 'robot':
      return applyRobotEffect(downmixToMono(signal));
  }
}
