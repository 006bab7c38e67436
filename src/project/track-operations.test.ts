import { buildTrack, getValuesByFrame } from '../../test/builders/scenes';
import { createTrack } from './create-track';
import {
  insertBlock,
  setKeyframe,
  setRangeEasing,
  setTrackValue,
} from './track-operations';

test('editing a track without keyframes changes only its constant', () => {
  expect(setTrackValue(createTrack('a'), 12, 'b')).toEqual(createTrack('b'));
});

test('editing a keyed track adds a keyframe in frame order', () => {
  const { keyframes } = setTrackValue(buildTrack({ 0: 'a', 24: 'c' }), 12, 'b');
  expect(keyframes.map(({ value }) => value)).toEqual(['a', 'b', 'c']);
});

test('replacing a keyframe keeps its easing', () => {
  const track = setRangeEasing(
    buildTrack({ 5: 'a' }),
    { startFrame: 5, endFrame: 5 },
    'easeIn',
  );
  expect(setKeyframe(track, 5, 'b').keyframes).toEqual([
    { frame: 5, value: 'b', easing: 'easeIn' },
  ]);
});

describe('insertBlock', () => {
  const block = { id: 'wave', name: 'Wave', startFrame: 10, endFrame: 20 };
  const { keyframes } = buildTrack({ 10: 'x', 20: 'y' });

  test('replaces only the keyframes in its range', () => {
    const track = insertBlock(
      buildTrack({ 9: 'a', 15: 'b', 21: 'c' }),
      block,
      keyframes,
    );
    expect(getValuesByFrame(track)).toEqual({
      9: 'a',
      10: 'x',
      20: 'y',
      21: 'c',
    });
  });

  test('splits a block that surrounds it', () => {
    const track = {
      ...buildTrack({ 0: 'a', 30: 'b' }),
      blocks: [{ id: 'walk', name: 'Walk', startFrame: 0, endFrame: 30 }],
    };
    expect(insertBlock(track, block, keyframes).blocks).toMatchObject([
      { name: 'Walk', startFrame: 0, endFrame: 9 },
      block,
      { name: 'Walk', startFrame: 21, endFrame: 30 },
    ]);
  });
});
