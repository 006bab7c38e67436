import { createBone } from '../rig/create-bone';
import { mirrorPose } from './mirror-pose';

function buildArms(rightTip) {
  return [
    createBone(
      { x: 0, y: 0 },
      { x: 0, y: -100 },
      { id: 'torso', role: 'torso' },
    ),
    createBone(
      { x: 0, y: -100 },
      { x: 100, y: -100 },
      { parentId: 'torso', role: 'leftUpperArm' },
    ),
    createBone({ x: 0, y: -100 }, rightTip, {
      parentId: 'torso',
      role: 'rightUpperArm',
    }),
  ];
}

test('exchanges the limbs and reverses each rotation', () => {
  const pose = mirrorPose(buildArms({ x: -100, y: -100 }), {
    x: 5,
    y: 7,
    angles: [10, 20, 30],
  });
  expect(pose).toEqual({ x: -5, y: 7, angles: [-10, -30, -20] });
});

test('reflects an asymmetric rest pose', () => {
  const pose = mirrorPose(buildArms({ x: -100, y: 0 }), {
    x: 0,
    y: 0,
    angles: [0, 0, 0],
  });
  expect(pose.angles).toEqual([0, 45, 45]);
});
