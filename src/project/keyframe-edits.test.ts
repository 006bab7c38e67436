import { buildTrack, getValuesByFrame } from '../../test/builders/scenes';
import {
  copyRange,
  deleteRange,
  moveRange,
  openBlock,
  pasteFragment,
} from './keyframe-edits';

const block = { id: 'wave', name: 'Wave', startFrame: 10, endFrame: 14 };
const track = {
  ...buildTrack({ 0: 'a', 10: 'b', 14: 'c', 20: 'd' }),
  blocks: [block],
};

test('a moved range replaces the keyframes that it lands on', () => {
  expect(getValuesByFrame(moveRange(track, block, 8))).toEqual({
    0: 'a',
    18: 'b',
    22: 'c',
  });
});

test('a moved range carries its block', () => {
  expect(moveRange(track, block, -2).blocks).toEqual([
    { ...block, startFrame: 8, endFrame: 12 },
  ]);
});

test('pasting keeps the spacing of the copied keyframes', () => {
  expect(
    getValuesByFrame(pasteFragment(track, copyRange(track, block), 30)),
  ).toMatchObject({ 30: 'b', 34: 'c' });
});

test('a pasted block has its own id', () => {
  const { blocks } = pasteFragment(track, copyRange(track, block), 30);
  expect(new Set(blocks.map(({ id }) => id)).size).toBe(2);
});

test('deleting every keyframe leaves the first value as the constant', () => {
  const emptiedTrack = deleteRange(
    { ...track, constantValue: 'stale' },
    { startFrame: 0, endFrame: 20 },
  );
  expect(emptiedTrack).toEqual({
    constantValue: 'a',
    keyframes: [],
    blocks: [],
  });
});

test('opening a block keeps its keyframes', () => {
  expect(openBlock(track, block.id)).toEqual({ ...track, blocks: [] });
});
