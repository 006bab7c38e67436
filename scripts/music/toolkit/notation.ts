// Bars are separated by `|` and events by spaces. An event is PITCHES[MARKS][:STEPS], as in `C4+E4!:2`.
// Pitch: a note (`F#4`), a drum (`kick`), `r` for a rest, or notes of the current chord:
//   `b1` is its first bass note, `v2` its second voice, `all` its voicing, and `up` its voicing reversed.
// Marks: `.` staccato, `!` accented, `?` soft.
import { DRUM_NOTES } from './general-midi';

const EVENT_PATTERN = /^([\w#+]+)([.!?]*)(?::(\d+))?$/;
const NOTE_PATTERN = /^([A-G])([#b]?)(\d)$/;
/** The index of a letter is its distance from C in semitones. */
const CHROMATIC_LETTERS = 'C D EF G A B';
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1, '': 0 };

export interface NotationEvent {
  pitchNames: string[];
  marks: string;
  /** From the start of the bar. */
  startStep: number;
  stepCount: number;
}

export function splitBars(notation: string): string[][] {
  return notation.split('|').map(splitWords);
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function parseBar(
  words: readonly string[],
  stepsPerBar: number,
): NotationEvent[] {
  let endStep = 0;
  const events = words.map(word => {
    const match = EVENT_PATTERN.exec(word);
    if (match === null) {
      throw new Error(`event "${word}" is malformed`);
    }
    const stepCount = Number(match[3] ?? 1);
    endStep += stepCount;
    return {
      pitchNames: match[1].split('+'),
      marks: match[2],
      startStep: endStep - stepCount,
      stepCount,
    };
  });
  if (endStep !== stepsPerBar) {
    throw new Error(
      `bar "${words.join(' ')}" has ${endStep} steps, expected ${stepsPerBar}`,
    );
  }
  return events;
}

function parseNoteName(name: string): number {
  const match = NOTE_PATTERN.exec(name);
  if (match === null) {
    throw new Error(`pitch "${name}" is not a note name`);
  }
  const [, letter, accidental, octave] = match;
  return (
    (Number(octave) + 1) * 12 +
    CHROMATIC_LETTERS.indexOf(letter) +
    ACCIDENTAL_SEMITONES[accidental]
  );
}

function listNoteNames(pitchName: string, chord: string): string[] {
  const [bassNotes, voicing] = chord.split('/').map(splitWords);
  if (/^[bv]\d$/.test(pitchName)) {
    const notes = pitchName[0] === 'b' ? bassNotes : voicing;
    return [notes[Number(pitchName[1]) - 1]];
  }
  switch (pitchName) {
    case 'r':
      return [];
    case 'all':
      return voicing;
    case 'up':
      return voicing.reverse();
    default:
      return [pitchName];
  }
}

/** Returns MIDI note numbers. `chord` is a value of `Score.chords`. */
export function resolvePitch(pitchName: string, chord = '/'): number[] {
  return pitchName in DRUM_NOTES
    ? [DRUM_NOTES[pitchName]]
    : listNoteNames(pitchName, chord).map(parseNoteName);
}
