/** Returns the current time, or 1 ms after `previous` if the clock is behind it. */
export function getNextTimestamp(previous: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();
}
