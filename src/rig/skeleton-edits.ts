// Edits of a skeleton's rest pose. `setSkeleton` applies their result to a character.
import { getSegmentDistance, type Point } from '../geometry/point';
import { removeById, updateById } from '../project/list-operations';
import type { Bone, BoneRole } from '../project/schema/bone';
import { computeBoneGeometry, createBone } from './create-bone';
import { findClosestItem } from './find-best';
import { getRestTip } from './forward-kinematics';
import {
  areCoincident,
  getHandleRestPosition,
  type PoseHandle,
} from './pose-handles';

export function findClosestBone(
  bones: readonly Bone[],
  point: Point,
): Bone | undefined {
  return findClosestItem(bones, bone =>
    getSegmentDistance(point, bone, getRestTip(bone)),
  );
}

export function updateBone(
  bones: readonly Bone[],
  boneId: string,
  changes: Partial<Bone>,
): Bone[] {
  return updateById(bones, boneId, bone => ({ ...bone, ...changes }));
}

/** Adds a lone joint, which is a bone of length 0. It is the root, or a child of the closest bone. */
export function placeJoint(bones: readonly Bone[], position: Point): Bone[] {
  const parentId = findClosestBone(bones, position)?.id ?? null;
  return [...bones, createBone(position, position, { parentId })];
}

/** Adds a bone from `handle` to `tip`. A lone joint becomes that bone. */
export function extendHandle(
  bones: readonly Bone[],
  handle: PoseHandle,
  tip: Point,
): Bone[] {
  const bone = bones[handle.boneIndex];
  if (areCoincident(bone, getRestTip(bone))) {
    return updateBone(bones, bone.id, computeBoneGeometry(bone, tip));
  }
  const joint = getHandleRestPosition(bones, handle);
  const endingBone = bones.find(candidate =>
    areCoincident(getRestTip(candidate), joint),
  );
  return [
    ...bones,
    createBone(joint, tip, {
      parentId: endingBone?.id ?? bone.parentId ?? bone.id,
    }),
  ];
}

/** Moves every bone end at `handle`. The other ends stay. */
export function moveHandle(
  bones: readonly Bone[],
  handle: PoseHandle,
  position: Point,
): Bone[] {
  const previousPosition = getHandleRestPosition(bones, handle);
  return bones.map(bone => {
    const tip = getRestTip(bone);
    const movesJoint = areCoincident(bone, previousPosition);
    const movesTip = areCoincident(tip, previousPosition);
    return movesJoint || movesTip
      ? {
          ...bone,
          ...computeBoneGeometry(
            movesJoint ? position : bone,
            movesTip ? position : tip,
          ),
        }
      : bone;
  });
}

/**
 * Removes the handle's bone. Its children pass to its parent, or to the first of them
 * if it is the root. Without a joint in the middle of a limb, the parent spans both bones.
 */
export function deleteHandle(
  bones: readonly Bone[],
  handle: PoseHandle,
): Bone[] {
  const deletedBone = bones[handle.boneIndex];
  const otherBones = removeById(bones, deletedBone.id);
  const newParentId = deletedBone.parentId ?? otherBones[0]?.id;
  const isJointRemoved =
    handle.end === 'joint' &&
    !otherBones.some(bone => areCoincident(bone, deletedBone));
  return otherBones.map(bone => {
    if (bone.parentId === deletedBone.id) {
      return {
        ...bone,
        parentId: bone.id === newParentId ? null : newParentId,
      };
    }
    if (
      isJointRemoved &&
      bone.id === deletedBone.parentId &&
      areCoincident(getRestTip(bone), deletedBone)
    ) {
      return {
        ...bone,
        ...computeBoneGeometry(bone, getRestTip(deletedBone)),
        tipPinned: deletedBone.tipPinned,
      };
    }
    return bone;
  });
}

/** A role belongs to at most one bone, so its previous owner loses it. */
export function setBoneRole(
  bones: readonly Bone[],
  boneId: string,
  role: BoneRole | null,
): Bone[] {
  const releasedBones = bones.map(bone =>
    bone.role === role ? { ...bone, role: null } : bone,
  );
  return updateBone(releasedBones, boneId, { role });
}
