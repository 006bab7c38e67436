import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ControlText } from '../../../components/text/ControlText';
import { ToolButton } from '../../../components/controls/ToolButton';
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

function TakeButtons({ session }: TakeControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, recorder } = session;
  if (phase === 'saved') {
    return (
      <>
        <Button
          variant="neutral"
          label={t('common.done')}
          className="grow"
          onPress={() => navigation.goBack()}
        />
        <Button
          icon={Mic}
          label={t('voice.nextLine')}
          className="shrink grow"
          isDisabled={session.isCartoonFull}
          onPress={() => recorder.discardTake()}
        />
      </>
    );
  }
  if (session.failure === 'decoding') {
    return (
      <>
        <Button
          variant="neutral"
          label={t('common.discard')}
          className="grow"
          onPress={() => recorder.discardTake()}
        />
        <Button
          label={t('common.retry')}
          className="shrink grow"
          onPress={() => recorder.retryProcessing()}
        />
      </>
    );
  }
  const hasAudio = phase === 'recording' || phase === 'recorded';
  return (
    <>
      <ToolButton
        variant="round"
        icon={RotateCcw}
        label={t('voice.retake')}
        className="flex-1"
        isDisabled={!hasAudio}
        onPress={() => recorder.discardTake()}
      />
      <MainButton session={session} />
      <ToolButton
        variant="round"
        icon={Check}
        label={t('common.save')}
        className="flex-1"
        isSelected
        aria-selected={undefined}
        isDisabled={!hasAudio}
        onPress={session.saveTake}
      />
    </>
  );
}

export function TakeControls({
  session,
}: TakeControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View>
      <View className="min-h-[104px] flex-row items-center gap-3">
        <TakeButtons session={session} />
      </View>
      <ControlText
        adjustsFontSizeToFit
        variant="caption"
        className="text-center"
      >
        {t(PHASE_HINTS[session.phase], {
          time: formatTimecode(session.startSeconds),
        })}
      </ControlText>
    </View>
  );
}
