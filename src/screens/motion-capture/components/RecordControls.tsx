import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RecordButton } from '../../../components/controls/RecordButton';
import { ToolButton } from '../../../components/controls/ToolButton';
import type { CaptureSession } from '../hooks/useCaptureSession';
import { CharacterButton } from './CharacterButton';
import { ControlBar } from './ControlBar';

const MIN_TAKE_SECONDS = 1;

interface RecordControlsProps {
  session: CaptureSession;
}

export function RecordControls({
  session,
}: RecordControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { character, motion, recorder, state } = session;
  const isStarting = useStore(motion.store, ({ framing }) => framing === null);
  const isReady = state.phase === 'ready';
  const isCartoonFull =
    recorder.options.maxFrameCount < MIN_TAKE_SECONDS * recorder.options.fps;
  const stopLabel = t(
    state.phase === 'countdown' ? 'capture.cancelCountdown' : 'capture.stop',
  );
  return (
    <ControlBar
      hint={
        isCartoonFull
          ? t('limit.cartoonDuration')
          : t(`capture.hint.${state.phase}`)
      }
    >
      <CharacterButton character={character} isDisabled={!isReady} />
      <RecordButton
        label={isReady ? t('capture.start') : stopLabel}
        isRecording={!isReady}
        isDisabled={isReady && (isStarting || isCartoonFull)}
        onPress={() =>
          isReady
            ? recorder.startCountdown({ characterId: character.id, motion })
            : recorder.stopRecording('user')
        }
      />
      <ToolButton
        variant="round"
        icon={SwitchCamera}
        label={t('capture.flip')}
        aria-label={t('capture.flipCamera')}
        className="w-20"
        isDisabled={!isReady || !session.canFlipCamera}
        onPress={session.flipCamera}
      />
    </ControlBar>
  );
}
