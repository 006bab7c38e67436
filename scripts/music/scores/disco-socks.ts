import { PRESETS } from '../toolkit/general-midi';
import type { MusicSource } from '../toolkit/score';

const RIFF = `
  r:2 E5.:2 G5.:2 A5:3 G5:3 E5.:2 r:2 | F#5:3 E5:3 D5.:2 r:2 C5 D5 E5:2 r:2 |
  r:2 E5.:2 G5.:2 A5:3 C6:3 B5.:2 A5.:2 | A5:6 F#5.:2 r:8 |
  A5:3 G5:3 E5:2 r:2 C5.:2 E5.:2 A5.:2 | G5:3 E5:3 D5:2 r:2 B4.:2 D5.:2 G5.:2 |
  F5:3 E5:3 D5:2 C5:2 A4:2 C5:2 D5:2 | E5:6 G#4.:2 B4:4 r:4`;
const CHORUS = `
  C6:6 A5:6 C6:4 | D6:6 B5:6 G5:4 | B5:6 G5:6 B5:4 | C6:4 B5:2 A5:10 |
  A5:6 F5:6 A5:4 | B5:6 C6:2 D6:8 | E6:6 D6:2 C6:4 B5:4 | G#5:4 B5:4 E6!:2 r:6`;
const BEAT = 'kick+hat:2 openHat?:2 kick+clap+hat:2 openHat?:2';
const GROOVE = {
  piano: 'all:3 all.:3 all?:6 all.:2 r:2',
  guitar: 'r:2 all. up.? r:2 all.! r r up.? all. up.? r:2 all.! up.?',
  bass: 'b1:2 b2.:2 b1:2 b2. b2. b1:2 b2.:2 b1 b3 b2.:2',
  drums: `
    ${BEAT} ${BEAT} | ${BEAT} ${BEAT} | ${BEAT} ${BEAT} |
    ${BEAT} kick+hat:2 snare? snare kick+snare highTom lowTom lowTom`,
};

export const discoSocks: MusicSource = {
  id: 'disco-socks',
  title: { en: 'Disco Socks', de: 'Sockendisco' },
  mood: { en: 'Groovy', de: 'Zum Tanzen' },
  color: '#FF9CC6',
  proOnly: true,
  beatsPerMinute: 116,
  beatsPerBar: 4,
  stepsPerBeat: 4,
  swing: 0.08,
  chords: {
    Am7: 'A1 A2 E2 / G3 C4 E4 A4',
    D9: 'D2 D3 A2 / F#3 C4 E4 A4',
    Fmaj7: 'F1 F2 C2 / A3 C4 E4 A4',
    Em7: 'E2 E3 B2 / G3 B3 D4 G4',
    Dm7: 'D2 D3 A2 / F3 A3 C4 F4',
    E7: 'E2 E3 B2 / G#3 B3 D4 E4',
    G: 'G1 G2 D2 / G3 B3 D4 G4',
    Cmaj7: 'C2 C3 G2 / G3 B3 E4 G4',
  },
  instruments: {
    brass: {
      preset: PRESETS.brass,
      levelDb: -1,
      pan: 0.1,
      transposeSemitones: -12,
    },
    synthesizer: { preset: PRESETS.squareLead, levelDb: -6, pan: -0.15 },
    strings: { preset: PRESETS.strings, levelDb: 0, reverb: 0.5 },
    piano: { preset: PRESETS.electricPiano, levelDb: -6, pan: -0.35 },
    guitar: {
      preset: PRESETS.cleanGuitar,
      levelDb: -10,
      pan: 0.5,
      transposeSemitones: 12,
      strumSeconds: 0.004,
    },
    bass: { preset: PRESETS.electricBass, levelDb: -3, reverb: 0 },
    drums: { preset: PRESETS.standardKit, levelDb: -4, reverb: 0.15 },
  },
  sections: [
    {
      progression: 'Am7 | D9 | Am7 | D9 | Fmaj7 | Em7 | Dm7 | E7',
      parts: { ...GROOVE, brass: RIFF, synthesizer: RIFF },
    },
    {
      progression: 'Fmaj7 | G | Em7 | Am7 | Dm7 | G | Cmaj7 | E7',
      parts: { ...GROOVE, strings: CHORUS },
    },
  ],
};
