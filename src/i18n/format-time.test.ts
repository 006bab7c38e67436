import { formatDuration, formatTimecode } from './format-time';

test.each([
  [0, '0:00'],
  [12.4, '0:12'],
  [59.6, '1:00'],
  [600, '10:00'],
])('formats a duration of %d s as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, '0:00.0'],
  [2.5, '0:02.5'],
  [59.96, '1:00.0'],
])('formats a timecode of %d s as %s', (seconds, expected) => {
  expect(formatTimecode(seconds)).toBe(expected);
});
