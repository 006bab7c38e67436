import fc from 'fast-check';
import { convertHexToHsv, convertHsvToHex } from './hsv';

test.each([
  ['#FF0000', 0],
  ['#00FF00', 120],
  ['#0000FF', 240],
  ['#FF00FF', 300],
])('%s has hue %d', (hex, hue) => {
  expect(convertHexToHsv(hex)).toEqual({
    hue,
    saturation: 100,
    brightness: 100,
  });
});

test('a colour survives a round trip through HSV', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 0xffffff }), rgb => {
      const hex = `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;
      expect(convertHsvToHex(convertHexToHsv(hex))).toBe(hex);
    }),
    { seed: 1, numRuns: 500 },
  );
});
