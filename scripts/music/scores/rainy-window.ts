import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const FIRST_PHRASE = `
  B4:3 E5 G5:2 F#5 E5 | E5:8 | D5:3 G5 B5:2 A5 G5 | F#5:8 |
  E5:3 A5 C6:2 B5 A5 | B5:3 G5 E5:4 | A5:3 G5 F#5:2 E5:2 | D#5?:8`;
const SECOND_PHRASE = `
  G5:3 A5 B5:4 | A5:3 G5 F#5:2 A5:2 | D6:3 B5 F#5:2 A5:2 | G5:6 E5:2 |
  C6:3 B5 A5:2 E5:2 | G5:2 F#5:4 D#5:2 | E5:8 | r:8`;
const ACCOMPANIMENT = {
  leftHand: 'v1?:2 v2? v3? v4?:2 v3? v2?',
  bass: 'b1:6 b1?:2',
  drums: 'kick?:2 snare? shaker? shaker? kick? snare?:2',
};

export const rainyWindow: MusicSource = {
  id: 'rainy-window',
  title: { en: 'Rainy Window', de: 'Regen am Fenster' },
  mood: { en: 'Wistful', de: 'Wehmütig' },
  color: '#A9C1E8',
  proOnly: true,
  beatsPerMinute: 80,
  beatsPerBar: 4,
  stepsPerBeat: 2,
  chords: {
    Em: 'E2 / E3 B3 E4 G4',
    'Em/G': 'G1 / G3 B3 E4 G4',
    Cmaj7: 'C2 / C3 G3 B3 E4',
    G: 'G2 / D3 G3 B3 D4',
    D: 'D2 / D3 A3 D4 F#4',
    'D/F#': 'F#2 / D3 A3 D4 F#4',
    Am7: 'A1 / E3 A3 C4 G4',
    'F#m7b5': 'F#2 / F#3 A3 C4 E4',
    B7: 'B1 / F#3 A3 B3 D#4',
    Bm7: 'B1 / F#3 A3 B3 D4',
  },
  instruments: {
    rightHand: { preset: PRESETS.piano, levelDb: 0, reverb: 0.8 },
    clarinet: {
      preset: PRESETS.clarinet,
      levelDb: 0,
      pan: 0.15,
      reverb: 0.8,
      transposeSemitones: -12,
    },
    leftHand: { preset: PRESETS.piano, levelDb: -4, pan: -0.15, reverb: 0.8 },
    strings: { preset: PRESETS.slowStrings, levelDb: -9, reverb: 0.9 },
    cello: { preset: PRESETS.cello, levelDb: -8, pan: -0.35, reverb: 0.7 },
    bass: { preset: PRESETS.acousticBass, levelDb: -7 },
    drums: { preset: PRESETS.brushKit, levelDb: -17, reverb: 0.5 },
  },
  sections: [
    {
      progression: 'Em | Cmaj7 | G | D/F# | Am7 | Em/G | F#m7b5 | B7',
      parts: { ...ACCOMPANIMENT, rightHand: FIRST_PHRASE, strings: 'v2+v4?:8' },
    },
    {
      progression: 'Cmaj7 | D | Bm7 | Em | Am7 | B7 | Em | B7',
      parts: {
        ...ACCOMPANIMENT,
        clarinet: SECOND_PHRASE,
        rightHand:
          'r:8 | r:8 | r:8 | r:2 E6? B5? G5?:4 | r:8 | r:8 | r:2 B5? G5? E5?:4 | F#5?:2 D#5?:2 B4?:2 A4?:2',
        cello:
          'E3:8 | F#3:8 | D3:4 F#3:4 | B3:4 G3:4 | A3:4 C3:4 | B2:4 A3:4 | G3:8 | F#3:8',
        strings: 'all:8',
      },
    },
  ],
};
