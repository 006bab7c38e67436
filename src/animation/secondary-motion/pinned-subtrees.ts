import { memoizeByReference } from '../../project/memoize-by-reference';
import type { Bone } from '../../project/schema/bone';
import { getParentIndices } from '../../rig/forward-kinematics';

/** Returns, for each bone, whether it or a descendant has a pin. */
export const findPinnedSubtrees = memoizeByReference(
  (bones: readonly Bone[]): boolean[] => {
    const parentIndices = getParentIndices(bones);
    const hasPin = bones.map(bone => bone.pinned || bone.tipPinned);
    for (let index = bones.length - 1; index > 0; index--) {
      if (hasPin[index] && parentIndices[index] >= 0) {
        hasPin[parentIndices[index]] = true;
      }
    }
    return hasPin;
  },
);
