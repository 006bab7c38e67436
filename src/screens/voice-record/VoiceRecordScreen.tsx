import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/modal/DiscardGuard';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../types/routes';
import { MicrophoneRefused } from './components/MicrophoneRefused';
import { RecorderLayout } from './components/RecorderLayout';
import { useVoiceSession } from './hooks/useVoiceSession';

export function VoiceRecordScreen({
  navigation,
}: ScreenProps<'VoiceRecord'>): React.JSX.Element {
  const { t } = useTranslation();
  const session = useVoiceSession();
  const { refusal, requestPermission } = session.permission;
  return (
    <Screen
      variant="editor"
      header={
        <NavigationBar
          title={t('voice.title')}
          subtitle={t(
            session.speaker ? 'voice.subtitle' : 'voice.narratorSubtitle',
          )}
          onClose={navigation.goBack}
        />
      }
    >
      {refusal === null ? (
        <RecorderLayout session={session} />
      ) : (
        <MicrophoneRefused refusal={refusal} onRequest={requestPermission} />
      )}
      <DiscardGuard
        hasUnsavedWork={session.hasUnsavedTake}
        title={t('voice.discard.title')}
        message={t('voice.discard.message')}
      />
    </Screen>
  );
}
