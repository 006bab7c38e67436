import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { MIX_SAMPLE_RATE } from '../../../src/audio/mix-plan';
import {
  convertSecondsToSamples,
  fadeOutSamples,
  normalizeLoudness,
  type PcmBuffer,
  sumSamples,
} from './audio-buffer';
import { encodeMidi } from './encode-midi';
import { getScoreSeconds, listNotes } from './list-notes';
import type { Score } from './score';

/** Always named: fluidsynth's default soundfont can have another licence. */
const SOUNDFONT_PATH =
  process.env.SOUNDFONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const WORK_DIRECTORY = 'build/audio';
const CHANNEL_COUNT = 2;
const DC_FILTER_COEFFICIENT = (2 * Math.PI * 20) / MIX_SAMPLE_RATE;
const STEM_REFERENCE_LUFS = -23;
const SYNTHESIZER_SETTINGS = [
  'synth.dynamic-sample-loading=1',
  'synth.chorus.active=0',
  'synth.reverb.room-size=0.6',
  'synth.reverb.damp=0.4',
  'synth.reverb.width=0.9',
  'synth.reverb.level=0.7',
  `synth.sample-rate=${MIX_SAMPLE_RATE}`,
  'audio.file.type=raw',
  'audio.file.format=float',
];

/** A one-pole high-pass filter at about 20 Hz: some of the soundfont's samples have a DC offset. */
function removeDcOffset(samples: Float32Array): Float32Array {
  const channelOffsets = new Float64Array(CHANNEL_COUNT);
  return samples.map((sample, index) => {
    const channel = index % CHANNEL_COUNT;
    channelOffsets[channel] +=
      DC_FILTER_COEFFICIENT * (sample - channelOffsets[channel]);
    return sample - channelOffsets[channel];
  });
}

function renderMidi(midi: Uint8Array): PcmBuffer {
  const midiPath = `${WORK_DIRECTORY}/stem.mid`;
  const outputPath = `${WORK_DIRECTORY}/stem.raw`;
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  writeFileSync(midiPath, midi);
  const settings = SYNTHESIZER_SETTINGS.flatMap(setting => ['-o', setting]);
  execFileSync('fluidsynth', [
    '-niq',
    ...settings,
    '-F',
    outputPath,
    SOUNDFONT_PATH,
    midiPath,
  ]);
  return {
    samples: removeDcOffset(
      new Float32Array(new Uint8Array(readFileSync(outputPath)).buffer),
    ),
    channelCount: CHANNEL_COUNT,
  };
}

/**
 * Renders `score` and `tailSeconds` of its decay. Each instrument is rendered
 * alone and set to its `levelDb`, because the presets differ widely in level.
 */
export function renderScore(score: Score, tailSeconds: number): PcmBuffer {
  const durationSeconds = getScoreSeconds(score) + tailSeconds;
  const stems = Object.entries(score.instruments).map(([name, instrument]) => {
    const stem = renderMidi(
      encodeMidi(instrument, listNotes(score, name), durationSeconds),
    );
    return normalizeLoudness(stem, STEM_REFERENCE_LUFS + instrument.levelDb)
      .samples;
  });
  const samples = sumSamples(...stems).subarray(
    0,
    convertSecondsToSamples(durationSeconds) * CHANNEL_COUNT,
  );
  const fadeLength = convertSecondsToSamples(tailSeconds / 2) * CHANNEL_COUNT;
  return {
    samples: fadeOutSamples(samples, fadeLength),
    channelCount: CHANNEL_COUNT,
  };
}
