import { interpolateAngle, normalizeAngle } from './angle';

test.each([
  [190, -170],
  [-190, 170],
  [725, 5],
  [180, 180],
  [-180, -180],
])('normalizes %d degrees to %d', (angle, expected) => {
  expect(normalizeAngle(angle)).toBe(expected);
});

test('interpolates along the shortest arc across 180 degrees', () => {
  expect(interpolateAngle(160, -160, 0.25)).toBe(170);
});
