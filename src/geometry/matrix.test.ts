import {
  composeMatrix,
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from './matrix';

const matrix = composeMatrix({
  pivot: { x: 10, y: 0 },
  position: { x: 100, y: 50 },
  rotation: 90,
  scaleX: -2,
  scaleY: 2,
});

test('scales and then rotates about the pivot', () => {
  expect(transformPoint(matrix, { x: 11, y: 0 })).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(48),
  });
});

test('the inverse maps a point back', () => {
  expect(transformPoint(invertMatrix(matrix), { x: 100, y: 48 })).toEqual({
    x: expect.closeTo(11),
    y: expect.closeTo(0),
  });
});

test('a product applies its inner matrix first', () => {
  const product = multiplyMatrices(
    { ...IDENTITY_MATRIX, a: 2 },
    { ...IDENTITY_MATRIX, tx: 3 },
  );
  expect(transformPoint(product, { x: 1, y: 0 }).x).toBe(8);
});
