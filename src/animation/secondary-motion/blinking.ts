import { getPhase } from './phase';

const CYCLE_SECONDS = 3.6;
const BLINK_SECONDS = 0.14;
/** Keeps the eyes open on a scene's first frame, and separates consecutive blinks. */
const CYCLE_MARGIN_SECONDS = 0.7;

/** A character blinks once per cycle, at an irregular time. */
export function isBlinkingAt(characterId: string, seconds: number): boolean {
  const phase = getPhase(characterId, Math.floor(seconds / CYCLE_SECONDS));
  const blinkStart =
    CYCLE_MARGIN_SECONDS + phase * (CYCLE_SECONDS - 2 * CYCLE_MARGIN_SECONDS);
  const elapsedSeconds = (seconds % CYCLE_SECONDS) - blinkStart;
  return elapsedSeconds >= 0 && elapsedSeconds < BLINK_SECONDS;
}
