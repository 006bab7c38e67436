import { normalizeAngle } from '../geometry/angle';
import type { Point } from '../geometry/point';
import { getBoundingRect, getRectCenter } from '../geometry/rect';
import type { Bone, BoneRole } from '../project/schema/bone';
import { findBestIndex, findBestItem } from './find-best';
import { getParentIndices, getRestTip } from './forward-kinematics';
import { getChildIndices } from './ik-chain';
import { getArmRoles, getLegRoles, SIDES } from './limb-roles';
import { rootAtPelvis } from './root-at-pelvis';

/** A torso or head leans at most this far from the vertical, in degrees. */
const MAX_TORSO_LEAN = 45;
const MAX_HEAD_LEAN = 30;

/** The unbranched run of bones from the trunk to a tip. */
type Branch = Bone[];

function getLean(direction: number): number {
  return Math.abs(normalizeAngle(direction + 90));
}

function getBranchTip(branch: Branch): Point {
  return getRestTip(branch[branch.length - 1]);
}

function listBranches(bones: readonly Bone[]): Branch[] {
  const parentIndices = getParentIndices(bones);
  const childIndices = getChildIndices(bones);
  const traceBranch = (index: number): Branch => {
    const parentIndex = parentIndices[index];
    const includesParent =
      parentIndex > 0 && childIndices[parentIndex].length === 1;
    return [...(includesParent ? traceBranch(parentIndex) : []), bones[index]];
  };
  return bones.flatMap((bone, index) =>
    index > 0 && bone.length > 0 && childIndices[index].length === 0
      ? [traceBranch(index)]
      : [],
  );
}

/** Omits a first bone that only leads from the spine to the shoulder or hip. */
function listLimbBones(branch: Branch): Bone[] {
  const hasConnector =
    branch.length > 3 ||
    (branch.length === 3 && branch[0].length < 0.8 * branch[2].length);
  return hasConnector ? branch.slice(1) : branch;
}

/** Returns the index of the most upright bone at a fork on top of its parent, or -1. */
function findHeadIndex(bones: readonly Bone[]): number {
  const parentIndices = getParentIndices(bones);
  const childIndices = getChildIndices(bones);
  return findBestIndex(bones, (bone, index) => {
    const parent = bones[parentIndices[index]];
    const isAboveParent =
      parent !== undefined && bone.y < (parent.y + getRestTip(parent).y) / 2;
    const lean = getLean(bone.restAngle);
    return isAboveParent &&
      lean < MAX_HEAD_LEAN &&
      childIndices[parentIndices[index]].length > 1
      ? -lean
      : -Infinity;
  });
}

/** Returns `bones` without the descendants of `ancestor`. */
function removeDescendants(
  bones: readonly Bone[],
  ancestor: Bone | undefined,
): Bone[] {
  const parentIds = new Set<string | null | undefined>([ancestor?.id]);
  return bones.filter(({ id, parentId }) => {
    if (parentIds.has(parentId)) {
      parentIds.add(id);
    }
    return !parentIds.has(parentId);
  });
}

/** Returns the role of each bone that has one, judged by the skeleton's shape. Only an upright figure has roles. */
function findRoles(bones: readonly Bone[]): Map<Bone, BoneRole> {
  const roles = new Map<Bone, BoneRole>();
  const head: Bone | undefined = bones[findHeadIndex(bones)];
  // Ears and hair would pass for arms.
  const bodyBones = removeDescendants(bones, head);
  const branches = listBranches(bodyBones);
  const spine = bodyBones.filter(
    bone =>
      !branches.some(branch => branch.includes(bone)) &&
      Math.min(getLean(bone.restAngle), getLean(-bone.restAngle)) <
        MAX_TORSO_LEAN,
  );
  if (spine.length === 0 || branches.length < 2) {
    return roles;
  }
  const assignRoles = (
    roleBones: readonly Bone[],
    boneRoles: readonly BoneRole[],
  ): void =>
    roleBones
      .slice(0, boneRoles.length)
      .forEach((bone, index) => roles.set(bone, boneRoles[index]));

  assignRoles(
    spine.filter(bone => getLean(bone.restAngle) < MAX_TORSO_LEAN),
    ['torso'],
  );
  assignRoles(head ? [head] : [], ['head']);
  const center = getRectCenter(
    getBoundingRect([...spine, ...spine.map(getRestTip)]),
  );
  for (const side of SIDES) {
    const limbs = branches.filter(
      branch =>
        branch[0] !== head &&
        side === (getBranchTip(branch).x > center.x ? 'left' : 'right'),
    );
    const arm = findBestItem(
      limbs.filter(([first]) => first.y <= center.y),
      branch => branch.reduce((length, bone) => length + bone.length, 0),
    );
    const leg = findBestItem(
      limbs.filter(([first]) => first.y > center.y),
      branch => getBranchTip(branch).y,
    );
    assignRoles(listLimbBones(arm ?? []), getArmRoles(side));
    assignRoles(listLimbBones(leg ?? []), getLegRoles(side));
  }
  return roles;
}

/** Roots an upright figure at its pelvis, and replaces every role with the one that its shape suggests. */
export function inferRoles(bones: readonly Bone[]): Bone[] {
  const rootedBones = rootAtPelvis(bones);
  const roles = findRoles(rootedBones);
  return rootedBones.map(bone => ({ ...bone, role: roles.get(bone) ?? null }));
}

/** Infers the roles of `bones`, an extension of `previousBones`, unless the previous roles were not inferred ones. */
export function updateInferredRoles(
  previousBones: readonly Bone[],
  bones: Bone[],
): Bone[] {
  const roles = findRoles(previousBones);
  const wereInferred = previousBones.every(
    bone => bone.role === (roles.get(bone) ?? null),
  );
  return wereInferred ? inferRoles(bones) : bones;
}
