import { ClipOp } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { PixelRatio, View } from 'react-native';
import {
  type CharacterState,
  createCharacterState,
} from '../../../animation/evaluate-character';
import { getMotionPose } from '../../../animation/motions/bake-motion';
import { MOTION_PRESETS } from '../../../catalog/motions';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useImages } from '../../../components/stage/useImages';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { createScaleMatrix } from '../../../geometry/matrix';
import {
  fitRect,
  getRectCenter,
  type Rect,
  type Size,
} from '../../../geometry/rect';
import type { Character } from '../../../project/schema/character';
import { drawWithMatrix } from '../../../render/draw-artwork';
import { drawCharacter } from '../../../render/draw-character';
import { listCharacterImages } from '../../../render/list-image-requests';
import { getCharacterBounds, getRestBounds } from '../../../render/node-bounds';

/** The share of a tile's picture that the character fills at rest. */
const FIGURE_FRACTION = 0.86;

interface MotionFiguresProps extends Size {
  character: Character;
  /** The picture area of each preset's tile. All have the same size. */
  pictureRects: readonly Rect[];
}

/** Draws the character in each preset's pose, on one canvas that lies over all the tiles. */
export function MotionFigures({
  character,
  pictureRects,
  ...size
}: MotionFiguresProps): React.JSX.Element {
  const restBounds = getRestBounds(character);
  const scale =
    (FIGURE_FRACTION * fitRect(restBounds, pictureRects[0]).height) /
    restBounds.height;
  const images = useImages(
    listCharacterImages(character, scale * PixelRatio.get()),
  );

  const drawFigures = useCallback<DrawFunction>(
    canvas => {
      if (images === null) {
        return;
      }
      MOTION_PRESETS.forEach((preset, index) => {
        const { seconds, isMouthOpen } = preset.thumbnail;
        const state: CharacterState = {
          ...createCharacterState(
            character,
            getMotionPose(character.bones, preset, seconds),
          ),
          mouthShape: isMouthOpen ? 'open' : 'closed',
        };
        const matrix = createScaleMatrix(
          getRectCenter(getCharacterBounds(state)),
          getRectCenter(pictureRects[index]),
          scale,
        );
        canvas.save();
        canvas.clipRect(pictureRects[index], ClipOp.Intersect, false);
        drawWithMatrix(canvas, matrix, () =>
          drawCharacter(canvas, state, images),
        );
        canvas.restore();
      });
    },
    [character, images, pictureRects, scale],
  );

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <PictureCanvas {...size} onDraw={drawFigures} />
    </View>
  );
}
