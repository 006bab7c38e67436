import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordButton } from '../../../components/controls/RecordButton';
import { ReplayButton } from '../../../components/controls/ReplayButton';
import { Spinner } from '../../../components/status/Spinner';
import type { VoiceSession } from '../hooks/useVoiceSession';

interface MainButtonProps {
  session: VoiceSession;
}

/** Records, stops or plays back, as the phase requires. */
export function MainButton({ session }: MainButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { phase, playback } = session;
  if (phase === 'processing') {
    return (
      <View className="h-[84px] w-[84px] items-center justify-center rounded-full bg-card">
        <Spinner size="large" />
      </View>
    );
  }
  if (phase === 'recorded') {
    return (
      <ReplayButton
        label={t(playback.isPlaying ? 'sounds.stopListening' : 'sounds.listen')}
        isPlaying={playback.isPlaying}
        onPress={playback.togglePlayback}
      />
    );
  }
  const isRecording = phase === 'recording';
  return (
    <RecordButton
      label={t(isRecording ? 'voice.stop' : 'voice.start')}
      isRecording={isRecording}
      isDisabled={phase === 'starting' || session.isCartoonFull}
      onPress={isRecording ? session.stopRecording : session.startRecording}
    />
  );
}
