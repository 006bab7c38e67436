import { buildBiped } from '../../test/builders/biped';
import { measureFootErrors } from '../../test/builders/motions';
import { buildCharacter, buildScene } from '../../test/builders/scenes';
import { evaluateCharacter } from '../animation/evaluate-character';
import {
  bakeMotion,
  DEFAULT_MOTION_SETTINGS,
} from '../animation/motions/bake-motion';
import { CONTROL_NAMES } from '../animation/motions/controls';
import { transformPoint } from '../geometry/matrix';
import { getDistance } from '../geometry/point';
import { createPuppetCharacter } from '../project/create-node';
import { addNodeMovement } from '../project/node-movement';
import { getParentIndices } from '../rig/forward-kinematics';
import { MOTION_PRESETS } from './motions';
import { PUPPETS } from './puppets';

const FPS = 24;
/** Both parts cover a disc of this radius about their joint, as puppets.test.ts checks. */
const JOINT_RADIUS = 2;
const CHARACTERS = [
  ...PUPPETS.map(puppet => createPuppetCharacter(puppet, { x: 0, y: 0 })),
  buildCharacter(buildBiped({ armSpread: 90, boneLength: 200 }), {
    name: 'T-pose',
  }),
];

function listFailingNames(scenes, isValid) {
  return scenes
    .filter(scene => !isValid(scene.nodes[0], scene))
    .map(scene => scene.nodes[0].name);
}

function isWithinLimits({ bones, poseTrack }) {
  return poseTrack.keyframes.every(({ value }) =>
    bones.every(
      (bone, index) =>
        value.angles[index] >= bone.minAngle &&
        value.angles[index] <= bone.maxAngle,
    ),
  );
}

function hasClosedJoints(character, scene) {
  const { bones, poseTrack } = character;
  return poseTrack.keyframes
    .filter(({ frame }) => frame % 6 === 0)
    .every(({ frame }) => {
      const { boneMatrices } = evaluateCharacter(character, scene, frame, FPS);
      return getParentIndices(bones).every(
        (parentIndex, index) =>
          parentIndex < 0 ||
          getDistance(
            transformPoint(boneMatrices[index], bones[index]),
            transformPoint(boneMatrices[parentIndex], bones[index]),
          ) < JOINT_RADIUS,
      );
    });
}

test('has the twelve basic presets', () => {
  expect(MOTION_PRESETS.map(({ id }) => id)).toEqual(
    expect.arrayContaining(
      'idle wave walk run jump dance disco talk cheer sad bow fall'.split(' '),
    ),
  );
});

describe.each(MOTION_PRESETS)('$id', preset => {
  const options = {
    ...DEFAULT_MOTION_SETTINGS,
    cycleCount: 2,
    startFrame: 0,
    fps: FPS,
  };
  const scenes = CHARACTERS.map(character =>
    addNodeMovement(
      buildScene({ nodes: [character] }),
      preset.id,
      bakeMotion(character, preset, options),
    ),
  );

  test('names only existing controls', () => {
    expect(CONTROL_NAMES).toEqual(
      expect.arrayContaining(Object.keys(preset.curves)),
    );
  });

  test('has one value per time, and increasing times within its duration', () => {
    const invalidCurves = Object.entries(preset.curves).filter(
      ([, { times, values }]) =>
        times.length !== values.length ||
        times.some(
          (time, index) =>
            time <= times[index - 1] || time > preset.durationSeconds,
        ),
    );
    expect(invalidCurves).toEqual([]);
  });

  test('keeps every puppet within its angle limits', () => {
    expect(listFailingNames(scenes, isWithinLimits)).toEqual([]);
  });

  test('opens no gap at a joint of any puppet', () => {
    expect(listFailingNames(scenes, hasClosedJoints)).toEqual([]);
  });

  test('lets no planted foot slide or sink', () => {
    const errors = scenes.map(({ nodes: [character] }) => ({
      name: character.name,
      ...measureFootErrors(character),
    }));
    expect(
      errors.filter(
        ({ maxSinking, maxSliding }) => Math.max(maxSinking, maxSliding) > 0.5,
      ),
    ).toEqual([]);
  });
});
