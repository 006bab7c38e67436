import {
  type CharacterState,
  createCharacterState,
} from '../animation/evaluate-character';
import type { EvaluatedNode } from '../animation/evaluate-scene';
import { getPuppet } from '../catalog/puppets';
import { transformPoint } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { getBoundingRect, type Rect, transformCorners } from '../geometry/rect';
import { createRestPose } from '../project/create-track';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Character } from '../project/schema/character';
import { getRestTip } from '../rig/forward-kinematics';
import { getBoneMatrix } from './draw-drawn-character';
import { getPartMatrix, getPartSprite } from './draw-puppet';
import { getLayerArtwork } from './draw-scene';

function listArtworkCorners(state: CharacterState): Point[] {
  const { puppetId, layers } = state.character;
  if (puppetId === null) {
    return layers.flatMap(({ bitmap, boneId, visible }) =>
      visible && bitmap !== null
        ? transformCorners(getBoneMatrix(state, boneId), bitmap.bounds)
        : [],
    );
  }
  const puppet = getPuppet(puppetId);
  return puppet.parts.flatMap(part =>
    transformCorners(
      getPartMatrix(puppet, part.boneId, state),
      getPartSprite(part, state).bounds,
    ),
  );
}

/** Returns the bounds of the posed artwork and bones, in character space. */
export function getCharacterBounds(state: CharacterState): Rect {
  const { bones, pivot } = state.character;
  const tips = bones.map((bone, index) =>
    transformPoint(state.boneMatrices[index], getRestTip(bone)),
  );
  const points = [...listArtworkCorners(state), ...tips];
  return points.length > 0
    ? getBoundingRect(points)
    : { ...pivot, width: 1, height: 1 };
}

export const getRestBounds = memoizeByReference((character: Character): Rect =>
  getCharacterBounds(
    createCharacterState(character, createRestPose(character.bones)),
  ),
);

/** Returns the node's bounds in its own space. */
export function getNodeBounds(node: EvaluatedNode): Rect {
  if (node.kind === 'character') {
    return getCharacterBounds(node.state);
  }
  return (
    getLayerArtwork(node.layer)?.bounds ?? {
      ...node.layer.pivot,
      width: 1,
      height: 1,
    }
  );
}
