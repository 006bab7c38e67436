import { buildBiped } from '../../test/builders/biped';
import { buildArm } from '../../test/builders/skeletons';
import { aimBones, type RoleAngles } from './aim-bones';
import { groundPose } from './ground-pose';

function getRootY(directions: RoleAngles) {
  const bones = buildBiped({ boneLength: 60 });
  return groundPose(bones, aimBones(bones, { directions, tilts: {} })).y;
}

test('lowers the root when both knees bend', () => {
  expect(
    getRootY({
      leftUpperLeg: 30,
      leftLowerLeg: 90,
      rightUpperLeg: 150,
      rightLowerLeg: 90,
    }),
  ).toBeCloseTo(30);
});

test('keeps the root height when one leg is lifted', () => {
  expect(getRootY({ leftUpperLeg: 0 })).toBeCloseTo(0);
});

test('leaves a rig without legs unchanged', () => {
  const pose = { x: 3, y: 4, angles: [10, 20] };
  expect(groundPose(buildArm(), pose)).toBe(pose);
});
