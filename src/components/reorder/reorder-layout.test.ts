import { clampDragOffset, findDropIndex, getItemShift } from './reorder-layout';

const HEIGHTS = [50, 150, 50, 50];

test.each([
  [75, 0],
  [76, 1],
  [176, 2],
  [1000, 3],
])('a drag of %d px down drops at index %d', (offset, expectedIndex) => {
  expect(findDropIndex(HEIGHTS, 0, offset)).toBe(expectedIndex);
});

test.each([
  [-25, 3],
  [-26, 2],
  [-126, 1],
])('a drag of %d px up drops at index %d', (offset, expectedIndex) => {
  expect(findDropIndex(HEIGHTS, 3, offset)).toBe(expectedIndex);
});

test('a dragged item stays inside the list', () => {
  expect(
    [-999, 999].map(offset => clampDragOffset(HEIGHTS, 1, offset)),
  ).toEqual([-50, 100]);
});

test('only the items that were passed shift', () => {
  const drag = { fromIndex: 0, toIndex: 2, itemHeight: 50 };
  expect([1, 2, 3].map(index => getItemShift(index, drag))).toEqual([
    -50, -50, 0,
  ]);
});
