import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const FIRST_PHRASE = `
  G5:8 E5:4 B5:4 | A5:12 F#5:4 | G5:6 A5:2 B5:4 E6:4 | D6:12 r:4 |
  E6:6 D6:2 B5:8 | D6:6 B5:2 F#5:8 | G5:4 A5:4 C6:4 B5:4 | A5:12 r:4`;
const SECOND_PHRASE = `
  C6:8 G5:4 Eb5:4 | F5:6 Bb5:2 D6:8 | E6:12 D6:2 C6:2 | B5:8 G5:4 r:4 |
  Eb6:8 C6:4 G5:4 | Bb5:6 C6:2 D6:8 | C6:12 D6:4 | B5:12 r:4`;
const ACCOMPANIMENT = {
  pad: 'all:16',
  arpeggio:
    'v1. v2.? v3.? v4. v2.? v3.? v4. v3.? v1. v2.? v3.? v4. v2.? v3.? v4. v2.?',
  bass: 'b1:6 b1?:4 b1:4 b1.?:2',
};

export const moonDrift: MusicSource = {
  id: 'moon-drift',
  title: { en: 'Moon Drift', de: 'Mondflug' },
  mood: { en: 'Spacey', de: 'Schwerelos' },
  color: '#7FE0D2',
  proOnly: true,
  beatsPerMinute: 96,
  beatsPerBar: 4,
  stepsPerBeat: 4,
  chords: {
    Cmaj7: 'C2 / G3 B3 E4 G4',
    'D/C': 'C2 / A3 D4 F#4 A4',
    Em7: 'E2 / G3 B3 D4 G4',
    Bm7: 'B1 / F#3 A3 D4 F#4',
    Am7: 'A1 / G3 C4 E4 A4',
    D: 'D2 / A3 D4 F#4 A4',
    Abmaj7: 'Ab1 / Ab3 C4 Eb4 G4',
    Bb: 'Bb1 / Bb3 D4 F4 Bb4',
    Gsus: 'G1 / G3 C4 D4 G4',
    G: 'G1 / G3 B3 D4 G4',
  },
  instruments: {
    vibraphone: {
      preset: PRESETS.vibraphone,
      levelDb: -2,
      pan: -0.2,
      reverb: 0.9,
    },
    ocarina: {
      preset: PRESETS.ocarina,
      levelDb: -2,
      reverb: 1,
      transposeSemitones: -12,
    },
    celesta: {
      preset: PRESETS.celesta,
      levelDb: -10,
      pan: -0.5,
      reverb: 1,
      transposeSemitones: 24,
    },
    arpeggio: {
      preset: PRESETS.squareLead,
      levelDb: -9,
      pan: 0.4,
      reverb: 0.9,
      transposeSemitones: 12,
    },
    pad: { preset: PRESETS.warmPad, levelDb: -5, reverb: 0.9 },
    bass: { preset: PRESETS.synthBass, levelDb: -6, reverb: 0.1 },
    drums: { preset: PRESETS.analogKit, levelDb: -9, reverb: 0.5 },
  },
  sections: [
    {
      progression: 'Cmaj7 | D/C | Cmaj7 | D/C | Em7 | Bm7 | Am7 | D',
      parts: {
        ...ACCOMPANIMENT,
        vibraphone: FIRST_PHRASE,
        ocarina: FIRST_PHRASE,
        drums: 'kick:2 hat?:2 hat:2 kick?:2 rim:2 hat?:2 hat:2 hat?:2',
      },
    },
    {
      progression: 'Abmaj7 | Bb | Cmaj7 | Cmaj7 | Abmaj7 | Bb | Gsus | G',
      parts: {
        ...ACCOMPANIMENT,
        vibraphone: SECOND_PHRASE,
        ocarina: SECOND_PHRASE,
        celesta: 'r:16 | r:8 v4:2 v3:2 v2:2 v1:2',
        drums: 'kick:2 hat?:2 snare:2 kick?:2 hat:2 kick:2 snare:2 hat? hat?',
      },
    },
  ],
};
