function formatWholeSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats a length of time to the nearest second: `0:12`. */
export function formatDuration(seconds: number): string {
  return formatWholeSeconds(Math.round(seconds));
}

/** Formats a position in time to the nearest tenth of a second: `0:02.5`. */
export function formatTimecode(seconds: number): string {
  const tenths = Math.round(seconds * 10);
  return `${formatWholeSeconds(Math.floor(tenths / 10))}.${tenths % 10}`;
}
