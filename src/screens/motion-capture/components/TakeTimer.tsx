import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../../components/status/Badge';
import { formatDuration } from '../../../i18n/format-time';
import type { TakeRecorder } from '../take-recorder';

interface TakeTimerProps {
  recorder: TakeRecorder;
  isRecording: boolean;
}

export function TakeTimer({
  recorder,
  isRecording,
}: TakeTimerProps): React.JSX.Element {
  const { fps, maxFrameCount } = recorder.options;
  const elapsedSeconds = useStore(
    recorder.player.playhead.store,
    ({ frame }) => (isRecording ? Math.floor(frame / fps) : 0),
  );
  return (
    <View role="timer">
      <Badge
        size="large"
        tone="danger"
        hasDot={isRecording}
        label={`${formatDuration(elapsedSeconds)} / ${formatDuration(maxFrameCount / fps)}`}
      />
    </View>
  );
}
