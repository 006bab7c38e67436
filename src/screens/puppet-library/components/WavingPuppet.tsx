import { useCallback, useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { createCharacterState } from '../../../animation/evaluate-character';
import type { Puppet } from '../../../catalog/artwork-types';
import { Illustration } from '../../../components/Illustration';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useImages } from '../../../components/stage/useImages';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { Playhead } from '../../../editor/playhead';
import { getRectCenter, type Size } from '../../../geometry/rect';
import { createPuppetCharacter } from '../../../project/create-node';
import { drawCharacter } from '../../../render/draw-character';
import { listCharacterImages } from '../../../render/list-image-requests';
import { computeWavePose } from '../wave-pose';

const WAVE_PLAYBACK = { fps: 60, frameCount: 90, isLooping: false };
/** The side of a puppet's thumbnail over the puppet's longer side. */
const THUMBNAIL_MARGIN_FACTOR = 1.16;

interface WavingPuppetProps extends Size {
  puppet: Puppet;
}

/** Shows the thumbnail until the puppet's parts are decoded, and then waves once. */
export function WavingPuppet({
  puppet,
  width,
  height,
}: WavingPuppetProps): React.JSX.Element {
  const [playhead] = useState(() => new Playhead());
  const stores = useMemo(() => [playhead.store], [playhead]);
  const character = useMemo(
    () => createPuppetCharacter(puppet, { x: 0, y: 0 }),
    [puppet],
  );
  const { bounds } = puppet;
  const scale =
    height / (Math.max(bounds.width, bounds.height) * THUMBNAIL_MARGIN_FACTOR);
  const images = useImages(
    listCharacterImages(character, scale * PixelRatio.get()),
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
        const pose = computeWavePose(
          character.bones,
          playhead.getFrame() / (WAVE_PLAYBACK.frameCount - 1),
        );
        const center = getRectCenter(bounds);
        canvas.translate(
          width / 2 - center.x * scale,
          height / 2 - center.y * scale,
        );
        canvas.scale(scale, scale);
        drawCharacter(
          canvas,
          { ...createCharacterState(character, pose), mouthShape: 'mid' },
          images,
        );
      }
    },
    [bounds, character, height, images, playhead, scale, width],
  );

  return isLoaded ? (
    <PictureCanvas
      width={width}
      height={height}
      stores={stores}
      onDraw={drawFrame}
    />
  ) : (
    <Illustration source={puppet.thumbnail} className="flex-1" />
  );
}
