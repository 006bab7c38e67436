import { memoizeByReference } from '../project/memoize-by-reference';
import type { AudioSignal, SampleRange, Samples } from './audio-signal';
import { limitPeaks } from './limiter';
import {
  type AudioSource,
  MIX_SAMPLE_RATE,
  type MixClip,
  type MixPlan,
} from './mix-plan';
import { createSoundtrackEnvelope } from './soundtrack-gain';
import { applyVoiceEffect } from './voice-effects';

export const MIX_CHANNEL_COUNT = 2;
/** 20 ms. An envelope is evaluated at this interval and is linear in between. */
const RAMP_LENGTH = 882;
/** 5 ms. */
const EDGE_FADE_LENGTH = 220;

/** Resolves to a signal at `MIX_SAMPLE_RATE`, which for music repeats without end. */
export type OpenSource = (source: AudioSource) => Promise<AudioSignal>;

type Envelope = (sample: number) => number;

interface MixInput extends SampleRange {
  trimSampleCount: number;
  openSignal(): Promise<AudioSignal>;
  createEnvelope(range: SampleRange): Envelope;
}

interface InputBlock extends SampleRange {
  samples: Samples;
  channelCount: number;
}

/** Fades the end and a trimmed start, where a cut through the waveform would click. */
function getClipGain(clip: MixClip, sample: number): number {
  const startDistance =
    clip.trimSampleCount > 0 ? sample - clip.startSample : Infinity;
  const edgeDistance = Math.min(startDistance, clip.endSample - sample);
  return clip.gain * Math.min(1, edgeDistance / EDGE_FADE_LENGTH);
}

function listInputs(plan: MixPlan, openSource: OpenSource): MixInput[] {
  const inputs = plan.clips.map<MixInput>(clip => ({
    ...clip,
    openSignal: async () =>
      applyVoiceEffect(await openSource(clip.source), clip.voiceEffect),
    createEnvelope: () => sample => getClipGain(clip, sample),
  }));
  if (plan.soundtrack !== null) {
    const { musicId, volume } = plan.soundtrack;
    inputs.push({
      startSample: 0,
      endSample: plan.sampleCount,
      trimSampleCount: 0,
      openSignal: () => openSource({ kind: 'music', musicId }),
      createEnvelope(range) {
        const getGain = createSoundtrackEnvelope(plan, range);
        return sample => volume * getGain(sample);
      },
    });
  }
  return inputs;
}

/** Adds `block` to the stereo `output`, which starts at the same sample. Mono goes to both channels. */
function addBlock(
  output: Float32Array,
  block: InputBlock,
  getGain: Envelope,
): void {
  const { samples, channelCount, startSample, endSample } = block;
  const rightOffset = channelCount === 1 ? 0 : 1;
  let inputIndex = 0;
  let outputIndex = 0;
  for (
    let rampStart = startSample;
    rampStart < endSample;
    rampStart += RAMP_LENGTH
  ) {
    const rampEnd = Math.min(rampStart + RAMP_LENGTH, endSample);
    const inputEnd = (rampEnd - startSample) * channelCount;
    let gain = getGain(rampStart);
    const gainStep = (getGain(rampEnd) - gain) / (rampEnd - rampStart);
    for (; inputIndex < inputEnd; inputIndex += channelCount) {
      output[outputIndex++] += samples[inputIndex] * gain;
      output[outputIndex++] += samples[inputIndex + rightOffset] * gain;
      gain += gainStep;
    }
  }
}

/** Returns the stereo mix of `plan`. A source is opened when the first block that needs it is read. */
export function createMixSignal(
  plan: MixPlan,
  openSource: OpenSource,
): AudioSignal {
  const inputs = listInputs(plan, openSource);
  const getSignal = memoizeByReference((input: MixInput) => input.openSignal());

  async function readBlock(
    input: MixInput,
    range: SampleRange,
  ): Promise<InputBlock> {
    const signal = await getSignal(input);
    const samples = await signal.readSamples(
      range.startSample - input.startSample + input.trimSampleCount,
      range.endSample - range.startSample,
    );
    return { ...range, samples, channelCount: signal.channelCount };
  }

  return limitPeaks({
    sampleRate: MIX_SAMPLE_RATE,
    channelCount: MIX_CHANNEL_COUNT,
    sampleCount: plan.sampleCount,
    async readSamples(startSample, sampleCount) {
      const output = new Float32Array(sampleCount * MIX_CHANNEL_COUNT);
      for (const input of inputs) {
        const range = {
          startSample: Math.max(input.startSample, startSample),
          endSample: Math.min(input.endSample, startSample + sampleCount),
        };
        if (range.endSample > range.startSample) {
          addBlock(
            output.subarray(
              (range.startSample - startSample) * MIX_CHANNEL_COUNT,
            ),
            await readBlock(input, range),
            input.createEnvelope(range),
          );
        }
      }
      return output;
    },
  });
}
