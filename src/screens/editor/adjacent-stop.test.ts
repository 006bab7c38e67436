import { buildTrack } from '../../../test/builders/scenes';
import { findAdjacentStop } from './adjacent-stop';

const track = {
  ...buildTrack({ 5: 'a', 10: 'b', 11: 'c', 12: 'd' }),
  blocks: [{ startFrame: 10, endFrame: 12 }],
};

test('goes to the adjacent keyframe', () => {
  expect(findAdjacentStop(track, 10, -1, 99)).toBe(5);
});

test('skips the interior of a block', () => {
  expect(findAdjacentStop(track, 10, 1, 99)).toBe(12);
});

test('goes to the last frame after the last keyframe', () => {
  expect(findAdjacentStop(track, 12, 1, 99)).toBe(99);
});
