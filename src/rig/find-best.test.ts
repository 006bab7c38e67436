import { findClosestItem } from './find-best';

test('prefers the first of two equally close items', () => {
  expect(findClosestItem([5, -2, 2], Math.abs)).toBe(-2);
});

test('includes an item at exactly maxDistance', () => {
  expect(findClosestItem([5, 3], Math.abs, 3)).toBe(3);
});

test('finds no item beyond maxDistance', () => {
  expect(findClosestItem([5, 4], Math.abs, 3)).toBeUndefined();
});
