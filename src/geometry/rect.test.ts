import { IDENTITY_MATRIX } from './matrix';
import { clampPoint, fitRect, transformCorners } from './rect';

const RECT = { x: 10, y: 20, width: 30, height: 40 };

test.each([
  [
    { x: 15, y: 25 },
    { x: 15, y: 25 },
  ],
  [
    { x: 0, y: 100 },
    { x: 10, y: 60 },
  ],
])('clamps %j to %j', (point, expected) => {
  expect(clampPoint(point, RECT)).toEqual(expected);
});

test('transforms the corners clockwise from the top left', () => {
  expect(transformCorners({ ...IDENTITY_MATRIX, a: 2 }, RECT)).toEqual([
    { x: 20, y: 20 },
    { x: 80, y: 20 },
    { x: 80, y: 60 },
    { x: 20, y: 60 },
  ]);
});

test('centres fitted content along the axis that it does not fill', () => {
  expect(fitRect(RECT, { width: 100, height: 80 })).toEqual({
    x: 20,
    y: 0,
    width: 60,
    height: 80,
  });
});
