import type { Point } from '../geometry/point';
import { getRectCenter, type Rect } from '../geometry/rect';
import { createId } from './create-id';
import {
  createRestPose,
  createTrack,
  IDENTITY_TRANSFORM,
} from './create-track';
import { listScenes } from './cartoon-operations';
import { listCharacters } from './node-operations';
import type { Character } from './schema/character';
import type { Project } from './schema/project';
import { getBitmapBounds, listVisibleBitmaps } from './visible-bitmaps';

/** Scene units, so that a character from a close-up fits its new scene. */
const MAX_COPY_HEIGHT = 860;

function removeAnimation(character: Character): Character {
  const { scale } = character.transformTrack.constantValue;
  return {
    ...character,
    isMirrored: false,
    transformTrack: createTrack({ ...IDENTITY_TRANSFORM, scale }),
    poseTrack: createTrack(createRestPose(character.bones)),
  };
}

/**
 * Lists the drawn and rigged characters, without their animation. Each `id` is
 * derived from the artwork, so all copies of a character have the same one.
 */
export function listReusableCharacters(project: Project): Character[] {
  return listScenes(project)
    .flatMap(listCharacters)
    .filter(
      ({ bones, layers }) =>
        bones.length > 0 && listVisibleBitmaps(layers).length > 0,
    )
    .map(character => ({
      ...removeAnimation(character),
      id: listVisibleBitmaps(character.layers)
        .map(bitmap => bitmap.file.mediaKey)
        .join(),
    }));
}

export function getArtworkBounds({ layers }: Character): Rect {
  return getBitmapBounds(listVisibleBitmaps(layers));
}

/** Returns a copy of a reusable character whose artwork stands on `groundPoint`. */
export function instantiateCharacter(
  character: Character,
  groundPoint: Point,
): Character {
  const { pivot, transformTrack } = character;
  const bounds = getArtworkBounds(character);
  const scale = Math.min(
    transformTrack.constantValue.scale,
    MAX_COPY_HEIGHT / bounds.height,
  );
  const x = groundPoint.x + (pivot.x - getRectCenter(bounds).x) * scale;
  const y = groundPoint.y + (pivot.y - bounds.y - bounds.height) * scale;
  return {
    ...character,
    id: createId(),
    transformTrack: createTrack({ ...IDENTITY_TRANSFORM, x, y, scale }),
  };
}
