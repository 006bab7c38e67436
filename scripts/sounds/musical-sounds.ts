import { PRESETS } from '../music/toolkit/general-midi';
import { renderScore } from '../music/toolkit/render-score';
import type { Instrument } from '../music/toolkit/score';
import type { SoundSource } from './synthesis';

const TAIL_SECONDS = 0.7;

/** Renders one bar in sixteenth notes. Each instrument is centred, so the left channel serves as mono. */
function renderBar(
  beatsPerMinute: number,
  beatsPerBar: number,
  parts: (Instrument & { notation: string })[],
): Float32Array {
  const { samples, channelCount } = renderScore(
    {
      beatsPerMinute,
      beatsPerBar,
      stepsPerBeat: 4,
      instruments: Object.fromEntries(parts.entries()),
      sections: [
        {
          parts: Object.fromEntries(parts.map(part => part.notation).entries()),
        },
      ],
    },
    TAIL_SECONDS,
  );
  return samples.filter((_, index) => index % channelCount === 0);
}

export const MUSICAL_SOUNDS: SoundSource[] = [
  {
    id: 'sparkle',
    title: { en: 'Sparkle', de: 'Zauber' },
    renderSamples: () =>
      renderBar(260, 4, [
        {
          preset: PRESETS.celesta,
          levelDb: 0,
          reverb: 1,
          notation: 'C6 E6 G6 D6 A6 C7 G6 D7 E7 G7 C8:6',
        },
        {
          preset: PRESETS.harp,
          levelDb: -4,
          reverb: 1,
          notation: 'C5 D5 E5 G5 A5 C6 D6 E6 G6 A6 C7:6',
        },
      ]),
  },
  {
    id: 'ta-da',
    title: { en: 'Ta-da', de: 'Tada' },
    renderSamples: () =>
      renderBar(140, 3, [
        {
          preset: PRESETS.brass,
          levelDb: 0,
          reverb: 0.6,
          notation: 'C3+G4+C5+E5.!:2 C3+G4+C5+E5+G5!:10',
        },
        {
          preset: PRESETS.standardKit,
          levelDb: -7,
          notation: 'snare:2 kick+crash!:10',
        },
      ]),
  },
  {
    id: 'oh-no',
    title: { en: 'Oh no', de: 'Oje' },
    renderSamples: () =>
      renderBar(140, 6, [
        {
          preset: PRESETS.trombone,
          levelDb: 0,
          notation: 'D4!:4 Db4!:4 C4!:4 B3!:12',
        },
      ]),
  },
  {
    id: 'drum-roll',
    title: { en: 'Drum roll', de: 'Wirbel' },
    renderSamples: () =>
      renderBar(320, 12, [
        {
          preset: PRESETS.standardKit,
          levelDb: 0,
          reverb: 0.6,
          notation: `${'snare? '.repeat(20)}${'snare '.repeat(12)}kick+snare+crash!:16`,
        },
      ]),
  },
  {
    id: 'punchline',
    title: { en: 'Punchline', de: 'Pointe' },
    renderSamples: () =>
      renderBar(110, 2, [
        {
          preset: PRESETS.standardKit,
          levelDb: 0,
          notation: 'snare lowTom+kick!:2 kick+splash!:5',
        },
      ]),
  },
  {
    id: 'suspense',
    title: { en: 'Suspense', de: 'Spannung' },
    renderSamples: () =>
      renderBar(120, 4, [
        {
          preset: PRESETS.brass,
          levelDb: 0,
          reverb: 0.7,
          notation: 'Eb3+Eb4!:3 C3+C4!:3 F#2+F#3+C4+Eb4+F#4!:10',
        },
        {
          preset: PRESETS.timpani,
          levelDb: -4,
          notation: 'Eb3!:3 C3!:3 F#2!:10',
        },
      ]),
  },
];
