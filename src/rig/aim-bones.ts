import type { Bone, BoneRole } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { clampToLimits } from './angle-limits';
import { getParentIndices } from './forward-kinematics';

export type RoleAngles = Partial<Record<BoneRole, number>>;

/** Degrees clockwise in character space, whatever the parent's rotation. */
export interface RoleTargets {
  /** From the joint to the tip: 0 is the positive x axis and 90 is down. For arms and legs. */
  directions: RoleAngles;
  /** From the rest direction: 0 is as drawn. For the torso, head and feet. */
  tilts: RoleAngles;
}

function getTargetRotation(
  { role, restAngle }: Bone,
  { directions, tilts }: RoleTargets,
): number | undefined {
  if (role === null) {
    return undefined;
  }
  const direction = directions[role];
  return direction === undefined ? tilts[role] : direction - restAngle;
}

/** Turns each bone as close to its role's target as its limits allow. A bone without a target follows its parent. */
export function aimBones(bones: readonly Bone[], targets: RoleTargets): Pose {
  const parentIndices = getParentIndices(bones);
  const rotations: number[] = [];
  const angles = bones.map((bone, index) => {
    const parentRotation = rotations[parentIndices[index]] ?? 0;
    const targetRotation = getTargetRotation(bone, targets) ?? parentRotation;
    const angle = clampToLimits(targetRotation - parentRotation, bone);
    rotations.push(parentRotation + angle);
    return angle;
  });
  return { x: 0, y: 0, angles };
}

export function hasRoles(bones: readonly Bone[]): boolean {
  return bones.some(({ role }) => role !== null);
}
