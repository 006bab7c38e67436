import { useCallback, useMemo } from 'react';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import type { Size } from '../../../geometry/rect';
import { useColors } from '../../../theme/useColors';
import { drawLiveWaveform, drawRecordedWaveform } from '../draw-take-waveform';
import type { VoiceSession } from '../hooks/useVoiceSession';

interface TakeWaveformProps extends Size {
  session: VoiceSession;
}

export function TakeWaveform({
  session,
  width,
  height,
}: TakeWaveformProps): React.JSX.Element {
  const colors = useColors();
  const { phase, take } = session;
  const { meterStore } = session.recorder;
  const { playhead } = session.playback;
  const stores = useMemo(
    () => [meterStore, playhead.store],
    [meterStore, playhead],
  );

  const drawWaveform = useCallback<DrawFunction>(
    canvas => {
      const painter = { canvas, colors, width, height };
      if (take === null) {
        drawLiveWaveform(painter, meterStore.getState(), phase === 'recording');
      } else {
        const { waveform } = take.clip;
        drawRecordedWaveform(
          painter,
          waveform,
          playhead.getFrame() / (waveform.length - 1),
        );
      }
    },
    [colors, width, height, take, phase, meterStore, playhead],
  );
  return (
    <PictureCanvas
      width={width}
      height={height}
      onDraw={drawWaveform}
      stores={stores}
    />
  );
}
