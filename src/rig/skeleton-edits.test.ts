import fc from 'fast-check';
import {
  ARM_HANDLES,
  buildArm,
  buildBody,
  pointArbitrary,
  skeletonArbitrary,
} from '../../test/builders/skeletons';
import { skeletonSchema } from '../project/schema/bone';
import { getRestTip } from './forward-kinematics';
import { listPoseHandles } from './pose-handles';
import {
  deleteHandle,
  extendHandle,
  moveHandle,
  placeJoint,
  setBoneRole,
} from './skeleton-edits';

const { shoulder, elbow, hand } = ARM_HANDLES;

test('the first joint is the root', () => {
  expect(placeJoint([], { x: 3, y: 4 })).toMatchObject([
    { x: 3, y: 4, length: 0, parentId: null },
  ]);
});

test('a later joint is a child of the closest bone', () => {
  expect(placeJoint(buildArm(), { x: 160, y: 40 })[2].parentId).toBe(
    'lowerArm',
  );
});

test('extending a lone joint turns it into a bone', () => {
  const bones = extendHandle(placeJoint([], { x: 0, y: 0 }), shoulder, {
    x: 0,
    y: 50,
  });
  expect(bones).toMatchObject([{ length: 50, restAngle: 90 }]);
});

test.each([
  ['a tip', hand, 'lowerArm'],
  ['a middle joint', elbow, 'upperArm'],
  ['the root joint', shoulder, 'upperArm'],
])(
  'extending %s adds a child of the bone that carries it',
  (_, handle, expectedParentId) => {
    expect(extendHandle(buildArm(), handle, { x: 50, y: 80 })[2].parentId).toBe(
      expectedParentId,
    );
  },
);

test('moving a joint moves the tip that meets it', () => {
  const [upperArm] = moveHandle(buildArm(), elbow, { x: 80, y: 60 });
  expect(getRestTip(upperArm)).toEqual({
    x: expect.closeTo(80),
    y: expect.closeTo(60),
  });
});

test("moving a joint leaves its bone's tip in position", () => {
  const [, lowerArm] = moveHandle(buildArm(), elbow, { x: 80, y: 60 });
  expect(getRestTip(lowerArm)).toEqual({
    x: expect.closeTo(200, 1),
    y: expect.closeTo(0, 1),
  });
});

test('deleting a tip removes its bone', () => {
  expect(deleteHandle(buildArm(), hand)).toMatchObject([
    { id: 'upperArm', length: 100 },
  ]);
});

test('deleting a middle joint merges its two bones', () => {
  expect(deleteHandle(buildArm(), elbow)).toMatchObject([
    { id: 'upperArm', length: 200 },
  ]);
});

test('deleting the root makes its first child the root', () => {
  const bones = deleteHandle(buildBody(), { boneIndex: 0, end: 'joint' });
  expect(bones.filter(bone => bone.parentId === null)).toMatchObject([
    { id: 'leftUpperLeg' },
  ]);
});

test('a role moves from its previous bone', () => {
  const bones = setBoneRole(buildArm({ role: 'head' }), 'upperArm', 'head');
  expect(bones.map(bone => bone.role)).toEqual(['head', null]);
});

test('every edit of a random rig leaves a valid skeleton', () => {
  const editArbitrary = fc.constantFrom(extendHandle, moveHandle, deleteHandle);
  fc.assert(
    fc.property(
      skeletonArbitrary,
      editArbitrary,
      fc.nat(),
      pointArbitrary,
      (bones, editSkeleton, handleSelector, point) => {
        const handles = listPoseHandles(bones);
        const editedBones = editSkeleton(
          bones,
          handles[handleSelector % handles.length],
          point,
        );
        expect(skeletonSchema.safeParse(editedBones).success).toBe(true);
      },
    ),
    { seed: 5 },
  );
});
