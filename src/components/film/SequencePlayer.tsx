import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { useApplication } from '../../app/useApplication';
import { Playhead } from '../../editor/playhead';
import { SequenceReader } from '../../export/sequence-reader';
import type { Size } from '../../geometry/rect';
import type { Film } from '../../project/schema/film';
import { drawImageInRect } from '../../render/draw-image';
import { ThemeScope } from '../../theme/ThemeScope';
import { IconButton } from '../controls/IconButton';
import { PictureCanvas } from '../stage/PictureCanvas';

interface SequencePlayerProps {
  film: Film;
  size: Size;
  onError: () => void;
}

/** Loops a PNG sequence. */
export function SequencePlayer({
  film: { file, frameCount, durationMs },
  size: { width, height },
  onError,
}: SequencePlayerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { services, storage } = useApplication();
  const [playhead] = useState(() => new Playhead());
  const [reader, setReader] = useState<SequenceReader | null>(null);
  const [isPlaying, setIsPlaying] = useState(true);
  const reportError = useEffectEvent(onError);
  const path = storage.blobs.getPath(file);

  useEffect(() => {
    const nextReader = new SequenceReader(services, path, {
      width: PixelRatio.getPixelSizeForLayoutSize(width),
      height: PixelRatio.getPixelSizeForLayoutSize(height),
    });
    function requestCurrentFrame(): void {
      nextReader.requestFrame(playhead.getFrame()).catch(() => reportError());
    }
    const unsubscribe = playhead.store.subscribe(requestCurrentFrame);
    requestCurrentFrame();
    setReader(nextReader);
    return () => {
      unsubscribe();
      nextReader.dispose();
    };
  }, [services, path, width, height, playhead]);

  useEffect(() => {
    if (isPlaying) {
      const fps = (frameCount * 1000) / durationMs;
      playhead.startPlayback({ fps, frameCount, isLooping: true });
      return () => playhead.pausePlayback();
    }
  }, [isPlaying, frameCount, durationMs, playhead]);

  return (
    <>
      {reader && (
        <PictureCanvas
          width={width}
          height={height}
          stores={[reader.store]}
          onDraw={canvas => {
            const frame = reader.store.getState();
            if (frame !== null) {
              drawImageInRect(canvas, frame.image, {
                x: 0,
                y: 0,
                width,
                height,
              });
            }
          }}
        />
      )}
      <ThemeScope theme="dark" className="absolute bottom-2 left-2">
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'common.pause' : 'common.play')}
          isIconFilled
          onPress={() => setIsPlaying(!isPlaying)}
        />
      </ThemeScope>
    </>
  );
}
