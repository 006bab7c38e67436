import { createCharacterState } from '../../animation/evaluate-character';
import type { Rect } from '../../geometry/rect';
import { createRestPose } from '../../project/create-track';
import { memoizeByReference } from '../../project/memoize-by-reference';
import type { Character } from '../../project/schema/character';
import { getCharacterBounds } from '../../render/node-bounds';

export const getRestBounds = memoizeByReference((character: Character): Rect =>
  getCharacterBounds(
    createCharacterState(character, createRestPose(character.bones)),
  ),
);
