import { buildCharacter, buildScene } from '../../test/builders/scenes';
import { buildArm } from '../../test/builders/skeletons';
import {
  bakeMotion,
  DEFAULT_MOTION_SETTINGS,
} from '../animation/motions/bake-motion';
import { getRestBody, retargetBody } from '../capture/body-pose';
import { getMotionPreset } from '../catalog/motions';
import { transformPoint } from '../geometry/matrix';
import { addNodeMovement } from '../project/node-movement';
import { type Bone, skeletonSchema } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { computeBoneMatrices, getRestTip } from './forward-kinematics';
import { inferRoles, updateInferredRoles } from './infer-roles';
import { findHandleAtRest } from './pose-handles';
import { extendHandle, placeJoint, setBoneRole } from './skeleton-edits';

const SPINE = '0,0 0,-100 0,-160';
const ARMS = ['0,-100 60,-80 120,-60', '0,-100 -60,-80 -120,-60'];
const LEGS = ['0,0 20,80 30,160', '0,0 -20,80 -30,160'];
const OTHER_ORDERS = [
  ['head', ['0,-160 0,-100 0,0', ...ARMS, ...LEGS]],
  [
    'head, arms before torso',
    ['0,-160 0,-100', ...ARMS, '0,-100 0,0', ...LEGS],
  ],
  ['neck, head first', ['0,-100 0,-160', '0,-100 0,0', ...ARMS, ...LEGS]],
  ['neck, head last', ['0,-100 0,0', ...LEGS, ...ARMS, '0,-100 0,-160']],
  ['neck, arms first', [...ARMS, '0,-100 0,-160', '0,-100 0,0', ...LEGS]],
];

function parseChain(chain: string) {
  return chain
    .split(' ')
    .map(pair => pair.split(',').map(Number))
    .map(([x, y]) => ({ x, y }));
}

/** Adds bones as the Rig screen does. Each chain is `"x,y x,y ..."`, starting at an existing joint. */
function addChains(
  chains: string[],
  initialBones = placeJoint([], parseChain(chains[0])[0]),
) {
  let bones = initialBones;
  for (const chain of chains) {
    const points = parseChain(chain);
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

/** Describes each bone by its role, independently of ids and order. */
function describeBones(bones: Bone[]) {
  return bones
    .map(({ role, parentId, x, y, restAngle }) =>
      [
        role,
        bones.find(bone => bone.id === parentId)?.role,
        ...[x, y, restAngle].map(Math.round),
      ].join(),
    )
    .sort();
}

test.each(OTHER_ORDERS)(
  'a figure started at the %s equals one started at the hips',
  (_, chains) => {
    expect(describeBones(skeletonSchema.parse(addChains(chains)))).toEqual(
      describeBones(addChains([SPINE, ...ARMS, ...LEGS])),
    );
  },
);

describe('a figure started at the chest', () => {
  const bones = addChains([
    '0,-60 0,-100 0,-160',
    ...ARMS,
    '0,-60 0,0',
    ...LEGS,
  ]);
  const getLowestY = (pose: Pose) =>
    Math.max(
      ...computeBoneMatrices(bones, pose).map(
        (matrix, index) => transformPoint(matrix, getRestTip(bones[index])).y,
      ),
    );

  test('has its torso rooted at the hips', () => {
    expect(describeBones(bones)).toContain('torso,,0,0,-90');
  });

  test('stands on the ground in a captured squat', () => {
    const body = {
      ...getRestBody(bones),
      torso: 25,
      leftUpperLeg: 30,
      rightUpperLeg: 150,
    };
    expect(getLowestY(retargetBody(bones, body))).toBeCloseTo(160, 1);
  });

  test('stands on the ground throughout a bow', () => {
    const character = buildCharacter(bones);
    const movement = bakeMotion(character, getMotionPreset('bow'), {
      ...DEFAULT_MOTION_SETTINGS,
      startFrame: 0,
      fps: 12,
    });
    const [{ poseTrack }] = addNodeMovement(
      buildScene({ nodes: [character] }),
      'bow',
      movement,
    ).nodes;
    const errors = poseTrack.keyframes.map(({ value }) =>
      Math.abs(getLowestY(value) - 160),
    );
    expect(Math.max(...errors)).toBeCloseTo(0, 0);
  });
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

test('two toes do not make an ankle the root', () => {
  const [root] = addChains([SPINE, ...LEGS, '30,160 20,185', '30,160 55,180']);
  expect(root).toMatchObject({ x: 0, y: 0 });
});

test('a lone chain has no roles', () => {
  expect(listRoles(inferRoles(buildArm()))).toEqual([null, null]);
});

test('a role that the user chose survives further bones', () => {
  const figure = addChains([SPINE, ...ARMS]);
  const bones = addChains(LEGS, setBoneRole(figure, figure[1].id, 'leftHand'));
  expect(bones[1].role).toBe('leftHand');
});
