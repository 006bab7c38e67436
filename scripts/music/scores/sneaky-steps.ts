import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const THEME = `
  D4. r F4. r A4. r G#4 A4. | r F4. r D4. E4 F4 D4. r | G4. r Bb4. r D5. r C#5 D5. | C#5. r A4. r E4:3 r |
  D4. r F4. r A4. r G#4 A4. | r D5. r Bb4. Ab4!:2 F4. r | G4. Bb4. A4. G4. E4. r C#4. r | D4:2 r:6`;
const THEME_ANSWERS =
  'r:8 | r:8 | r:8 | r:5 A5 C#6 E6 | r:8 | r:8 | r:8 | r:3 G#5 A5:2 D6!:2';
const BRIDGE = `
  A4:3 Bb4 C5. r A4. r | G4:3 A4 Bb4. r G4. r | F4. A4. C5. F5. E5 F5 C5. r | C#5:4 A4. r:3 |
  Bb4:3 C5 D5. r Bb4. r | A4:3 G4 F4. r D4. r | E4. G#4. B4. D5. C#5 D5 B4. r | A4. r G4. r F4. r E4. r`;

export const sneakySteps: MusicSource = {
  id: 'sneaky-steps',
  title: { en: 'Sneaky Steps', de: 'Auf leisen Sohlen' },
  mood: { en: 'Mysterious', de: 'Geheimnisvoll' },
  color: '#B9A7FF',
  proOnly: false,
  beatsPerMinute: 108,
  beatsPerBar: 4,
  stepsPerBeat: 2,
  swing: 0.3,
  chords: {
    Dm: 'D2 A1 F2 / A3 D4 F4',
    Gm: 'G2 D2 Bb1 / Bb3 D4 G4',
    A7: 'A1 E2 C#2 / G3 C#4 E4',
    Bb7: 'Bb1 F2 D2 / Ab3 D4 F4',
    F: 'F2 C2 A1 / A3 C4 F4',
    C7: 'C2 G2 E2 / Bb3 C4 E4',
    E7: 'E2 B1 G#1 / G#3 D4 E4',
  },
  instruments: {
    bassoon: {
      preset: PRESETS.bassoon,
      levelDb: -3,
      pan: 0.2,
      transposeSemitones: -12,
    },
    clarinet: { preset: PRESETS.clarinet, levelDb: 0, pan: -0.1 },
    xylophone: { preset: PRESETS.xylophone, levelDb: -6, pan: 0.4 },
    vibraphone: {
      preset: PRESETS.vibraphone,
      levelDb: -8,
      pan: 0.35,
      reverb: 0.6,
    },
    pizzicato: {
      preset: PRESETS.pizzicato,
      levelDb: -5,
      pan: -0.35,
      reverb: 0.5,
    },
    bass: { preset: PRESETS.acousticBass, levelDb: -4, reverb: 0.1 },
    drums: { preset: PRESETS.brushKit, levelDb: -14 },
  },
  sections: [
    {
      progression: 'Dm | Dm | Gm | A7 | Dm | Bb7 | Gm A7 | Dm',
      parts: {
        bassoon: THEME,
        clarinet: THEME,
        xylophone: THEME_ANSWERS,
        pizzicato: 'r:2 all:2 r:2 all:2',
        bass: 'b1:2 r:2 b2:2 r:2',
        drums:
          'hat:2 pedalHat hat? hat:2 pedalHat hat? | hat:2 pedalHat hat? highBlock?:2 lowBlock?:2',
      },
    },
    {
      progression: 'F | C7 | F | A7 | Gm | Dm | E7 | A7',
      parts: {
        clarinet: BRIDGE,
        vibraphone: 'all:3 all?:5',
        pizzicato: 'r:2 all?:2 r:2 all?:2',
        bass: 'b1:2 b3:2 b2:2 b3:2',
        drums: 'kick+hat:2 snare+pedalHat hat? kick+hat:2 snare+pedalHat hat?',
      },
    },
  ],
};
