import { buildBiped, locateRole } from '../../test/builders/biped';
import { aimBones } from './aim-bones';

test.each([0, 40, 90, 150])(
  'points an arm that rests %d degrees out in the target direction',
  armSpread => {
    const bones = buildBiped({ armSpread });
    const pose = aimBones(bones, {
      directions: { rightLowerArm: -120 },
      tilts: { torso: 20 },
    });
    expect(locateRole(bones, pose, 'rightLowerArm').direction).toBeCloseTo(
      -120,
    );
  },
);

test('measures a tilt from the rest direction, not from the parent', () => {
  const bones = buildBiped();
  const pose = aimBones(bones, {
    directions: {},
    tilts: { torso: 30, head: 10 },
  });
  expect(locateRole(bones, pose, 'head').direction).toBeCloseTo(-80);
});

test('leaves a bone without a target at rest on its parent', () => {
  const { angles } = aimBones(buildBiped(), {
    directions: {},
    tilts: { torso: 30 },
  });
  expect(angles.filter(angle => angle !== 0)).toEqual([30]);
});

describe('with an upper arm limited to 20 degrees', () => {
  const bones = buildBiped({ armSpread: 0 }).map(bone =>
    bone.role === 'leftUpperArm'
      ? { ...bone, minAngle: -20, maxAngle: 20 }
      : bone,
  );
  const pose = aimBones(bones, {
    directions: { leftUpperArm: 0, leftLowerArm: 0 },
    tilts: {},
  });

  test('stops the upper arm at its limit', () => {
    expect(locateRole(bones, pose, 'leftUpperArm').direction).toBeCloseTo(70);
  });

  test('still points the lower arm in its target direction', () => {
    expect(locateRole(bones, pose, 'leftLowerArm').direction).toBeCloseTo(0);
  });
});
