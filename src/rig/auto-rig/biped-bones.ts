import { normalizeAngle } from '../../geometry/angle';
import type { Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import type { Bone, BoneRole } from '../../project/schema/bone';
import type { AngleLimits } from '../angle-limits';
import { createBone, createBoneChain } from '../create-bone';
import { getArmRoles, getLegRoles, type Pair, SIDES } from '../limb-roles';

// Degrees to either side.
const MAX_HEAD_TILT = 60;
const MAX_LIMB_BEND = 150;
const MAX_END_TILT = 80;
const MAX_FUSED_SWING = 12;

export interface LimbJoints {
  /** Shoulder, elbow, wrist and fingertips; or hip, knee, ankle and toes. */
  points: Point[];
  /** Whether the limb is drawn against the body, which a wide swing would smear. */
  isFused: boolean;
}

/** An ear, a tail or an extra limb. */
export interface Appendage {
  parent: 'head' | 'torso';
  joints: Point[];
}

export interface BipedJoints {
  pelvis: Point;
  neck: Point;
  headTop: Point;
  arms: Pair<LimbJoints>;
  legs: Pair<LimbJoints>;
  appendages: Appendage[];
}

function createLimits(maxAngle: number): AngleLimits {
  return { minAngle: -maxAngle, maxAngle };
}

function createLimb(
  { points, isFused }: LimbJoints,
  roles: readonly BoneRole[],
  parentId: string,
  mapPoint: (point: Point) => Point,
): Bone[] {
  const [upper, lower, end] = createBoneChain(points.map(mapPoint), parentId);
  // Limits are relative to the rest pose, in which the limb may already be bent.
  const restBend = Math.round(
    normalizeAngle(lower.restAngle - upper.restAngle),
  );
  const bendLimits = {
    minAngle: clampNumber(-MAX_LIMB_BEND - restBend, -MAX_LIMB_BEND, 0),
    maxAngle: clampNumber(MAX_LIMB_BEND - restBend, 0, MAX_LIMB_BEND),
  };
  return [
    upper,
    { ...lower, ...bendLimits },
    { ...end, ...createLimits(MAX_END_TILT), ikEnabled: false },
  ].map((bone, index) => ({
    ...bone,
    role: roles[index],
    ...(isFused && createLimits(MAX_FUSED_SWING)),
  }));
}

/**
 * Returns a skeleton with every role. `mapPoint` converts the joints to character
 * space. The arms come last, so a skinned layer draws them in front.
 */
export function createBipedBones(
  joints: BipedJoints,
  mapPoint: (point: Point) => Point,
): Bone[] {
  const torso = createBone(mapPoint(joints.pelvis), mapPoint(joints.neck), {
    role: 'torso',
    ikEnabled: false,
  });
  const head = createBone(mapPoint(joints.neck), mapPoint(joints.headTop), {
    role: 'head',
    parentId: torso.id,
    ...createLimits(MAX_HEAD_TILT),
    ikEnabled: false,
  });
  return [
    torso,
    ...SIDES.flatMap(side =>
      createLimb(joints.legs[side], getLegRoles(side), torso.id, mapPoint),
    ),
    head,
    ...joints.appendages.flatMap(appendage =>
      createBoneChain(
        appendage.joints.map(mapPoint),
        { head, torso }[appendage.parent].id,
        {
          hasFollowThrough: true,
        },
      ),
    ),
    ...SIDES.flatMap(side =>
      createLimb(joints.arms[side], getArmRoles(side), torso.id, mapPoint),
    ),
  ];
}
