import { getDirectionAngle, getPolarPoint } from '../../src/geometry/angle';
import { transformPoint } from '../../src/geometry/matrix';
import type { Point } from '../../src/geometry/point';
import type { Bone, BoneRole } from '../../src/project/schema/bone';
import type { Pose } from '../../src/project/schema/track';
import { createBone, createBoneChain } from '../../src/rig/create-bone';
import {
  computeBoneMatrices,
  getRestTip,
} from '../../src/rig/forward-kinematics';
import { getArmRoles, getLegRoles } from '../../src/rig/limb-roles';

function buildLimb(
  roles: BoneRole[],
  joint: Point,
  direction: number,
  boneLength: number,
): Bone[] {
  const joints = [0, 1, 2, 2.25].map(distance =>
    getPolarPoint(joint, direction, distance * boneLength),
  );
  return createBoneChain(joints, 'torso').map((bone, index) => ({
    ...bone,
    role: roles[index],
  }));
}

/** A skeleton with every role and no limits. `armSpread` is degrees from straight down. */
export function buildBiped({ armSpread = 40, boneLength = 60 } = {}): Bone[] {
  const neck = { x: 0, y: -140 };
  return [
    createBone({ x: 0, y: 0 }, neck, { id: 'torso', role: 'torso' }),
    createBone(neck, { x: 0, y: -260 }, { parentId: 'torso', role: 'head' }),
    ...buildLimb(
      getArmRoles('left'),
      { x: 60, y: -110 },
      90 - armSpread,
      boneLength,
    ),
    ...buildLimb(
      getArmRoles('right'),
      { x: -60, y: -110 },
      90 + armSpread,
      boneLength,
    ),
    ...buildLimb(getLegRoles('left'), { x: 30, y: 0 }, 90, boneLength),
    ...buildLimb(getLegRoles('right'), { x: -30, y: 0 }, 90, boneLength),
  ];
}

/** Returns the posed bone with `role`, in character space. */
export function locateRole(bones: readonly Bone[], pose: Pose, role: BoneRole) {
  const index = bones.findIndex(bone => bone.role === role);
  const matrix = computeBoneMatrices(bones, pose)[index];
  const joint = transformPoint(matrix, bones[index]);
  const tip = transformPoint(matrix, getRestTip(bones[index]));
  return { tip, direction: getDirectionAngle(joint, tip) };
}
