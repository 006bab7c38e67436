import { useCallback, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { createCharacterState } from '../../../animation/evaluate-character';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useImages } from '../../../components/stage/useImages';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { fitRect, type Size } from '../../../geometry/rect';
import { createRestPose } from '../../../project/create-track';
import type { Character, MouthShape } from '../../../project/schema/character';
import { drawCharacter } from '../../../render/draw-character';
import { listCharacterImages } from '../../../render/list-image-requests';
import { getCloseUpBounds } from '../close-up-bounds';

/** Room for the mouth indicators. */
const TRAILING_INSET = 64;

interface CloseUpCanvasProps extends Size {
  character: Character;
  mouthShape: MouthShape;
}

export function CloseUpCanvas({
  character,
  mouthShape,
  width,
  height,
}: CloseUpCanvasProps): React.JSX.Element {
  const state = useMemo(
    () => createCharacterState(character, createRestPose(character.bones)),
    [character],
  );
  const bounds = useMemo(() => getCloseUpBounds(state), [state]);
  const {
    x,
    y,
    width: fittedWidth,
  } = fitRect(bounds, { width: width - TRAILING_INSET, height });
  const scale = fittedWidth / bounds.width;
  const images = useImages(
    listCharacterImages(character, scale * PixelRatio.get()),
  );

  const drawCloseUp = useCallback<DrawFunction>(
    canvas => {
      if (images !== null) {
        canvas.translate(x, y);
        canvas.scale(scale, scale);
        canvas.translate(-bounds.x, -bounds.y);
        drawCharacter(canvas, { ...state, mouthShape }, images);
      }
    },
    [images, x, y, scale, bounds, state, mouthShape],
  );
  return <PictureCanvas width={width} height={height} onDraw={drawCloseUp} />;
}
