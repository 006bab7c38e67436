import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ControlText } from '../../../components/ControlText';
import { ToolButton } from '../../../components/ToolButton';
import { formatTimecode } from '../../../i18n/format-time';
import type { VoiceSession } from '../hooks/useVoiceSession';
import { MainButton } from './MainButton';

const PHASE_HINTS = {
  idle: 'voice.hint.start',
  starting: 'voice.hint.wait',
  recording: 'voice.hint.stop',
  processing: 'voice.hint.wait',
  failed: 'voice.hint.retry',
  recorded: 'voice.hint.review',
  saved: 'voice.hint.next',
} as const;

interface TakeControlsProps {
  session: VoiceSession;
}

export function TakeControls({
  session,
}: TakeControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, recorder } = session;
  return (
    <View>
      {phase === 'saved' ? (
        <View className="h-[104px] flex-row items-center gap-3">
          <Button
            variant="neutral"
            label={t('common.done')}
            className="grow"
            onPress={() => navigation.goBack()}
          />
          <Button
            icon={Mic}
            label={t('voice.nextLine')}
            className="grow"
            isDisabled={session.isCartoonFull}
            onPress={() => recorder.discardTake()}
          />
        </View>
      ) : (
        <View className="h-[104px] flex-row items-center justify-between px-3">
          <ToolButton
            variant="round"
            icon={RotateCcw}
            label={t('voice.retake')}
            className="w-20"
            isDisabled={!session.hasUnsavedTake || phase === 'processing'}
            onPress={() => recorder.discardTake()}
          />
          <MainButton session={session} />
          <ToolButton
            variant="round"
            icon={Check}
            label={t('common.save')}
            className="w-20"
            isSelected
            aria-selected={undefined}
            isDisabled={phase !== 'recording' && phase !== 'recorded'}
            onPress={session.saveTake}
          />
        </View>
      )}
      <ControlText variant="caption" className="text-center">
        {t(PHASE_HINTS[phase], { time: formatTimecode(session.startSeconds) })}
      </ControlText>
    </View>
  );
}
