import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const THEME = `
  D4:3 A4:5 A4 G4 F#4 G4 | E4:6 C4:3 E4:2 G4 | B4:3 D5:5 B4 A4 G4 B4 | A4:9 r:3 |
  B4:3 F#4:5 F#4 B4 C#5 D5 | D5:6 B4:3 G4:2 B4 | E5:3 D5:2 B4 C#5:3 A4:2 C#5 | D5:9 r:3`;
const CLIMAX = `
  F5:6 D5:3 Bb4:2 D5 | C5:6 A4:3 F4:3 | G4:3 Bb4:3 D5:3 G5:3 | F5:5 E5 D5:6 |
  D5:3 F5:5 F5 F5 E5 D5 | E5:3 G5:5 G5 G5 F5 E5 | A5!:9 E5. E5. E5. | E5:3 C#5:3 A4:3 r:3`;
const MARCH = {
  strings: 'all!.:2 all all.:2 all all!.:2 all all all all',
  bass: 'b1!:3 b1.:2 b1 b1:3 b1.:3',
  timpani: 'b2!:6 b2?:6 | b2:9 b2? b2? b2',
  drums: `
    kick+snare:2 snare? snare:2 snare? kick+snare:3 snare? snare? snare? |
    kick+snare:3 snare? snare? snare? kick+snare:3 snare:3`,
};

export const braveQuest: MusicSource = {
  id: 'brave-quest',
  title: { en: 'Brave Quest', de: 'Heldenreise' },
  mood: { en: 'Adventurous', de: 'Abenteuerlich' },
  color: '#FFB45E',
  proOnly: true,
  beatsPerMinute: 108,
  beatsPerBar: 4,
  stepsPerBeat: 3,
  chords: {
    D: 'D2 D3 / D3 A3 D4 F#4',
    C: 'C2 C3 / E3 G3 C4 E4',
    G: 'G1 G2 / D3 G3 B3 D4',
    Bm: 'B1 B2 / D3 F#3 B3 D4',
    Em: 'E2 B2 / E3 G3 B3 E4',
    A: 'A1 A2 / E3 A3 C#4 E4',
    Asus: 'A1 A2 / E3 A3 D4 E4',
    Bb: 'Bb1 Bb2 / F3 Bb3 D4 F4',
    F: 'F2 F2 / F3 A3 C4 F4',
    Gm: 'G2 G2 / G3 Bb3 D4 G4',
    Dm: 'D2 D3 / F3 A3 D4 F4',
  },
  instruments: {
    horn: { preset: PRESETS.frenchHorn, levelDb: 1, pan: -0.15, reverb: 0.7 },
    trumpet: { preset: PRESETS.trumpet, levelDb: 0, pan: 0.15, reverb: 0.7 },
    trombones: {
      preset: PRESETS.trombone,
      levelDb: -8,
      pan: 0.35,
      reverb: 0.6,
    },
    strings: { preset: PRESETS.strings, levelDb: -4, pan: -0.25, reverb: 0.5 },
    bass: { preset: PRESETS.contrabass, levelDb: -6, pan: 0.1 },
    timpani: { preset: PRESETS.timpani, levelDb: -9, reverb: 0.6 },
    cymbal: { preset: PRESETS.standardKit, levelDb: -11, reverb: 0.6 },
    drums: { preset: PRESETS.standardKit, levelDb: -10, reverb: 0.6 },
  },
  sections: [
    {
      progression: 'D | C | G | D | Bm | G | Em A | D',
      parts: { ...MARCH, horn: THEME },
    },
    {
      progression: 'Bb | F | Gm | Dm | Bb | C | Asus | A',
      parts: {
        ...MARCH,
        trumpet: CLIMAX,
        trombones: 'v1+v3:12',
        cymbal: 'crash:12 | r:12 | r:12 | r:12',
      },
    },
  ],
};
