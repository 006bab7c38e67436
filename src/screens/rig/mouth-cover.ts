import { convertToHexColor } from '../../drawing/raster/pixel-color';
import { renderPixels } from '../../render/surface';
import { createCharacterState } from '../../animation/evaluate-character';
import { invertMatrix } from '../../geometry/matrix';
import { createRestPose } from '../../project/create-track';
import type {
  Character,
  MouthAttachment,
} from '../../project/schema/character';
import { drawWithMatrix } from '../../render/draw-artwork';
import { drawCharacter } from '../../render/draw-character';
import {
  getAttachmentMatrix,
  MOUTH_COVER_BOUNDS,
} from '../../render/draw-face';
import type { LoadedImages } from '../../render/render-resources';
import { listBorderIndices } from '../../rig/mask/mask';

const MIN_OPAQUE_ALPHA = 240;
/** For a mouth on a transparent part of the drawing. */
const DEFAULT_COVER_COLOR = '#FFFFFF';

/** Returns the median colour of the artwork around the cover. */
function sampleCoverColor(
  character: Character,
  mouth: MouthAttachment,
  images: LoadedImages,
): string {
  const state = createCharacterState(
    { ...character, mouth: null, eyes: null },
    createRestPose(character.bones),
  );
  const pixels = renderPixels(MOUTH_COVER_BOUNDS, canvas =>
    drawWithMatrix(canvas, invertMatrix(getAttachmentMatrix(mouth)), () =>
      drawCharacter(canvas, state, images),
    ),
  );
  const borderPixels = listBorderIndices(MOUTH_COVER_BOUNDS)
    .map(index => pixels[index])
    .filter(pixel => pixel >>> 24 >= MIN_OPAQUE_ALPHA)
    .sort((first, second) => first - second);
  return borderPixels.length === 0
    ? DEFAULT_COVER_COLOR
    : convertToHexColor(borderPixels[borderPixels.length >> 1]);
}

/** Adds or removes the patch that hides a drawn mouth. Its colour matches the mouth's surroundings. */
export function setMouthCover(
  character: Character,
  hasCover: boolean,
  images: LoadedImages,
): Character {
  const { mouth } = character;
  return {
    ...character,
    mouth: mouth && {
      ...mouth,
      coverColor: hasCover ? sampleCoverColor(character, mouth, images) : null,
    },
  };
}

/** Matches an existing cover to the mouth's current placement. */
export function refreshMouthCover(
  character: Character,
  images: LoadedImages | null,
): Character {
  return images && character.mouth?.coverColor
    ? setMouthCover(character, true, images)
    : character;
}
