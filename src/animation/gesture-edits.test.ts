import { buildTrack, buildTransform } from '../../test/builders/scenes';
import { buildArm } from '../../test/builders/skeletons';
import { normalizeAngle } from '../geometry/angle';
import { storePose, storeTransform } from './gesture-edits';
import { samplePose } from './sample-pose';
import { sampleTransform } from './sample-transform';

const transformTrack = buildTrack({ 0: buildTransform() });

test('a rotation of 400 degrees plays as a spin', () => {
  const track = storeTransform(
    transformTrack,
    20,
    buildTransform({ rotation: 400 }),
  );
  expect(
    [3, 8, 13, 20].map(frame =>
      normalizeAngle(sampleTransform(track, frame).rotation),
    ),
  ).toEqual([60, 160, -100, 40]);
});

test('a rotation of 180 degrees adds no keyframe in between', () => {
  expect(
    storeTransform(transformTrack, 20, buildTransform({ rotation: 180 }))
      .keyframes,
  ).toHaveLength(2);
});

test('an unlimited bone that is turned by 300 degrees plays as a spin', () => {
  const bones = buildArm();
  const poseTrack = storePose(
    bones,
    buildTrack({ 0: { x: 0, y: 0, angles: [0, 0] } }),
    30,
    { x: 0, y: 0, angles: [300, 0] },
  );
  expect(samplePose({ bones, poseTrack }, 15).angles[0]).toBe(150);
});
