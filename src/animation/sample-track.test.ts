import { buildTrack } from '../../test/builders/scenes';
import { interpolateNumber } from '../geometry/scalar';
import { createTrack } from '../project/create-track';
import { setRangeEasing } from '../project/track-operations';
import { sampleTrack } from './sample-track';

const track = buildTrack({ 10: 0, 34: 80 });

test.each([
  ['linear', 20],
  ['easeIn', 5],
  ['easeOut', 35],
  ['easeInOut', 10],
])(
  '%s easing reaches %d of 80 after a quarter of the span',
  (easing, expected) => {
    const easedTrack = setRangeEasing(
      track,
      { startFrame: 10, endFrame: 10 },
      easing,
    );
    expect(sampleTrack(easedTrack, 16, interpolateNumber)).toBe(expected);
  },
);

test('holds the first value before the first keyframe', () => {
  expect(
    sampleTrack({ ...track, constantValue: 7 }, 0, interpolateNumber),
  ).toBe(0);
});

test('holds the last value after the last keyframe', () => {
  expect(sampleTrack(track, 99, interpolateNumber)).toBe(80);
});

test('a track without keyframes has its constant value', () => {
  expect(sampleTrack(createTrack(7), 12, interpolateNumber)).toBe(7);
});
