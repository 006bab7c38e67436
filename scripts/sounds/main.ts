// Usage: npm run bake:sounds. Needs ffmpeg, fluidsynth and the FluidR3_GM soundfont.
import { computeWaveform, measureLevels } from '../../src/audio/levels';
import { MIX_SAMPLE_RATE } from '../../src/audio/mix-plan';
import type { Sound } from '../../src/catalog/sounds';
import {
  convertSecondsToSamples,
  createSignal,
  scaleSamples,
  sumSamples,
} from '../music/toolkit/audio-buffer';
import { type BakedAudio, writeCatalog } from '../music/toolkit/write-catalog';
import { ACTION_SOUNDS } from './action-sounds';
import { MUSICAL_SOUNDS } from './musical-sounds';
import { OBJECT_SOUNDS } from './object-sounds';
import type { SoundSource } from './synthesis';

const LEVELS_PER_SECOND = 30;
/** The RMS of the loudest window: that of a stressed syllable. */
const TARGET_RMS = 0.2;
const MAX_PEAK = 0.75;
/** A shorter clip would be too narrow to grab on the timeline. */
const MIN_SECONDS = 0.4;

async function bakeSound({
  id,
  title,
  renderSamples,
}: SoundSource): Promise<BakedAudio<Omit<Sound, 'asset'>>> {
  console.log(`Baking sounds/${id}`);
  const samples = sumSamples(
    renderSamples(),
    new Float32Array(convertSecondsToSamples(MIN_SECONDS)),
  );
  const levels = await measureLevels(
    createSignal({ samples, channelCount: 1 }),
    LEVELS_PER_SECOND,
  );
  const gain = Math.min(
    ...levels.flatMap(({ rms, peak }) => [TARGET_RMS / rms, MAX_PEAK / peak]),
  );
  const durationMs = Math.round((samples.length * 1000) / MIX_SAMPLE_RATE);
  return {
    entry: { id, title, durationMs, waveform: computeWaveform(levels) },
    buffer: { samples: scaleSamples(samples, gain), channelCount: 1 },
  };
}

Promise.all(
  [...ACTION_SOUNDS, ...OBJECT_SOUNDS, ...MUSICAL_SOUNDS].map(bakeSound),
).then(items => writeCatalog('sounds', items));
