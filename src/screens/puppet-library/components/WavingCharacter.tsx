import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { PixelRatio } from 'react-native';
import { createCharacterState } from '../../../animation/evaluate-character';
import {
  bakeMotion,
  DEFAULT_MOTION_SETTINGS,
} from '../../../animation/motions/bake-motion';
import { getMotionPreset } from '../../../catalog/motions';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useImages } from '../../../components/stage/useImages';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { Playhead } from '../../../editor/playhead';
import type { Rect, Size } from '../../../geometry/rect';
import type { Character } from '../../../project/schema/character';
import { listCharacterImages } from '../../../render/list-image-requests';
import { drawCardCharacter, getCardScale } from '../draw-card-character';

const WAVE = getMotionPreset('wave');
const WAVE_FPS = 60;
/** Stops before the lead-out, so the hand stays raised. */
const WAVE_PLAYBACK = {
  fps: WAVE_FPS,
  frameCount: Math.round(WAVE.cycle.endSeconds * WAVE_FPS),
  isLooping: false,
};

interface WavingCharacterProps {
  character: Character;
  bounds: Rect;
  size: Size;
  /** Shown until the character's images are decoded. */
  children: ReactNode;
}

/** Waves once. */
export function WavingCharacter({
  character,
  bounds,
  size,
  children,
}: WavingCharacterProps): ReactNode {
  const [playhead] = useState(() => new Playhead());
  const stores = useMemo(() => [playhead.store], [playhead]);
  const { poses } = useMemo(
    () =>
      bakeMotion(character, WAVE, {
        ...DEFAULT_MOTION_SETTINGS,
        startFrame: 0,
        fps: WAVE_FPS,
      }),
    [character],
  );
  const images = useImages(
    listCharacterImages(
      character,
      getCardScale(bounds, size) * PixelRatio.get(),
    ),
  );
  const isLoaded = images !== null;

  useEffect(() => {
    if (isLoaded) {
      playhead.startPlayback(WAVE_PLAYBACK);
      return () => playhead.pausePlayback();
    }
  }, [isLoaded, playhead]);

  const drawFrame = useCallback<DrawFunction>(
    canvas => {
      if (images !== null) {
        const state = createCharacterState(
          character,
          poses[playhead.getFrame()],
        );
        drawCardCharacter(canvas, size, {
          state: { ...state, mouthShape: 'mid' },
          bounds,
          images,
        });
      }
    },
    [bounds, character, images, playhead, poses, size],
  );

  return isLoaded ? (
    <PictureCanvas {...size} stores={stores} onDraw={drawFrame} />
  ) : (
    children
  );
}
