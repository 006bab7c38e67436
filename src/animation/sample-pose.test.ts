import {
  BODY_HANDLES,
  buildArm,
  buildBody,
  locateHandle,
} from '../../test/builders/skeletons';
import { getDistance } from '../geometry/point';
import { createRestPose, createTrack } from '../project/create-track';
import { roundPose } from '../project/round-values';
import type { Character } from '../project/schema/character';
import type { Pose } from '../project/schema/track';
import { setKeyframe } from '../project/track-operations';
import { dragPoseHandle } from '../rig/drag-pose-handle';
import {
  getHandleRestPosition,
  type PoseHandle,
  setHandlePinned,
} from '../rig/pose-handles';
import { samplePose } from './sample-pose';

const { pelvis, leftAnkle, rightAnkle, leftToe, rightToe } = BODY_HANDLES;
const FRAMES = Array.from({ length: 25 }, (_, frame) => frame);

function buildPoseTrack(from: Pose, to: Pose) {
  return setKeyframe(setKeyframe(createTrack(from), 0, from), 24, to);
}

function buildElbowTrack(fromAngle: number, toAngle: number) {
  return buildPoseTrack(
    { x: 0, y: 0, angles: [0, fromAngle] },
    { x: 0, y: 0, angles: [0, toAngle] },
  );
}

function buildSquat(pinnedHandles: PoseHandle[]) {
  const bones = pinnedHandles.reduce(
    (result, handle) => setHandlePinned(result, handle, true),
    buildBody(),
  );
  const restPose = createRestPose(bones);
  const squatPose = roundPose(
    dragPoseHandle(bones, restPose, pelvis, { x: 0, y: 40 }),
  );
  return { bones, poseTrack: buildPoseTrack(restPose, squatPose) };
}

function getMaxDisplacement(
  character: Pick<Character, 'bones' | 'poseTrack'>,
  handle: PoseHandle,
) {
  const restPosition = getHandleRestPosition(character.bones, handle);
  return Math.max(
    ...FRAMES.map(frame =>
      getDistance(
        locateHandle(character.bones, samplePose(character, frame), handle),
        restPosition,
      ),
    ),
  );
}

test('interpolates an angle linearly', () => {
  expect(
    samplePose({ bones: buildArm(), poseTrack: buildElbowTrack(0, 90) }, 12)
      .angles[1],
  ).toBe(45);
});

test('an unlimited joint takes the shortest arc', () => {
  expect(
    samplePose({ bones: buildArm(), poseTrack: buildElbowTrack(-140, 140) }, 6)
      .angles[1],
  ).toBe(-160);
});

test('R4: no in-between leaves the limits', () => {
  const character = {
    bones: buildArm({ minAngle: -150, maxAngle: 150 }),
    poseTrack: buildElbowTrack(-140, 140),
  };
  const magnitudes = FRAMES.map(frame =>
    Math.abs(samplePose(character, frame).angles[1]),
  );
  expect(Math.max(...magnitudes)).toBe(140);
});

test.each([
  ['ankles', [leftAnkle, rightAnkle]],
  ['toes', [leftToe, rightToe]],
])(
  'R3: pinned %s stay in position while the hips are lowered',
  (_, handles) => {
    const character = buildSquat(handles);
    expect(samplePose(character, 24).y).toBe(40);
    expect(
      Math.max(...handles.map(handle => getMaxDisplacement(character, handle))),
    ).toBeLessThan(0.5);
  },
);

test('does not hold a pin on which the keyframes disagree', () => {
  const bones = buildArm({ tipPinned: true });
  expect(
    samplePose({ bones, poseTrack: buildElbowTrack(0, 90) }, 12).angles,
  ).toEqual([0, 45]);
});

test('plays a motion block as keyed', () => {
  const { bones, poseTrack } = buildSquat([leftAnkle, rightAnkle]);
  const blocks = [{ id: 'block', name: 'Take', startFrame: 0, endFrame: 24 }];
  expect(
    getMaxDisplacement(
      { bones, poseTrack: { ...poseTrack, blocks } },
      leftAnkle,
    ),
  ).toBeGreaterThan(5);
});
