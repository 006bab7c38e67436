import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/images/Icon';
import { Spinner } from '../../../components/status/Spinner';
import { ThemeScope } from '../../../theme/ThemeScope';
import type { CaptureSession } from '../hooks/useCaptureSession';
import { Countdown } from './Countdown';
import { FramingHint } from './FramingHint';
import { SkeletonOverlay } from './SkeletonOverlay';
import { TakeTimer } from './TakeTimer';

interface CameraPanelProps {
  session: CaptureSession;
}

/** Fills its parent. The camera runs only while this is mounted. */
export function CameraPanel({ session }: CameraPanelProps): React.JSX.Element {
  const { t } = useTranslation();
  const { camera } = useApplication().services;
  const { motion, processFrame, recorder, state } = session;
  const framing = useStore(motion.store, liveState => liveState.framing);
  const isRecording = state.phase === 'recording';
  useEffect(() => () => motion.clearState(), [motion]);

  return (
    <ThemeScope
      theme="dark"
      className="flex-1 overflow-hidden rounded-canvas bg-workspace p-2.5"
    >
      {processFrame && (
        <camera.Preview
          facing={session.facing}
          onFrame={processFrame}
          onInterruption={() => recorder.stopRecording('interruption')}
          onError={() => session.reportFailure('cameraFailed')}
        />
      )}
      <SkeletonOverlay motion={motion} />
      {framing === null ? (
        <View className="absolute inset-0 items-center justify-center gap-3 bg-workspace p-2.5">
          <Spinner size="large" />
          <AppText variant="footnote" className="text-center">
            {t('capture.starting')}
          </AppText>
        </View>
      ) : (
        <View className="flex-row flex-wrap justify-end gap-1.5">
          <FramingHint framing={framing} />
          <TakeTimer recorder={recorder} isRecording={isRecording} />
        </View>
      )}
      <View className="mt-auto max-w-full flex-row items-center gap-1.5 self-center rounded-card bg-overlay px-2.5 py-1">
        <Icon icon={ShieldCheck} size={14} tone="success" />
        <AppText
          variant="caption"
          tone="primary"
          weight="medium"
          className="shrink"
        >
          {t('capture.privacy')}
        </AppText>
      </View>
      {state.phase === 'countdown' && (
        <Countdown remainingSeconds={state.remainingSeconds} />
      )}
      {isRecording && (
        <View className="pointer-events-none absolute inset-0 rounded-canvas border-4 border-record" />
      )}
    </ThemeScope>
  );
}
