import {
  appendSuffix,
  normalizeLine,
  normalizeLines,
  truncateText,
} from './text';

test('truncation does not split an emoji', () => {
  expect(truncateText('🦊🦊🦊', 2)).toBe('🦊🦊');
});

test('pasted line breaks and control characters become single spaces', () => {
  expect(normalizeLine(' The\r\nBig\u0000\tPicnic ')).toBe('The Big Picnic');
});

test('a suffix shortens the text to fit the limit', () => {
  expect(appendSuffix('abcdefgh', ' (2)', 10)).toBe('abcdef (2)');
});

test('multi-line text keeps its line breaks but no blank lines', () => {
  expect(normalizeLines(' Hello \r\n\r\nthere\n')).toBe('Hello\nthere');
});
