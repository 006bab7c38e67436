import { transformPoint } from '../geometry/matrix';
import type { Character } from '../project/schema/character';
import type { Pose, Transform } from '../project/schema/track';
import { getNodeMatrix } from './scene-matrices';

/** Reverses the facing of a rigged character about its root joint, which the pivot need not coincide with. */
export function turnCharacter(
  character: Character,
  transform: Transform,
  pose: Pick<Pose, 'x'>,
): Transform {
  const { bones, pivot } = character;
  const reflectedPivot = { x: 2 * (bones[0].x + pose.x) - pivot.x, y: pivot.y };
  return {
    ...transform,
    ...transformPoint(getNodeMatrix(character, transform), reflectedPivot),
    isTurned: !transform.isTurned,
  };
}
