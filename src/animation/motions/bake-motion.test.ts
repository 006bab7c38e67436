import fc from 'fast-check';
import { buildBiped, locateRole } from '../../../test/builders/biped';
import { locateJoint, measureFootErrors } from '../../../test/builders/motions';
import {
  buildCharacter,
  buildScene,
  buildTrack,
} from '../../../test/builders/scenes';
import { skeletonArbitrary } from '../../../test/builders/skeletons';
import { getMotionPreset, MOTION_PRESETS } from '../../catalog/motions';
import { createRestPose, createTrack } from '../../project/create-track';
import { addNodeMovement } from '../../project/node-movement';
import { BONE_ROLES } from '../../project/schema/bone';
import { characterSchema } from '../../project/schema/character';
import { samplePose } from '../sample-pose';
import { bakeMotion, DEFAULT_MOTION_SETTINGS } from './bake-motion';

const BONES = buildBiped();
const BIPED = buildCharacter(BONES);
const REST_POSE = createRestPose(BONES);
const END_FRAME = 1000;

function applyPreset(character, presetId, options = {}) {
  const movement = bakeMotion(character, getMotionPreset(presetId), {
    ...DEFAULT_MOTION_SETTINGS,
    startFrame: 0,
    fps: 24,
    ...options,
  });
  return addNodeMovement(buildScene({ nodes: [character] }), presetId, movement)
    .nodes[0];
}

function getDirection(character, role, frame) {
  return locateRole(character.bones, samplePose(character, frame), role)
    .direction;
}

function getFinalX(character) {
  return locateJoint(character, 'torso', END_FRAME).x;
}

test('an arm points the same way whatever its rest pose', () => {
  const [first, second] = [10, 120].map(armSpread =>
    getDirection(
      applyPreset(buildCharacter(buildBiped({ armSpread })), 'wave'),
      'leftLowerArm',
      18,
    ),
  );
  expect(first).toBeCloseTo(second, 1);
});

test('a mirrored wave raises the other arm', () => {
  const left = locateJoint(applyPreset(BIPED, 'wave'), 'leftHand', 18);
  const right = locateJoint(
    applyPreset(BIPED, 'wave', { isMirrored: true }),
    'rightHand',
    18,
  );
  expect(right).toEqual({
    x: expect.closeTo(-left.x, 1),
    y: expect.closeTo(left.y, 1),
  });
});

test('twice the speed takes half the frames', () => {
  expect(
    applyPreset(BIPED, 'dance', { speed: 2, startFrame: 10 }).poseTrack.blocks,
  ).toMatchObject([{ startFrame: 10, endFrame: 46 }]);
});

test('each further cycle of a walk adds one stride', () => {
  const [once, thrice] = [1, 3].map(cycleCount =>
    getFinalX(applyPreset(BIPED, 'walk', { cycleCount })),
  );
  expect(thrice - once).toBeCloseTo(2 * 1.5 * 120, 1);
});

test('a flipped character walks to the left', () => {
  expect(
    getFinalX(applyPreset({ ...BIPED, isMirrored: true }, 'walk')),
  ).toBeLessThan(-200);
});

test('a mirrored walk returns to where a walk began, also with the pivot off the body', () => {
  const character = applyPreset({ ...BIPED, pivot: { x: 90, y: 0 } }, 'walk');
  expect(
    getFinalX(
      applyPreset(character, 'walk', { isMirrored: true, startFrame: 60 }),
    ),
  ).toBeCloseTo(-90, 0);
});

test('the frames before the block keep their pose', () => {
  const pose = { ...REST_POSE, angles: BONES.map(() => 15) };
  const character = applyPreset(
    { ...BIPED, poseTrack: createTrack(pose) },
    'dance',
    { startFrame: 20 },
  );
  expect(samplePose(character, 0)).toEqual(pose);
});

test('the block ends in the animation that follows it', () => {
  const character = {
    ...BIPED,
    poseTrack: buildTrack({
      0: REST_POSE,
      144: { ...REST_POSE, angles: BONES.map(() => 20) },
    }),
  };
  expect(samplePose(applyPreset(character, 'dance'), 72)).toEqual(
    samplePose(character, 72),
  );
});

test('a character whose root was moved performs where it stands', () => {
  const character = applyPreset(
    { ...BIPED, poseTrack: createTrack({ ...REST_POSE, x: 300, y: -80 }) },
    'wave',
  );
  expect(samplePose(character, END_FRAME)).toMatchObject({ x: 300, y: -80 });
});

test('a motion that starts in mid-jump returns to the ground', () => {
  const character = applyPreset(applyPreset(BIPED, 'jump'), 'wave', {
    startFrame: 15,
  });
  expect(samplePose(character, END_FRAME).y).toBeCloseTo(0);
});

test('legs that cannot bend do not sink in a crouch', () => {
  const bones = BONES.map(bone =>
    /Leg|Foot/.test(bone.role)
      ? { ...bone, minAngle: -12, maxAngle: 12 }
      : bone,
  );
  expect(
    measureFootErrors(applyPreset(buildCharacter(bones), 'jump')).maxSinking,
  ).toBeLessThan(0.5);
});

test('any skeleton with any roles gets valid keyframes', () => {
  fc.assert(
    fc.property(
      skeletonArbitrary,
      fc.shuffledSubarray([...BONE_ROLES]),
      fc.constantFrom(...MOTION_PRESETS),
      (skeleton, roles, preset) => {
        const bones = skeleton.map((bone, index) => ({
          ...bone,
          role: roles[index] ?? null,
        }));
        const character = applyPreset(buildCharacter(bones), preset.id, {
          fps: 12,
        });
        expect(characterSchema.safeParse(character).error).toBeUndefined();
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
