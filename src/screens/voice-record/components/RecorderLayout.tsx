import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpeakerPicker } from '../../../components/audio/SpeakerPicker';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { useLayout } from '../../../theme/useLayout';
import type { VoiceSession } from '../hooks/useVoiceSession';
import { SpeakerCloseUp } from './SpeakerCloseUp';
import { TakeCard } from './TakeCard';
import { TakeControls } from './TakeControls';

interface RecorderLayoutProps {
  session: VoiceSession;
}

export function RecorderLayout({
  session,
}: RecorderLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact, isLandscape, margin } = useLayout();
  const marginStyle = { paddingHorizontal: margin };
  const speakerPicker = (
    <SpeakerPicker
      characters={session.characters}
      speakerId={session.speaker?.id ?? null}
      isRecording={session.phase === 'recording'}
      onChange={session.selectSpeaker}
    />
  );

  if (isLandscape) {
    return (
      <View className="flex-1 flex-row pb-2">
        <View className="w-[55%] gap-2 pl-2">
          <SpeakerCloseUp session={session} />
          {speakerPicker}
        </View>
        <View className="flex-1 gap-1" style={marginStyle}>
          <TakeCard session={session} />
          <TakeControls session={session} />
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1 pb-2">
      <View className="flex-1 px-2">
        <SpeakerCloseUp session={session} />
      </View>
      <View className="w-full max-w-[520px] self-center" style={marginStyle}>
        <SectionHeading title={t('voice.speaker')} />
        {speakerPicker}
        <View
          className={
            isCompact ? 'mb-1 mt-2.5 h-[120px]' : 'mb-6 mt-3.5 h-[172px]'
          }
        >
          <TakeCard session={session} />
        </View>
        <TakeControls session={session} />
      </View>
    </View>
  );
}
