import { useCallback, useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import { createCharacterState } from '../../../animation/evaluate-character';
import type { Take } from '../../../capture/take';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useImages } from '../../../components/stage/useImages';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { composeMatrix } from '../../../geometry/matrix';
import { getRectCenter } from '../../../geometry/rect';
import type { Character } from '../../../project/schema/character';
import { drawWithMatrix } from '../../../render/draw-artwork';
import { drawCharacter } from '../../../render/draw-character';
import { drawRoundedRect } from '../../../render/draw-shapes';
import { listCharacterImages } from '../../../render/list-image-requests';
import { getRestBounds } from '../../../render/node-bounds';
import { useColors } from '../../../theme/useColors';
import type { TakePlayer } from '../take-player';

const STRIP_HEIGHT = 56;
const POSE_HEIGHT = 48;
const MIN_POSE_SPACING = 44;

interface PoseStripProps {
  character: Character;
  isMirrored: boolean;
  take: Take;
  player: TakePlayer;
}

/** Shows poses along the take, with the trimmed ends dimmed. The cursor has its own canvas, so playback redraws no pose. */
export function PoseStrip({
  character,
  isMirrored,
  take: { poses, startFrame, keptRange },
  player,
}: PoseStripProps): React.JSX.Element {
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 0;
  const bounds = getRestBounds(character);
  const scale = POSE_HEIGHT / Math.max(bounds.width, bounds.height);
  const images = useImages(
    listCharacterImages(character, scale * PixelRatio.get()),
  );
  const stores = useMemo(() => [player.playhead.store], [player]);

  const drawPoses = useCallback<DrawFunction>(
    canvas => {
      const poseCount = Math.floor(width / MIN_POSE_SPACING);
      for (let index = 0; images !== null && index < poseCount; index++) {
        const fraction = (index + 0.5) / poseCount;
        const state = createCharacterState(character, {
          ...poses[Math.floor(fraction * poses.length)],
          x: 0,
        });
        const position = { x: fraction * width, y: STRIP_HEIGHT / 2 };
        const matrix = composeMatrix({
          pivot: getRectCenter(bounds),
          position,
          rotation: 0,
          scaleX: isMirrored ? -scale : scale,
          scaleY: scale,
        });
        drawWithMatrix(canvas, matrix, () =>
          drawCharacter(canvas, state, images),
        );
      }
    },
    [character, isMirrored, poses, bounds, scale, images, width],
  );
  const drawCursor = useCallback<DrawFunction>(
    canvas => {
      const getFrameX = (frame: number): number =>
        (width * (frame - startFrame)) / (poses.length - 1);
      const fillSpan = (
        left: number,
        right: number,
        color: string,
        opacity: number,
      ): void =>
        drawRoundedRect(
          canvas,
          { x: left, y: 0, width: right - left, height: STRIP_HEIGHT },
          0,
          { color, opacity },
        );
      const cursorX = getFrameX(player.getSceneFrame());
      fillSpan(0, getFrameX(keptRange.startFrame), colors.card, 0.8);
      fillSpan(getFrameX(keptRange.endFrame), width, colors.card, 0.8);
      fillSpan(cursorX - 1, cursorX + 1, colors.primary, 1);
    },
    [poses, startFrame, keptRange, player, colors, width],
  );

  return (
    <View
      className="mx-3 h-14 overflow-hidden rounded-thumbnail bg-accent-tint"
      onLayout={handleLayout}
    >
      <View className="absolute">
        {size && <PictureCanvas {...size} onDraw={drawPoses} />}
      </View>
      <View className="absolute">
        {size && (
          <PictureCanvas {...size} onDraw={drawCursor} stores={stores} />
        )}
      </View>
    </View>
  );
}
