import { type MidiEvent, writeMidi } from 'midi-file';
import { PERCUSSION_BANK } from './general-midi';
import type { Note } from './list-notes';
import type { Instrument } from './score';

const PERCUSSION_CHANNEL = 9;
const CONTROLLERS = { bank: 0, pan: 10, reverb: 91 };
/** At MIDI's default of 120 beats per minute, one tick is 1 ms. */
const TICKS_PER_BEAT = 500;

function listSetupEvents(
  { preset, pan = 0, reverb = 0.3 }: Instrument,
  channel: number,
): MidiEvent[] {
  const createController = (
    controllerType: number,
    value: number,
  ): MidiEvent => ({
    type: 'controller',
    deltaTime: 0,
    channel,
    controllerType,
    value: Math.round(value),
  });
  return [
    // The channel, not the controller, selects the percussion bank.
    createController(CONTROLLERS.bank, preset.bank % PERCUSSION_BANK),
    createController(CONTROLLERS.pan, 64 + 63 * pan),
    createController(CONTROLLERS.reverb, 127 * reverb),
    {
      type: 'programChange',
      deltaTime: 0,
      channel,
      programNumber: preset.program,
    },
  ];
}

/** Returns a MIDI file, `durationSeconds` long, in which `instrument` plays `notes`. */
export function encodeMidi(
  instrument: Instrument,
  notes: readonly Note[],
  durationSeconds: number,
): Uint8Array {
  const channel =
    instrument.preset.bank === PERCUSSION_BANK ? PERCUSSION_CHANNEL : 0;
  const timedEvents = [
    ...notes.flatMap(({ noteNumber, velocity, startSeconds, endSeconds }) => [
      {
        type: 'noteOn' as const,
        channel,
        noteNumber,
        velocity,
        seconds: startSeconds,
      },
      {
        type: 'noteOff' as const,
        channel,
        noteNumber,
        velocity,
        seconds: endSeconds,
      },
    ]),
    { type: 'endOfTrack' as const, seconds: durationSeconds },
  ].sort((first, second) => first.seconds - second.seconds);
  const ticks = timedEvents.map(({ seconds }) => Math.round(seconds * 1000));
  const events = timedEvents.map((event, index) => ({
    ...event,
    deltaTime: ticks[index] - (ticks[index - 1] ?? 0),
  }));
  return Uint8Array.from(
    writeMidi({
      header: { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT },
      tracks: [[...listSetupEvents(instrument, channel), ...events]],
    }),
  );
}
