import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { describeOutput } from '../../../components/film/describe-film';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { SplitScreen } from '../../../components/layout/SplitScreen';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import type { ExportPlan } from '../../../export/export-plan';
import type { ProgressSummary } from '../../../export/progress-tracker';
import { useLayout } from '../../../theme/useLayout';
import { ExportPreview } from './ExportPreview';
import { StageList } from './StageList';
import { THREAD_COLOR, ThreadProgressBar } from './ThreadProgressBar';

interface ProgressStepProps {
  plan: ExportPlan;
  progress: ProgressSummary;
  onCancel: () => void;
}

function describeRemainingTime(remainingMs: number, t: TFunction): string {
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  return seconds < 60
    ? t('export.progress.secondsLeft', { count: seconds })
    : t('export.progress.minutesLeft', { count: Math.round(seconds / 60) });
}

export function ProgressStep({
  plan,
  progress,
  onCancel,
}: ProgressStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const { height, isLandscape } = useLayout();
  const [isCancelling, setIsCancelling] = useState(false);
  const { totalFraction, remainingMs } = progress;

  function cancelExport(): void {
    setIsCancelling(true);
    onCancel();
  }
  useBackHandler(true, cancelExport);

  return (
    <SplitScreen
      header={
        <NavigationBar
          title={t('export.progress.title')}
          subtitle={describeOutput({ format: plan.format, ...plan.size })}
        />
      }
      artwork={
        <>
          <ExportPreview
            plan={plan}
            maxHeight={height * (isLandscape ? 0.5 : 0.24)}
          >
            <View
              className="absolute inset-y-0 right-0"
              style={{ left: `${totalFraction * 100}%` }}
            >
              <Svg width="100%" height="100%">
                <Rect width="100%" height="100%" fill="#FBEFD9B8" />
                <Line
                  x1={1}
                  x2={1}
                  y2="100%"
                  stroke={THREAD_COLOR}
                  strokeWidth={2}
                  strokeDasharray={[6, 4]}
                />
              </Svg>
            </View>
          </ExportPreview>
          <ThreadProgressBar fraction={totalFraction} />
        </>
      }
      footer={
        <Button
          label={t('common.cancel')}
          variant="neutral"
          isLoading={isCancelling}
          onPress={cancelExport}
        />
      }
    >
      <AppText role="heading" variant="display" className="pt-4 text-center">
        {t('export.progress.heading')}
      </AppText>
      <AppText tone="secondary" isNumeric className="pb-4 pt-1 text-center">
        <AppText variant="label" isNumeric>
          {t('common.percent', {
            percent: Math.round(totalFraction * 100),
          })}
        </AppText>
        {remainingMs !== null && ` · ${describeRemainingTime(remainingMs, t)}`}
      </AppText>
      <StageList plan={plan} progress={progress} />
      <AppText variant="caption" className="pt-3.5 text-center">
        {t('export.progress.keepOpen')}
      </AppText>
    </SplitScreen>
  );
}
