const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;
/** Keeps devices from retrying in step after an outage. */
const JITTER_FRACTION = 0.25;

/** `failureCount` is the number of consecutive failures, starting at 1. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (1 - JITTER_FRACTION * Math.random());
}
