import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const FIRST_PHRASE = `
  A5:3 G5 F5:2 | E5:2 A5:2 C6:2 | D6:3 C6 Bb5:2 | A5:4 F5:2 |
  G5:3 A5 Bb5:2 | A5:2 F5:2 D5:2 | F5:2 G5:2 A5:2 | G5:6`;
const SECOND_PHRASE = `
  A5:3 G5 F5:2 | Eb5:2 A5:2 C6:2 | D6:3 E6 F6:2 | Db6:4 Bb5:2 |
  A5:3 Bb5 C6:2 | Bb5:2 A5:2 G5:2 | F5:6 | r:2 C5?:2 G5?:2`;
const ACCOMPANIMENT = {
  harp: 'v1 v2? v3? v4 v3? v2?',
  bass: 'b1:6',
  percussion: 'triangle?:2 shaker?:2 shaker?:2 | r:2 shaker?:2 shaker?:2',
};

export const pillowWaltz: MusicSource = {
  id: 'pillow-waltz',
  title: { en: 'Pillow Waltz', de: 'Kissenwalzer' },
  mood: { en: 'Sleepy', de: 'Verträumt' },
  color: '#9FD8F5',
  proOnly: false,
  beatsPerMinute: 84,
  beatsPerBar: 3,
  stepsPerBeat: 2,
  chords: {
    F: 'F2 / F3 A3 C4 F4',
    F7: 'F2 / F3 A3 C4 Eb4',
    'F/C': 'C2 / F3 A3 C4 F4',
    Am: 'A2 / E3 A3 C4 E4',
    Bb: 'Bb2 / F3 Bb3 D4 F4',
    Bbm: 'Bb1 / F3 Bb3 Db4 F4',
    Gm: 'G2 / G3 Bb3 D4 G4',
    Dm: 'D2 / F3 A3 D4 F4',
    G7: 'G2 / G3 B3 D4 F4',
    C7: 'C2 / G3 Bb3 C4 E4',
  },
  instruments: {
    musicBox: { preset: PRESETS.musicBox, levelDb: 0, pan: 0.1, reverb: 0.7 },
    flute: {
      preset: PRESETS.flute,
      levelDb: -5,
      pan: 0.25,
      reverb: 0.7,
      transposeSemitones: -12,
    },
    harp: { preset: PRESETS.harp, levelDb: -4, pan: -0.35, reverb: 0.6 },
    strings: { preset: PRESETS.slowStrings, levelDb: -11, reverb: 0.8 },
    bass: { preset: PRESETS.acousticBass, levelDb: -8 },
    percussion: { preset: PRESETS.standardKit, levelDb: -20, reverb: 0.6 },
  },
  sections: [
    {
      progression: 'F | Am | Bb | F | Gm | Dm | G7 | C7',
      parts: { ...ACCOMPANIMENT, musicBox: FIRST_PHRASE },
    },
    {
      progression: 'F | F7 | Bb | Bbm | F/C | C7 | F | C7',
      parts: {
        ...ACCOMPANIMENT,
        musicBox: SECOND_PHRASE,
        flute: SECOND_PHRASE,
        strings: 'all:6',
      },
    },
  ],
};
