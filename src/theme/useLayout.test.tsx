import { computeLayout } from './useLayout';

test.each([
  [
    360,
    640,
    { isCompact: true, isLandscape: false, isTablet: false, margin: 12 },
  ],
  [
    390,
    844,
    { isCompact: false, isLandscape: false, isTablet: false, margin: 16 },
  ],
  [
    844,
    390,
    { isCompact: true, isLandscape: true, isTablet: false, margin: 12 },
  ],
  [
    820,
    1180,
    { isCompact: false, isLandscape: false, isTablet: true, margin: 24 },
  ],
  [
    1180,
    820,
    { isCompact: false, isLandscape: false, isTablet: true, margin: 24 },
  ],
])('classifies a %d x %d window', (width, height, expected) => {
  expect(computeLayout(width, height)).toMatchObject(expected);
});
