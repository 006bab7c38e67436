import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Take } from '../../../capture/take';
import { ReplayButton } from '../../../components/controls/ReplayButton';
import { ToolButton } from '../../../components/controls/ToolButton';
import type { CaptureSession } from '../hooks/useCaptureSession';
import { ControlBar } from './ControlBar';

interface ReviewControlsProps {
  session: CaptureSession;
  take: Take;
}

export function ReviewControls({
  session: { recorder, isKept, keepTake, discardTake },
  take,
}: ReviewControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { playhead } = recorder.player;
  const isPlaying = useStore(playhead.store, state => state.isPlaying);
  return (
    <ControlBar hint={t('capture.hint.review')}>
      <ToolButton
        variant="round"
        icon={RotateCcw}
        label={t('common.discard')}
        className="w-20"
        isDisabled={isKept}
        onPress={discardTake}
      />
      <ReplayButton
        label={t(isPlaying ? 'common.pause' : 'common.play')}
        isPlaying={isPlaying}
        onPress={() =>
          isPlaying ? playhead.pausePlayback() : recorder.replayTake(take)
        }
      />
      <ToolButton
        variant="round"
        icon={Check}
        label={t('capture.keep')}
        className="w-20"
        isSelected
        aria-selected={undefined}
        isDisabled={isKept}
        onPress={() => keepTake(take)}
      />
    </ControlBar>
  );
}
