// Usage: npm run bake:music. Needs ffmpeg, fluidsynth and the FluidR3_GM soundfont.
import { computeWaveform, measureLevels } from '../../src/audio/levels';
import type { MusicTrack } from '../../src/catalog/music';
import { braveQuest } from './scores/brave-quest';
import { circusParade } from './scores/circus-parade';
import { discoSocks } from './scores/disco-socks';
import { moonDrift } from './scores/moon-drift';
import { pillowWaltz } from './scores/pillow-waltz';
import { rainyWindow } from './scores/rainy-window';
import { sneakySteps } from './scores/sneaky-steps';
import { sunnyUkulele } from './scores/sunny-ukulele';
import {
  convertSecondsToSamples,
  createSignal,
  normalizeLoudness,
  type PcmBuffer,
} from './toolkit/audio-buffer';
import { getScoreSeconds } from './toolkit/list-notes';
import { renderScore } from './toolkit/render-score';
import type { MusicSource } from './toolkit/score';
import { type BakedAudio, writeCatalog } from './toolkit/write-catalog';

/** In display order. */
const SOURCES = [
  sunnyUkulele,
  sneakySteps,
  pillowWaltz,
  circusParade,
  braveQuest,
  discoSocks,
  moonDrift,
  rainyWindow,
];
const TARGET_LUFS = -19;
const TAIL_SECONDS = 2;
/** Periodic audio on both sides of the loop, so that a decoder's priming delay cannot break the seam. */
const LOOP_MARGIN_SECONDS = 0.25;
const WAVEFORM_LEVELS_PER_SECOND = 12;
const WAVEFORM_LEVEL_COUNT = 24;

/** Starts `buffer` again after `periodLength` samples, over its own decay, and cuts it at `sampleCount`. */
function appendRepeat(
  { samples, channelCount }: PcmBuffer,
  periodLength: number,
  sampleCount: number,
): PcmBuffer {
  return {
    channelCount,
    samples: new Float32Array(sampleCount * channelCount).map(
      (_, index) =>
        (samples[index] ?? 0) +
        (samples[index - periodLength * channelCount] ?? 0),
    ),
  };
}

/** Music varies little in level, so the contrast is raised to show its beat. */
async function computeOpeningWaveform(buffer: PcmBuffer): Promise<number[]> {
  const allLevels = await measureLevels(
    createSignal(buffer),
    WAVEFORM_LEVELS_PER_SECOND,
  );
  const levels = allLevels.slice(0, WAVEFORM_LEVEL_COUNT);
  const floorRms = 0.95 * Math.min(...levels.map(level => level.rms));
  return computeWaveform(
    levels.map(level => ({ ...level, rms: level.rms - floorRms })),
  );
}

async function bakeTrack(
  source: MusicSource,
): Promise<BakedAudio<Omit<MusicTrack, 'asset'>>> {
  const { id, title, mood, color, proOnly } = source;
  console.log(`Baking music/${id}`);
  const periodSeconds = getScoreSeconds(source);
  const periodLength = convertSecondsToSamples(periodSeconds);
  const startSample = convertSecondsToSamples(
    TAIL_SECONDS + LOOP_MARGIN_SECONDS,
  );
  const loop = { startSample, endSample: startSample + periodLength };
  const sampleCount =
    loop.endSample + convertSecondsToSamples(LOOP_MARGIN_SECONDS);
  const buffer = normalizeLoudness(
    appendRepeat(renderScore(source, TAIL_SECONDS), periodLength, sampleCount),
    TARGET_LUFS,
  );
  const waveform = await computeOpeningWaveform(buffer);
  const durationMs = Math.round(periodSeconds * 1000);
  return {
    buffer,
    entry: { id, title, mood, color, proOnly, durationMs, loop, waveform },
  };
}

Promise.all(SOURCES.map(bakeTrack)).then(items => writeCatalog('music', items));
