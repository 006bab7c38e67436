import type { CharacterState } from '../../animation/evaluate-character';
import { getPuppet } from '../../catalog/puppets';
import type { Point } from '../../geometry/point';
import { getRectCenter, type Rect } from '../../geometry/rect';
import type { Character } from '../../project/schema/character';
import { getCharacterBounds } from '../../render/node-bounds';

// Fractions of the close-up's height.
const TOP_MARGIN = 0.04;
const MOUTH_POSITION = 0.7;
/** Fraction of the character's height. Keeps a small head from being magnified too far. */
const MIN_HEIGHT_RATIO = 0.5;

function findMouthPosition({ puppetId, mouth }: Character): Point | null {
  if (puppetId === null) {
    return mouth;
  }
  const part = getPuppet(puppetId).parts.find(
    candidate => candidate.kind === 'mouth',
  );
  return part ? getRectCenter(part.sprites.open.bounds) : null;
}

/** Returns the head and shoulders of a character at rest, or all of one without a mouth. */
export function getCloseUpBounds(state: CharacterState): Rect {
  const bounds = getCharacterBounds(state);
  const mouth = findMouthPosition(state.character);
  if (mouth === null) {
    const margin = bounds.height * TOP_MARGIN;
    return {
      ...bounds,
      y: bounds.y - margin,
      height: bounds.height + 2 * margin,
    };
  }
  const side = Math.max(
    (mouth.y - bounds.y) / (MOUTH_POSITION - TOP_MARGIN),
    bounds.height * MIN_HEIGHT_RATIO,
  );
  return {
    x: mouth.x - side / 2,
    y: bounds.y - side * TOP_MARGIN,
    width: side,
    height: side,
  };
}
