import { memoizeByReference } from '../project/memoize-by-reference';
import type { Bone } from '../project/schema/bone';
import { getParentIndices } from './forward-kinematics';
import { isHandlePinned } from './pose-handles';

/** Returns the indices of each bone's children. */
export const getChildIndices = memoizeByReference(
  (bones: readonly Bone[]): number[][] => {
    const childIndices = bones.map((): number[] => []);
    getParentIndices(bones).forEach((parentIndex, index) =>
      childIndices[parentIndex]?.push(index),
    );
    return childIndices;
  },
);

/**
 * Lists the bone indices of the chain that ends with `endBoneIndex`, base first.
 * The chain stops at a pin, a bone with IK off, or a branch. It is empty for index -1.
 */
export function listChainIndices(
  bones: readonly Bone[],
  endBoneIndex: number,
): number[] {
  if (endBoneIndex < 0) {
    return [];
  }
  const parentIndex = getParentIndices(bones)[endBoneIndex];
  const includesParent =
    parentIndex >= 0 &&
    bones[parentIndex].ikEnabled &&
    getChildIndices(bones)[parentIndex].length === 1 &&
    !isHandlePinned(bones, { boneIndex: endBoneIndex, end: 'joint' });
  return includesParent
    ? [...listChainIndices(bones, parentIndex), endBoneIndex]
    : [endBoneIndex];
}
