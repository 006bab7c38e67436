import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { hasSpeech } from '../../../audio/analyze-speech';
import { InlineMessage } from '../../../components/status/InlineMessage';
import type { VoiceSession } from '../hooks/useVoiceSession';

interface TakeNoticeProps {
  session: VoiceSession;
}

export function TakeNotice({
  session: { phase, take, failure, isCartoonFull },
}: TakeNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  if (failure !== null) {
    return <InlineMessage message={t(`voice.failure.${failure}`)} />;
  }
  if (phase === 'saved' && take?.stopReason === 'interruption') {
    return (
      <InlineMessage
        tone="success"
        icon={CircleCheck}
        message={t('voice.interrupted')}
      />
    );
  }
  if (phase === 'recorded' && take !== null && !hasSpeech(take.clip)) {
    return <InlineMessage tone="warning" message={t('voice.silent')} />;
  }
  if (phase === 'recorded' && take?.stopReason === 'limit') {
    return <InlineMessage tone="warning" message={t('voice.limitReached')} />;
  }
  return isCartoonFull ? (
    <InlineMessage tone="warning" message={t('limit.cartoonDuration')} />
  ) : null;
}
