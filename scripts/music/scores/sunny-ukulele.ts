import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const VERSE_PROGRESSION = 'C | Am | F | G | C | Am | F G | C';
const VERSE = `
  E5 G5:2 E5 G5:2 C6:2 | B5 A5:2 E5 A5:3 r | F5 A5:2 F5 A5:2 C6 A5 | G5:3 F5 D5:3 r |
  E5 G5:2 E5 G5:2 C6:2 | D6 C6:2 B5 A5:2 G5:2 | A5 C6:2 A5 G5 F5 D5:2 | C5:4 r:4`;
const BRIDGE = `
  A5:3 G5 A5:2 C6:2 | B5:3 A5 G5:4 | G5:3 E5 G5:2 B5:2 | A5:3 G5 E5:4 |
  F5:2 E5 F5 A5:2 F5:2 | F#5:2 A5:2 D6:2 C6:2 | B5:2 G5:2 A5:2 B5:2 | G5:3 r F5 E5 D5:2`;
const RHYTHM_SECTION = {
  ukulele: 'all:2 all! up?:2 up? all! up?',
  bass: 'b1:3 b1? b2:3 r | b1:3 b1? b2:2 b1:2 | b1:3 b1? b1:2 b2:2 | b1:2 r b1? b2:2 b3:2',
  shaker: 'shaker shaker? shaker! shaker? shaker shaker? shaker! shaker?',
  drums: 'kick:2 rim:2 kick kick? rim:2',
};
const CLAPS = 'kick:2 clap:2 kick:2 clap:2 | kick:2 clap clap? kick:2 clap:2';

export const sunnyUkulele: MusicSource = {
  id: 'sunny-ukulele',
  title: { en: 'Sunny Ukulele', de: 'Sonnige Ukulele' },
  mood: { en: 'Cheerful', de: 'Fröhlich' },
  color: '#FFD44A',
  proOnly: false,
  beatsPerMinute: 126,
  beatsPerBar: 4,
  stepsPerBeat: 2,
  swing: 0.2,
  chords: {
    C: 'C2 G2 E2 / G4 C4 E4 C5',
    Am: 'A1 E2 C2 / A4 C4 E4',
    F: 'F2 C2 A1 / A4 C4 F4',
    G: 'G2 D2 B1 / G4 D4 B4',
    G7: 'G2 D2 B1 / G4 D4 F4 B4',
    Em: 'E2 B1 G2 / G4 E4 B4',
    Dm: 'D2 A1 F2 / A4 D4 F4',
    D7: 'D2 A2 F#2 / A4 D4 F#4 C5',
  },
  instruments: {
    ocarina: { preset: PRESETS.ocarina, levelDb: 0, reverb: 0.4 },
    marimba: { preset: PRESETS.marimba, levelDb: -1, pan: 0.15 },
    glockenspiel: { preset: PRESETS.glockenspiel, levelDb: -8, pan: 0.4 },
    ukulele: {
      preset: PRESETS.ukulele,
      levelDb: -2,
      pan: -0.3,
      strumSeconds: 0.011,
    },
    bass: { preset: PRESETS.acousticBass, levelDb: -5, reverb: 0.05 },
    shaker: { preset: PRESETS.standardKit, levelDb: -17 },
    drums: { preset: PRESETS.standardKit, levelDb: -10 },
  },
  sections: [
    {
      progression: VERSE_PROGRESSION,
      parts: { ...RHYTHM_SECTION, marimba: VERSE },
    },
    {
      progression: 'F | G | Em | Am | Dm | D7 | G | G7',
      parts: { ...RHYTHM_SECTION, ocarina: BRIDGE },
    },
    {
      progression: VERSE_PROGRESSION,
      parts: {
        ...RHYTHM_SECTION,
        ocarina: VERSE,
        glockenspiel: VERSE,
        drums: CLAPS,
      },
    },
  ],
};
