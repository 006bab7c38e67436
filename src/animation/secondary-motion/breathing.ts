import {
  createScaleMatrix,
  type Matrix,
  multiplyMatrices,
  transformPoint,
} from '../../geometry/matrix';
import { type Point, subtractPoints } from '../../geometry/point';
import type { Character } from '../../project/schema/character';
import { getParentIndices } from '../../rig/forward-kinematics';
import { getPhase } from './phase';
import { findPinnedSubtrees } from './pinned-subtrees';

const MIN_BREATH_SECONDS = 2.8;
const MAX_EXPANSION = 0.022;

/**
 * Expands the torso about the pelvis, and displaces the head and arms with it.
 * No bone rotates, and legs and pinned limbs do not move.
 */
export function applyBreathing(
  { id, bones }: Character,
  boneMatrices: Matrix[],
  seconds: number,
): Matrix[] {
  const torsoIndex = bones.findIndex(bone => bone.role === 'torso');
  if (torsoIndex < 0 || bones[torsoIndex].tipPinned) {
    return boneMatrices;
  }
  const torso = bones[torsoIndex];
  const scale =
    1 +
    MAX_EXPANSION *
      Math.sin((Math.PI * seconds) / (MIN_BREATH_SECONDS + getPhase(id))) ** 2;
  const expansion = createScaleMatrix(torso, torso, scale);
  const torsoMatrix = multiplyMatrices(boneMatrices[torsoIndex], expansion);

  const parentIndices = getParentIndices(bones);
  const hasPin = findPinnedSubtrees(bones);
  const offsets: (Point | undefined)[] = [];
  return boneMatrices.map((matrix, index) => {
    const bone = bones[index];
    const followsTorso =
      parentIndices[index] === torsoIndex &&
      !hasPin[index] &&
      !bone.role?.endsWith('Leg');
    const offset = followsTorso
      ? subtractPoints(
          transformPoint(torsoMatrix, bone),
          transformPoint(matrix, bone),
        )
      : offsets[parentIndices[index]];
    offsets.push(offset);
    if (index === torsoIndex) {
      return torsoMatrix;
    }
    return offset
      ? { ...matrix, tx: matrix.tx + offset.x, ty: matrix.ty + offset.y }
      : matrix;
  });
}
