import { getPuppet } from '../../catalog/puppets';
import { computeWavePose } from './wave-pose';

const { bones } = getPuppet('juniper');

test('the wave starts in the rest pose', () => {
  expect(computeWavePose(bones, 0).angles.map(Math.abs)).toEqual(
    bones.map(() => 0),
  );
});

test('the wave ends with the left arm raised', () => {
  const armIndex = bones.findIndex(bone => bone.role === 'leftUpperArm');
  expect(computeWavePose(bones, 1).angles[armIndex]).toBeLessThan(-45);
});
