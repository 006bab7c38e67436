import {
  buildCharacter,
  buildScene,
  buildTrack,
  buildTransform,
} from '../../../test/builders/scenes';
import { convertToDegrees } from '../../geometry/angle';
import { transformPoint } from '../../geometry/matrix';
import { createBone } from '../../rig/create-bone';
import { evaluateCharacter } from '../evaluate-character';

const [TORSO, ARM, EAR] = [0, 1, 2];
const FRAMES = [...Array(240).keys()];

/** Moves right during the first second and then stands still. */
function buildRunner({ arm = {}, ...properties } = {}) {
  const bones = [
    createBone(
      { x: 0, y: 0 },
      { x: 0, y: -140 },
      { id: 'torso', role: 'torso' },
    ),
    createBone(
      { x: 60, y: -110 },
      { x: 160, y: -110 },
      { parentId: 'torso', role: 'leftUpperArm', ...arm },
    ),
    createBone(
      { x: 0, y: -140 },
      { x: 0, y: -240 },
      { parentId: 'torso', hasFollowThrough: true },
    ),
  ];
  const transformTrack = buildTrack({
    0: buildTransform(),
    24: buildTransform({ x: 600 }),
  });
  return buildCharacter(bones, {
    id: 'runner',
    hasSecondaryMotion: true,
    transformTrack,
    ...properties,
  });
}

function evaluateFrame(character, frame) {
  return evaluateCharacter(character, buildScene(), frame, 24);
}

function getRotation(character, frame, boneIndex) {
  const { a, b } = evaluateFrame(character, frame).boneMatrices[boneIndex];
  return convertToDegrees(Math.atan2(b, a));
}

function getShoulder(character, frame) {
  return transformPoint(
    evaluateFrame(character, frame).boneMatrices[ARM],
    character.bones[ARM],
  );
}

test('an ear trails when the character starts to move', () => {
  expect(getRotation(buildRunner(), 3, EAR)).toBeLessThan(-5);
});

test('an ear overshoots when the character stops', () => {
  expect(getRotation(buildRunner(), 27, EAR)).toBeGreaterThan(5);
});

test('an ear comes to rest', () => {
  expect(getRotation(buildRunner(), 48, EAR)).toBeCloseTo(0);
});

test('keyed angles are unchanged, also on a bone with follow-through', () => {
  const runner = buildRunner({
    poseTrack: buildTrack({ 0: { x: 0, y: 0, angles: [10, 20, 30] } }),
  });
  const rotations = [TORSO, ARM, EAR].map(boneIndex =>
    getRotation(runner, 27, boneIndex),
  );
  expect(rotations).toEqual(
    [10, 30, 40].map(expected => expect.closeTo(expected)),
  );
});

test('breathing raises the shoulders', () => {
  expect(getShoulder(buildRunner(), 40).y).toBeLessThan(-112);
});

test('breathing does not move a pin', () => {
  expect(getShoulder(buildRunner({ arm: { pinned: true } }), 40)).toEqual({
    x: 60,
    y: -110,
  });
});

test('a character blinks two or three times in ten seconds', () => {
  const runner = buildRunner();
  const blinks = FRAMES.map(frame => evaluateFrame(runner, frame).isBlinking);
  expect([2, 3]).toContain(
    blinks.filter((isBlinking, frame) => isBlinking && !blinks[frame - 1])
      .length,
  );
});

test('a frame is identical whether it is reached by playing or by scrubbing', () => {
  const runner = buildRunner();
  const playedStates = FRAMES.map(frame => evaluateFrame(runner, frame));
  expect(evaluateFrame(structuredClone(runner), 27)).toEqual(playedStates[27]);
});

test('the switch turns all of it off', () => {
  const runner = buildRunner({ hasSecondaryMotion: false });
  expect(FRAMES.map(frame => evaluateFrame(runner, frame))).toEqual(
    FRAMES.map(() => evaluateFrame(runner, 0)),
  );
});
