import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const POLKA_PROGRESSION = 'F | F | Gm | C7 | F | D7 | G7 C7 | F';
const POLKA = `
  C5 B4 C5 D5 C5.:2 A4.:2 | F5.:2 C5.:2 A4:4 | Bb4 A4 Bb4 C5 D5.:2 G5.:2 | E5.:2 C5.:2 G4:4 |
  C5 B4 C5 D5 C5.:2 F5.:2 | A5.:2 F#5.:2 D5:4 | G5 F5 D5 B4 C5 E5 G5 E5 | F5.:2 C5.:2 F5.!:2 r:2`;
const TRIO_PROGRESSION = 'Bb | Bdim | F | D7 | G7 | G7 | C7 | C7';
const TRIO = `
  D5:6 F5:2 | F5:2 D5:2 B4:2 D5:2 | C5:6 F5:2 | F#5:4 A5:4 |
  G5:3 F5 D5:2 B4:2 | G4:2 B4:2 D5:2 F5:2 | E5.:2 G5.:2 C5.:2 r:2 | G5 F#5 F5 E5 Eb5 D5 Db5 r`;
const TRIO_COUNTERMELODY =
  'F3:8 | Ab3:8 | A3:8 | C4:4 A3:4 | B3:8 | D4:4 B3:4 | C4.:2 Bb3.:2 G3.:2 r:2 | C3!:2 r:6';
const OOM_PAH = {
  tuba: 'b1:2 r:2 b2:2 r:2',
  accordion: 'r:2 all.:2 r:2 all.:2',
  drums: `
    kick:2 snare:2 kick:2 snare:2 | kick:2 snare:2 kick:2 snare? snare? |
    kick:2 snare:2 kick:2 snare:2 | kick:2 snare? snare? kick+splash:4`,
};

export const circusParade: MusicSource = {
  id: 'circus-parade',
  title: { en: 'Circus Parade', de: 'Zirkusparade' },
  mood: { en: 'Silly', de: 'Albern' },
  color: '#FF9A85',
  proOnly: true,
  beatsPerMinute: 126,
  beatsPerBar: 2,
  stepsPerBeat: 4,
  chords: {
    F: 'F2 C2 / A3 C4 F4',
    Gm: 'G2 D2 / Bb3 D4 G4',
    C7: 'G2 C2 / Bb3 C4 E4',
    D7: 'D2 F#2 / A3 C4 F#4',
    G7: 'G2 D2 / B3 D4 F4',
    Bb: 'Bb2 F2 / Bb3 D4 F4',
    Bdim: 'B2 F2 / Ab3 D4 F4',
  },
  instruments: {
    clarinet: { preset: PRESETS.clarinet, levelDb: 0, pan: -0.15 },
    trumpet: { preset: PRESETS.trumpet, levelDb: 0, pan: 0.15, reverb: 0.45 },
    xylophone: {
      preset: PRESETS.xylophone,
      levelDb: -6,
      pan: 0.4,
      transposeSemitones: 12,
    },
    trombone: { preset: PRESETS.trombone, levelDb: -6, pan: -0.3 },
    accordion: { preset: PRESETS.accordion, levelDb: -6, pan: -0.35 },
    tuba: { preset: PRESETS.tuba, levelDb: -4, reverb: 0.15 },
    drums: { preset: PRESETS.standardKit, levelDb: -9 },
  },
  sections: [
    { progression: POLKA_PROGRESSION, parts: { ...OOM_PAH, clarinet: POLKA } },
    {
      progression: POLKA_PROGRESSION,
      parts: { ...OOM_PAH, clarinet: POLKA, xylophone: POLKA },
    },
    { progression: TRIO_PROGRESSION, parts: { ...OOM_PAH, trumpet: TRIO } },
    {
      progression: TRIO_PROGRESSION,
      parts: { ...OOM_PAH, clarinet: TRIO, trombone: TRIO_COUNTERMELODY },
    },
    {
      progression: POLKA_PROGRESSION,
      parts: { ...OOM_PAH, trumpet: POLKA, xylophone: POLKA },
    },
  ],
};
