import { readFileSync } from 'node:fs';
import { type AudioSignal, FULL_SCALE } from '../../src/audio/audio-signal';
import { encodePcm, encodeWavHeader, openWav } from '../../src/audio/wav';

/** 16 kHz mono, from espeak-ng: 0.4 s of silence, a phrase, 0.7 s of silence, a phrase, 0.6 s of silence. */
export const SPEECH_PATH = 'test/fixtures/synthesized-speech.wav';

/** Returns a fraction of full scale. */
type SampleFunction = (seconds: number) => number;

export function createSine(hertz: number, amplitude = 0.5): SampleFunction {
  return seconds => amplitude * Math.sin(2 * Math.PI * hertz * seconds);
}

export function buildWav(
  durationSeconds: number,
  getSample: SampleFunction,
  { sampleRate = 44100, channelCount = 1 } = {},
) {
  const sampleCount = Math.round(durationSeconds * sampleRate);
  const samples = new Float32Array(sampleCount * channelCount).map(
    (_, index) =>
      FULL_SCALE * getSample(((index / channelCount) | 0) / sampleRate),
  );
  return Buffer.concat([
    encodeWavHeader({ sampleRate, channelCount, sampleCount }),
    encodePcm(samples),
  ]);
}

export function openWavBytes(bytes: Uint8Array) {
  return openWav(async (offset, byteLength) =>
    bytes.subarray(offset, offset + byteLength),
  );
}

export function buildSignal(...parameters: Parameters<typeof buildWav>) {
  return openWavBytes(buildWav(...parameters));
}

export function readSpeechWav() {
  return readFileSync(SPEECH_PATH);
}

/** Reads all of `signal` in consecutive blocks. */
export async function readSignal(
  signal: AudioSignal,
  blockLength = signal.sampleRate,
) {
  const samples = new Float32Array(signal.sampleCount * signal.channelCount);
  for (let start = 0; start < signal.sampleCount; start += blockLength) {
    const block = await signal.readSamples(
      start,
      Math.min(blockLength, signal.sampleCount - start),
    );
    samples.set(block, start * signal.channelCount);
  }
  return samples;
}

/** Returns a fraction of full scale. */
export function getPeak(samples: Float32Array) {
  return (
    Math.sqrt(
      samples.reduce(
        (maximum, sample) => (sample ** 2 > maximum ? sample ** 2 : maximum),
        0,
      ),
    ) / FULL_SCALE
  );
}

export function getMaxDifference(first: Float32Array, second: Float32Array) {
  return getPeak(first.map((sample, index) => sample - second[index]));
}
