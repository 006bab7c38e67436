export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Converts typed or pasted text to one trimmed line without control characters. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Normalizes each line of `text`, and drops the empty ones. */
export function normalizeLines(text: string): string {
  return text
    .split(/[\r\n]/)
    .map(normalizeLine)
    .filter(line => line !== '')
    .join('\n');
}

/** Appends `suffix`, shortening `text` so that the result has at most `maxLength` code points. */
export function appendSuffix(
  text: string,
  suffix: string,
  maxLength: number,
): string {
  return (
    truncateText(text, maxLength - countCodePoints(suffix)).trimEnd() + suffix
  );
}
