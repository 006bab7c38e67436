import fc from 'fast-check';
import {
  ARM_HANDLES,
  BODY_HANDLES,
  buildArm,
  buildBody,
  locateHandle,
  pointArbitrary,
  skeletonArbitrary,
} from '../../test/builders/skeletons';
import { transformPoint } from '../geometry/matrix';
import { getDistance, type Point } from '../geometry/point';
import { createRestPose } from '../project/create-track';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { dragPoseHandle } from './drag-pose-handle';
import { computeBoneMatrices, getParentIndices } from './forward-kinematics';
import {
  getHandleRestPosition,
  listPinnedHandles,
  listPoseHandles,
  type PoseHandle,
  setHandlePinned,
} from './pose-handles';

const { shoulder, elbow, hand } = ARM_HANDLES;
const { pelvis, neck, leftKnee, rightKnee, leftAnkle, rightAnkle, leftToe } =
  BODY_HANDLES;

function dragFromRest(bones: Bone[], handle: PoseHandle, target: Point) {
  return dragPoseHandle(bones, createRestPose(bones), handle, target);
}

function getDisplacement(bones: Bone[], pose: Pose, handle: PoseHandle) {
  return getDistance(
    locateHandle(bones, pose, handle),
    getHandleRestPosition(bones, handle),
  );
}

function buildBodyWithPinnedAnkles() {
  return setHandlePinned(
    setHandlePinned(buildBody(), leftAnkle, true),
    rightAnkle,
    true,
  );
}

describe('inverse kinematics', () => {
  test('reaches a target on the axis of a straight arm', () => {
    const bones = buildArm();
    const target = { x: 120, y: 0 };
    const pose = dragFromRest(bones, hand, target);
    expect(getDistance(locateHandle(bones, pose, hand), target)).toBeLessThan(
      0.01,
    );
  });

  test('keeps the current bend direction', () => {
    const pose = dragPoseHandle(
      buildArm(),
      { x: 0, y: 0, angles: [20, -40] },
      hand,
      { x: 120, y: 0 },
    );
    expect(pose.angles[1]).toBeLessThan(-40);
  });

  test('stops the elbow at its limit', () => {
    const bones = buildArm({ minAngle: 0, maxAngle: 90 });
    expect(dragFromRest(bones, hand, { x: 20, y: 20 }).angles[1]).toBe(90);
  });

  test('rotates one bone when IK is off', () => {
    const pose = dragFromRest(buildArm({ ikEnabled: false }), hand, {
      x: 100,
      y: 50,
    });
    expect(pose.angles).toEqual([0, expect.closeTo(90)]);
  });

  test('ends the chain at a pinned joint', () => {
    const bones = setHandlePinned(buildArm(), elbow, true);
    expect(dragFromRest(bones, hand, { x: 100, y: 50 }).angles).toEqual([
      0,
      expect.closeTo(90),
    ]);
  });

  test('ends the chain at a branch', () => {
    const bones = buildBody().map(bone => ({ ...bone, ikEnabled: true }));
    expect(dragFromRest(bones, leftAnkle, { x: 400, y: 0 }).angles[0]).toBe(0);
  });

  test('displaces the pose when the root joint is dragged', () => {
    expect(dragFromRest(buildArm(), shoulder, { x: 5, y: -7 })).toEqual({
      x: 5,
      y: -7,
      angles: [0, 0],
    });
  });

  test('R1: a mirrored rig and target give mirrored joints', () => {
    const bones = buildArm({ minAngle: -20, maxAngle: 120 });
    const mirroredBones = bones.map(bone => ({
      ...bone,
      x: -bone.x,
      restAngle: 180 - bone.restAngle,
      minAngle: -bone.maxAngle,
      maxAngle: -bone.minAngle,
    }));
    const { x, y } = locateHandle(
      bones,
      dragFromRest(bones, hand, { x: 90, y: 80 }),
      elbow,
    );
    const mirroredPose = dragFromRest(mirroredBones, hand, { x: -90, y: 80 });
    expect(
      getDistance(locateHandle(mirroredBones, mirroredPose, elbow), {
        x: -x,
        y,
      }),
    ).toBeLessThan(0.01);
  });

  test.each([
    ['a target on the root', buildArm(), { x: 0, y: 0 }],
    ['a target at full reach', buildArm(), { x: 0, y: 200 }],
    ['a zero-length bone', buildArm({ length: 0 }), { x: 50, y: 50 }],
  ])('R2: every value is finite for %s', (_, bones, target) => {
    const { x, y, angles } = dragFromRest(bones, hand, target);
    expect([x, y, ...angles].every(Number.isFinite)).toBe(true);
  });
});

describe('pins', () => {
  test('a pinned handle does not follow a drag', () => {
    const bones = setHandlePinned(buildArm(), shoulder, true);
    expect(dragFromRest(bones, shoulder, { x: 50, y: 50 })).toEqual(
      createRestPose(bones),
    );
  });

  test('lowering the hips over pinned ankles bends both knees outward', () => {
    const bones = buildBodyWithPinnedAnkles();
    const pose = dragFromRest(bones, pelvis, { x: 0, y: 40 });
    expect(locateHandle(bones, pose, leftKnee).x).toBeGreaterThan(60);
    expect(locateHandle(bones, pose, rightKnee).x).toBeLessThan(-60);
  });

  test('a foot with a pinned ankle stays flat', () => {
    const bones = buildBodyWithPinnedAnkles();
    const pose = dragFromRest(bones, pelvis, { x: 0, y: 40 });
    expect(getDisplacement(bones, pose, leftToe)).toBeLessThan(0.01);
  });

  test('hips dragged out of reach stop at the closest reachable point', () => {
    const pose = dragFromRest(buildBodyWithPinnedAnkles(), pelvis, {
      x: 90,
      y: 0,
    });
    expect([pose.x, pose.y]).toEqual([
      expect.closeTo(72, 1),
      expect.closeTo(24, 1),
    ]);
  });

  test('the torso can lean over straight legs with pinned ankles', () => {
    const pose = dragFromRest(buildBodyWithPinnedAnkles(), neck, {
      x: 100,
      y: -100,
    });
    expect(pose.angles[0]).toBeCloseTo(45);
  });
});

describe('random rigs and drags', () => {
  const dragsArbitrary = fc.array(
    fc.record({ handleSelector: fc.nat(), target: pointArbitrary }),
    { minLength: 1, maxLength: 5 },
  );

  function assertAfterDrags(assertPose: (bones: Bone[], pose: Pose) => void) {
    fc.assert(
      fc.property(skeletonArbitrary, dragsArbitrary, (bones, drags) => {
        const handles = listPoseHandles(bones);
        const draggedPose = drags.reduce(
          (pose, { handleSelector, target }) =>
            dragPoseHandle(
              bones,
              pose,
              handles[handleSelector % handles.length],
              target,
            ),
          createRestPose(bones),
        );
        assertPose(bones, draggedPose);
      }),
      { seed: 5, numRuns: 200 },
    );
  }

  test('bone lengths and the offsets of joints from their parents hold', () => {
    assertAfterDrags((bones, pose) => {
      const matrices = computeBoneMatrices(bones, pose);
      getParentIndices(bones).forEach((parentIndex, boneIndex) => {
        const joint = locateHandle(bones, pose, { boneIndex, end: 'joint' });
        const tip = locateHandle(bones, pose, { boneIndex, end: 'tip' });
        const expectedJoint = transformPoint(
          matrices[Math.max(0, parentIndex)],
          bones[boneIndex],
        );
        expect(getDistance(joint, tip)).toBeCloseTo(bones[boneIndex].length);
        expect(getDistance(joint, expectedJoint)).toBeCloseTo(0);
      });
    });
  });

  test('limits hold', () => {
    assertAfterDrags((bones, { angles }) => {
      expect(
        bones.filter(
          (bone, index) =>
            angles[index] < bone.minAngle || angles[index] > bone.maxAngle,
        ),
      ).toEqual([]);
    });
  });

  test('pins hold', () => {
    assertAfterDrags((bones, pose) => {
      expect(
        listPinnedHandles(bones).filter(
          handle => getDisplacement(bones, pose, handle) > 0.01,
        ),
      ).toEqual([]);
    });
  });

  test('values are finite', () => {
    assertAfterDrags((_, { x, y, angles }) => {
      expect([x, y, ...angles].every(Number.isFinite)).toBe(true);
    });
  });
});
