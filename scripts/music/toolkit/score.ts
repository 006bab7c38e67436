import type { LocalizedText } from '../../../src/catalog/artwork-types';

export interface Instrument {
  /** A value of `PRESETS`. */
  preset: { bank: number; program: number };
  /** Loudness while it plays, relative to the other instruments of the score. */
  levelDb: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
  /** Reverb send, from 0 to 1. */
  reverb?: number;
  transposeSemitones?: number;
  /** Delay between the successive notes of a chord. */
  strumSeconds?: number;
}

export interface Section {
  /** Chord names, with `|` between bars. The chords of one bar share it equally. */
  progression?: string;
  /** Notation (see notation.ts) by instrument name. A part repeats until the section ends. */
  parts: Record<string, string>;
}

export interface Score {
  beatsPerMinute: number;
  beatsPerBar: number;
  /** Note lengths count steps. */
  stepsPerBeat: number;
  /** Delay of each odd step, as a fraction of a step. */
  swing?: number;
  /** By chord name: its bass notes, a slash, and its voicing. */
  chords?: Record<string, string>;
  instruments: Record<string, Instrument>;
  sections: Section[];
}

export interface MusicSource extends Score {
  id: string;
  title: LocalizedText;
  mood: LocalizedText;
  /** The colour of the track's tile. */
  color: string;
  proOnly: boolean;
}
