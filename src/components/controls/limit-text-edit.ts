/**
 * Limits an edit to `maxLength` code points by shortening the inserted text,
 * so that typing in the middle of a full field never removes its end.
 */
export function limitTextEdit(
  previousText: string,
  editedText: string,
  maxLength: number,
): string {
  const edited = Array.from(editedText);
  if (edited.length <= maxLength) {
    return editedText;
  }
  const previous = Array.from(previousText);
  const maxSuffixLength = Math.min(previous.length, maxLength);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    previous.at(-1 - suffixLength) === edited.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return [
    ...edited.slice(0, maxLength - suffixLength),
    ...edited.slice(edited.length - suffixLength),
  ].join('');
}
