import { buildTrack } from '../../../test/builders/scenes';
import { poseTrackSchema } from './track';

const POSE = { x: 0, y: 0, angles: [10, 20] };
const TRACK = buildTrack({ 0: POSE, 5: POSE });

test('a valid track is parsed unchanged', () => {
  expect(poseTrackSchema.parse(TRACK)).toStrictEqual(TRACK);
});

test.each([
  ['a repeated frame', { frame: 0 }],
  ['a fractional frame', { frame: 1.5 }],
  ['an unknown easing', { easing: 'bounce' }],
  ['a null angle', { value: { ...POSE, angles: [10, null] } }],
])('a keyframe with %s is rejected', (_, changes) => {
  const [first, second] = TRACK.keyframes;
  const track = { ...TRACK, keyframes: [first, { ...second, ...changes }] };
  expect(poseTrackSchema.safeParse(track).success).toBe(false);
});
