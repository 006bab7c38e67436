import { locateJoint } from '../../test/builders/motions';
import { buildScene, buildTrack } from '../../test/builders/scenes';
import { getPuppet } from '../catalog/puppets';
import { createPuppetCharacter } from '../project/create-node';
import { evaluateCharacter } from './evaluate-character';
import { turnCharacter } from './turn-character';

const STILL_PUPPET = {
  ...createPuppetCharacter(getPuppet('juniper'), { x: 500, y: 900 }),
  pivot: { x: 80, y: 0 },
};
const { constantValue: transform } = STILL_PUPPET.transformTrack;
const TURNING_PUPPET = {
  ...STILL_PUPPET,
  transformTrack: buildTrack({
    9: transform,
    10: turnCharacter(STILL_PUPPET, transform, { x: 0 }),
  }),
};

test('a turn leaves the pelvis where it is', () => {
  expect(locateJoint(TURNING_PUPPET, 'torso', 10).x).toBeCloseTo(
    locateJoint(TURNING_PUPPET, 'torso', 9).x,
  );
});

test('a turn swaps the sides', () => {
  expect(locateJoint(TURNING_PUPPET, 'leftHand', 10).x).toBeCloseTo(
    locateJoint(TURNING_PUPPET, 'rightHand', 9).x,
  );
});

test('a turn does not swing the ears and the tail', () => {
  const [turning, still] = [TURNING_PUPPET, STILL_PUPPET].map(character =>
    evaluateCharacter(character, buildScene(), 10, 24).boneMatrices.map(
      matrix => matrix.b,
    ),
  );
  expect(turning).toEqual(still.map(value => expect.closeTo(value)));
});
