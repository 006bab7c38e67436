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

describe('an edit inside a block', () => {
  const blocks = [{ id: 'block', name: 'Take', startFrame: 0, endFrame: 1 }];

  test('moves the whole block and no keyframe outside it', () => {
    const track = buildTrack({
      0: buildTransform({ x: 0 }),
      1: buildTransform({ x: 10 }),
      9: buildTransform({ x: 50 }),
    });
    const { keyframes } = storeTransform(
      { ...track, blocks },
      1,
      buildTransform({ x: 110 }),
    );
    expect(keyframes.map(({ value }) => value.x)).toEqual([100, 110, 50]);
  });

  test('turns a bone throughout the block, within its limits', () => {
    const bones = buildArm().map(bone => ({
      ...bone,
      minAngle: -45,
      maxAngle: 45,
    }));
    const track = buildTrack({
      0: { x: 0, y: 0, angles: [0, 0] },
      1: { x: 0, y: 0, angles: [30, 0] },
    });
    const { keyframes } = storePose(bones, { ...track, blocks }, 0, {
      x: 0,
      y: 0,
      angles: [20, 0],
    });
    expect(keyframes.map(({ value }) => value.angles[0])).toEqual([20, 45]);
  });
});
