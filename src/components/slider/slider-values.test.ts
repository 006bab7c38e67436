import { findNearestThumb, getTrackFraction, moveThumb } from './slider-values';

const SCALE = { min: 0, max: 2, step: 0.1 };

test('snaps to a fractional step without floating-point error', () => {
  expect(moveThumb([0], 0, 0.31, SCALE)).toEqual([0.3]);
});

test('stops at the end of the scale', () => {
  expect(moveThumb([1], 0, 5, SCALE)).toEqual([2]);
});

test('a thumb stops at its neighbour', () => {
  expect(moveThumb([0.5, 1], 0, 1.8, SCALE)).toEqual([1, 1]);
});

test.each([
  [0.9, 0],
  [1.1, 1],
])('separates coincident thumbs towards %d', (target, expectedIndex) => {
  expect(findNearestThumb([1, 1], target)).toBe(expectedIndex);
});

test('an empty scale puts the thumb at the start', () => {
  expect(getTrackFraction(3, { min: 3, max: 3, step: 1 })).toBe(0);
});
