import fc from 'fast-check';
import { getPolarPoint } from '../../src/geometry/angle';
import type { Bone } from '../../src/project/schema/bone';
import type { Pose } from '../../src/project/schema/track';
import { createBone } from '../../src/rig/create-bone';
import {
  computeBoneMatrices,
  getRestTip,
} from '../../src/rig/forward-kinematics';
import { getHandlePosition, type PoseHandle } from '../../src/rig/pose-handles';

export const ARM_HANDLES = {
  shoulder: { boneIndex: 0, end: 'joint' },
  elbow: { boneIndex: 1, end: 'joint' },
  hand: { boneIndex: 1, end: 'tip' },
} as const;

/** Two bones of length 100 along the x axis, from the origin. */
export function buildArm(
  lowerArm: Partial<Bone> = {},
  upperArm: Partial<Bone> = {},
) {
  return [
    createBone(
      { x: 0, y: 0 },
      { x: 100, y: 0 },
      { id: 'upperArm', ...upperArm },
    ),
    createBone(
      { x: 100, y: 0 },
      { x: 200, y: 0 },
      { id: 'lowerArm', parentId: 'upperArm', ...lowerArm },
    ),
  ];
}

export const BODY_HANDLES = {
  pelvis: { boneIndex: 0, end: 'joint' },
  neck: { boneIndex: 0, end: 'tip' },
  leftKnee: { boneIndex: 2, end: 'joint' },
  leftAnkle: { boneIndex: 3, end: 'joint' },
  leftToe: { boneIndex: 3, end: 'tip' },
  rightKnee: { boneIndex: 5, end: 'joint' },
  rightAnkle: { boneIndex: 6, end: 'joint' },
  rightToe: { boneIndex: 6, end: 'tip' },
} as const;

function buildLeg(side: string, x: number) {
  return [
    createBone(
      { x, y: 0 },
      { x, y: 60 },
      { id: `${side}UpperLeg`, parentId: 'torso' },
    ),
    createBone(
      { x, y: 60 },
      { x, y: 120 },
      { id: `${side}LowerLeg`, parentId: `${side}UpperLeg` },
    ),
    createBone(
      { x, y: 120 },
      { x: x * 2, y: 130 },
      { id: `${side}Foot`, parentId: `${side}LowerLeg`, ikEnabled: false },
    ),
  ];
}

/** A torso above the origin, on two straight legs with feet. */
export function buildBody() {
  return [
    createBone(
      { x: 0, y: 0 },
      { x: 0, y: -140 },
      { id: 'torso', ikEnabled: false },
    ),
    ...buildLeg('left', 30),
    ...buildLeg('right', -30),
  ];
}

export function locateHandle(
  bones: readonly Bone[],
  pose: Pose,
  handle: PoseHandle,
) {
  return getHandlePosition(bones, computeBoneMatrices(bones, pose), handle);
}

export const pointArbitrary = fc.record({
  x: fc.integer({ min: -400, max: 400 }),
  y: fc.integer({ min: -400, max: 400 }),
});

const rarelyTrueArbitrary = fc.nat(4).map(value => value === 4);

const boneArbitrary = fc.record({
  parentSelector: fc.nat(),
  detachedJoint: fc.option(pointArbitrary, { freq: 2 }),
  length: fc.nat(150),
  direction: fc.integer({ min: -180, max: 180 }),
  properties: fc.record({
    minAngle: fc.integer({ min: -180, max: 0 }),
    maxAngle: fc.nat(180),
    pinned: rarelyTrueArbitrary,
    tipPinned: rarelyTrueArbitrary,
    ikEnabled: rarelyTrueArbitrary.map(isDisabled => !isDisabled),
  }),
});

/** Trees of up to 8 bones with random limits, pins, detached joints and zero lengths. */
export const skeletonArbitrary = fc
  .array(boneArbitrary, { minLength: 1, maxLength: 8 })
  .map(definitions => {
    const bones: Bone[] = [];
    definitions.forEach((definition, index) => {
      const parent =
        index === 0 ? null : bones[definition.parentSelector % index];
      const joint =
        definition.detachedJoint ??
        (parent === null ? { x: 0, y: 0 } : getRestTip(parent));
      bones.push(
        createBone(
          joint,
          getPolarPoint(joint, definition.direction, definition.length),
          {
            ...definition.properties,
            id: `bone-${index}`,
            parentId: parent?.id ?? null,
          },
        ),
      );
    });
    return bones;
  });
