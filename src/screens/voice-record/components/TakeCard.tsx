import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { ControlText } from '../../../components/text/ControlText';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { StatusDot } from '../../../components/status/StatusDot';
import type { Tone } from '../../../components/tone';
import { formatDuration, formatTimecode } from '../../../i18n/format-time';
import { useLayout } from '../../../theme/useLayout';
import type { VoiceSession } from '../hooks/useVoiceSession';
import { TakeNotice } from './TakeNotice';
import { TakeWaveform } from './TakeWaveform';

const PHASE_TONES: Record<VoiceSession['phase'], Tone> = {
  idle: 'secondary',
  starting: 'secondary',
  recording: 'danger',
  processing: 'secondary',
  failed: 'warning',
  recorded: 'accent',
  saved: 'success',
};

interface TakeCardProps {
  session: VoiceSession;
}

/** Apart from the card, because it renders ten times per second. */
function ElapsedTime({
  session: { recorder, take },
}: TakeCardProps): React.JSX.Element {
  const { isCompact } = useLayout();
  const timecode = useStore(recorder.meterStore, ({ positionMs }) =>
    formatTimecode((take?.clip.durationMs ?? positionMs) / 1000),
  );
  return (
    <AppText
      role="timer"
      variant={isCompact ? 'title' : 'largeTitle'}
      isNumeric
    >
      {timecode}
    </AppText>
  );
}

/** Fills its parent. A notice takes its room from the waveform, so that no control moves. */
export function TakeCard({ session }: TakeCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const [waveformSize, handleWaveformLayout] = useMeasuredSize();
  const tone = PHASE_TONES[session.phase];
  return (
    <Card className="flex-1 gap-1 px-4 py-2.5">
      <View className="flex-row items-center gap-1.5">
        <StatusDot tone={tone} />
        <ControlText variant="label" tone={tone} className="flex-1">
          {t(`voice.status.${session.phase}`)}
        </ControlText>
        <View className="flex-row items-baseline gap-1">
          <ElapsedTime session={session} />
          <AppText variant="footnote" isNumeric>
            / {formatDuration(session.maxDurationMs / 1000)}
          </AppText>
        </View>
      </View>
      <View
        className="-mx-1 flex-1 overflow-hidden"
        onLayout={handleWaveformLayout}
      >
        <View className="absolute">
          {waveformSize && <TakeWaveform session={session} {...waveformSize} />}
        </View>
      </View>
      <TakeNotice session={session} />
    </Card>
  );
}
