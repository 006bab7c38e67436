import { formatBytes, formatNumber, formatQuotaBytes } from './format-number';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_999, '1 MB'],
  [4_200_000, '4.2 MB'],
  [412_300_000, '412 MB'],
  [999_700_000, '1 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount, 'en')).toBe(expected);
});

test.each([
  [10 * 2 ** 30, '10 GB'],
  [1.5 * 2 ** 30, '1.5 GB'],
  [1010 * 2 ** 20, '1 GB'],
])('formats %d bytes of quota as %s', (byteCount, expected) => {
  expect(formatQuotaBytes(byteCount, 'en')).toBe(expected);
});

test('uses a decimal comma in German', () => {
  expect(formatNumber(1, 1, 'de')).toBe('1,0');
});
