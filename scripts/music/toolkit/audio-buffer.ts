import { spawnSync } from 'node:child_process';
import { type AudioSignal, FULL_SCALE } from '../../../src/audio/audio-signal';
import { MIX_SAMPLE_RATE } from '../../../src/audio/mix-plan';

/** Interleaved samples from -1 to 1, at `MIX_SAMPLE_RATE`. */
export interface PcmBuffer {
  samples: Float32Array;
  channelCount: number;
}

export function convertSecondsToSamples(seconds: number): number {
  return Math.round(seconds * MIX_SAMPLE_RATE);
}

export function scaleSamples(
  samples: Float32Array,
  gain: number,
): Float32Array {
  return samples.map(sample => sample * gain);
}

/** The result is as long as the longest of `layers`. */
export function sumSamples(...layers: Float32Array[]): Float32Array {
  const output = new Float32Array(
    Math.max(...layers.map(layer => layer.length)),
  );
  for (const layer of layers) {
    for (let index = 0; index < layer.length; index++) {
      output[index] += layer[index];
    }
  }
  return output;
}

/** Fades the last `fadeLength` elements of `samples` to zero. */
export function fadeOutSamples(
  samples: Float32Array,
  fadeLength: number,
): Float32Array {
  return samples.map(
    (sample, index) =>
      sample * Math.min(1, (samples.length - 1 - index) / fadeLength),
  );
}

export function createSignal({
  samples,
  channelCount,
}: PcmBuffer): AudioSignal {
  return {
    sampleRate: MIX_SAMPLE_RATE,
    channelCount,
    sampleCount: samples.length / channelCount,
    readSamples: async (startSample, sampleCount) =>
      scaleSamples(
        samples.subarray(
          startSample * channelCount,
          (startSample + sampleCount) * channelCount,
        ),
        FULL_SCALE,
      ),
  };
}

/** Returns ffmpeg's log. */
function runFfmpeg(
  { samples, channelCount }: PcmBuffer,
  outputArguments: readonly string[],
): string {
  const inputArguments =
    `-hide_banner -y -f f32le -ar ${MIX_SAMPLE_RATE} -ac ${channelCount} -i -`.split(
      ' ',
    );
  const { status, stderr, error } = spawnSync(
    'ffmpeg',
    [...inputArguments, ...outputArguments],
    {
      input: samples,
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    throw new Error(`ffmpeg exited with status ${status}: ${stderr}`, {
      cause: error,
    });
  }
  return stderr;
}

/** Scales `buffer` to an integrated loudness (EBU R 128), which ignores silent passages. */
export function normalizeLoudness(
  buffer: PcmBuffer,
  targetLufs: number,
): PcmBuffer {
  const log = runFfmpeg(buffer, [
    '-af',
    'ebur128=framelog=verbose',
    '-f',
    'null',
    '-',
  ]);
  const loudnessLufs = Number(/I:\s+(\S+) LUFS/.exec(log)?.[1]);
  return {
    ...buffer,
    samples: scaleSamples(
      buffer.samples,
      10 ** ((targetLufs - loudnessLufs) / 20),
    ),
  };
}

export function writeM4aFile(buffer: PcmBuffer, outputPath: string): void {
  runFfmpeg(buffer, ['-c:a', 'aac', '-b:a', '128k', '-bitexact', outputPath]);
}
