import {
  type NotationEvent,
  parseBar,
  resolvePitch,
  splitBars,
} from './notation';
import type { Score, Section } from './score';

const STACCATO_LENGTH_RATIO = 0.5;
const LEGATO_LENGTH_RATIO = 0.94;

export interface Note {
  noteNumber: number;
  velocity: number;
  startSeconds: number;
  endSeconds: number;
}

interface Bar {
  chordNames: string[];
  wordsByInstrument: Record<string, string[] | undefined>;
}

function listBars({ progression = '', parts }: Section): Bar[] {
  const chordBars = splitBars(progression);
  const partBars = Object.entries(parts).map(([name, notation]) => ({
    name,
    bars: splitBars(notation),
  }));
  const barCount = Math.max(
    chordBars.length,
    ...partBars.map(({ bars }) => bars.length),
  );
  return Array.from({ length: barCount }, (_, index) => ({
    chordNames: chordBars[index % chordBars.length],
    wordsByInstrument: Object.fromEntries(
      partBars.map(({ name, bars }) => [name, bars[index % bars.length]]),
    ),
  }));
}

export function getScoreSeconds(score: Score): number {
  return (
    (score.sections.flatMap(listBars).length * score.beatsPerBar * 60) /
    score.beatsPerMinute
  );
}

function convertStepToSeconds(
  { beatsPerMinute, stepsPerBeat, swing = 0 }: Score,
  step: number,
): number {
  return ((step + (step % 2) * swing) * 60) / (beatsPerMinute * stepsPerBeat);
}

/** Stresses the first beat of a bar most and off-beats least, as a player does. */
function getVelocity(
  { marks, startStep }: NotationEvent,
  stepsPerBeat: number,
): number {
  const markOffset =
    (marks.includes('!') ? 18 : 0) - (marks.includes('?') ? 22 : 0);
  const beatOffset =
    (startStep === 0 ? 5 : 0) + (startStep % stepsPerBeat === 0 ? 7 : 0);
  return 78 + markOffset + beatOffset;
}

export function listNotes(score: Score, instrumentName: string): Note[] {
  const { transposeSemitones = 0, strumSeconds = 0 } =
    score.instruments[instrumentName];
  const stepsPerBar = score.beatsPerBar * score.stepsPerBeat;

  function listEventNotes(
    event: NotationEvent,
    { chordNames }: Bar,
    barIndex: number,
  ): Note[] {
    const chordName =
      chordNames[
        Math.floor((event.startStep / stepsPerBar) * chordNames.length)
      ];
    const step = barIndex * stepsPerBar + event.startStep;
    const startSeconds = convertStepToSeconds(score, step);
    const writtenSeconds =
      convertStepToSeconds(score, step + event.stepCount) - startSeconds;
    const lengthRatio = event.marks.includes('.')
      ? STACCATO_LENGTH_RATIO
      : LEGATO_LENGTH_RATIO;
    return event.pitchNames
      .flatMap(pitchName => resolvePitch(pitchName, score.chords?.[chordName]))
      .map((noteNumber, index) => ({
        noteNumber: noteNumber + transposeSemitones,
        velocity: getVelocity(event, score.stepsPerBeat),
        startSeconds: startSeconds + index * strumSeconds,
        endSeconds: startSeconds + writtenSeconds * lengthRatio,
      }));
  }

  return score.sections.flatMap(listBars).flatMap((bar, barIndex) => {
    const words = bar.wordsByInstrument[instrumentName];
    return words === undefined
      ? []
      : parseBar(words, stepsPerBar).flatMap(event =>
          listEventNotes(event, bar, barIndex),
        );
  });
}
