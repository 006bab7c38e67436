import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMixedAudio } from '../../../components/audio/useMixedAudio';
import { RecordButton } from '../../../components/controls/RecordButton';
import { ToolButton } from '../../../components/controls/ToolButton';
import { useEditorContext } from '../editor-context';
import { usePuppetry, usePuppetryState } from './puppetry-context';
import { isTakeInProgress } from './puppetry-session';
import { canFitTake } from './take-rules';
import { TakeStatus } from './TakeStatus';

export function TakeControls(): React.JSX.Element {
  const { t } = useTranslation();
  const { editor } = useEditorContext();
  const { session, failure } = usePuppetry();
  const { phase, takeCount } = usePuppetryState();
  const startAudio = useMixedAudio('scene');
  const isRecording = phase === 'recording';
  const isPlaying = phase === 'playing';
  const isBusy = isTakeInProgress(phase);
  return (
    <View className="gap-2 pb-2">
      <View className="min-h-9 flex-row items-center justify-center gap-1">
        <TakeStatus />
      </View>
      <View className="flex-row items-center gap-2">
        <ToolButton
          variant="round"
          icon={Undo}
          label={t('puppetry.undoTake')}
          isDisabled={isBusy || takeCount === 0}
          className="flex-1"
          onPress={() => session.undoTake()}
        />
        <RecordButton
          label={t(isRecording ? 'puppetry.stop' : 'puppetry.start')}
          isRecording={isRecording}
          isDisabled={
            !isRecording &&
            (isBusy || failure === 'decoding' || !canFitTake(editor))
          }
          onPress={() =>
            isRecording
              ? session.finishTake('user')
              : session.startTake(t('puppetry.blockName'), startAudio)
          }
        />
        <ToolButton
          variant="round"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'common.pause' : 'common.play')}
          isDisabled={isBusy}
          className="flex-1"
          onPress={() =>
            isPlaying
              ? session.stopPlayback()
              : session.startPlayback(startAudio)
          }
        />
      </View>
    </View>
  );
}
