import { buildArm } from '../../test/builders/skeletons';
import type { Bone } from '../project/schema/bone';
import { inferRoles, updateInferredRoles } from './infer-roles';
import { findHandleAtRest } from './pose-handles';
import { extendHandle, placeJoint, setBoneRole } from './skeleton-edits';

const SPINE = '0,0 0,-100 0,-160';
const ARMS = ['0,-100 60,-80 120,-60', '0,-100 -60,-80 -120,-60'];
const LEGS = ['0,0 20,80 30,160', '0,0 -20,80 -30,160'];

/** Adds bones as the Rig screen does. Each chain is `"x,y x,y ..."`, starting at an existing joint. */
function addChains(
  chains: string[],
  initialBones = placeJoint([], { x: 0, y: 0 }),
) {
  let bones = initialBones;
  for (const chain of chains) {
    const points = chain
      .split(' ')
      .map(pair => pair.split(',').map(Number))
      .map(([x, y]) => ({ x, y }));
    for (let index = 1; index < points.length; index++) {
      bones = updateInferredRoles(
        bones,
        extendHandle(
          bones,
          findHandleAtRest(bones, points[index - 1])!,
          points[index],
        ),
      );
    }
  }
  return bones;
}

function listRoles(bones: Bone[]) {
  return bones.map(bone => bone.role);
}

test('names every bone of a stick figure', () => {
  expect(listRoles(addChains([SPINE, ...ARMS, ...LEGS]))).toEqual([
    'torso',
    'head',
    'leftUpperArm',
    'leftLowerArm',
    'rightUpperArm',
    'rightLowerArm',
    'leftUpperLeg',
    'leftLowerLeg',
    'rightUpperLeg',
    'rightLowerLeg',
  ]);
});

test('skips a collarbone', () => {
  const bones = addChains([SPINE, '0,-100 30,-100 90,-80 150,-60']);
  expect(listRoles(bones).slice(2)).toEqual([
    null,
    'leftUpperArm',
    'leftLowerArm',
  ]);
});

test.each([
  ['a tail', ['0,0 90,20 180,0']],
  ['long ears', ['0,-160 40,-320', '0,-160 -40,-320']],
])('adding %s changes no role', (_, chains) => {
  const figure = addChains([SPINE, ...ARMS, ...LEGS]);
  expect(listRoles(addChains(chains, figure))).toEqual([
    ...listRoles(figure),
    null,
    null,
  ]);
});

test('a lone chain has no roles', () => {
  expect(listRoles(inferRoles(buildArm()))).toEqual([null, null]);
});

test('a role that the user chose survives further bones', () => {
  const figure = addChains([SPINE, ...ARMS]);
  const bones = addChains(LEGS, setBoneRole(figure, figure[1].id, 'leftHand'));
  expect(bones[1].role).toBe('leftHand');
});
