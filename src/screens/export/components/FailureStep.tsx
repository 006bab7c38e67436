import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/status/EmptyState';
import { describeOutput } from '../../../components/film/describe-film';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { Screen } from '../../../components/layout/Screen';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import type { ExportPlan } from '../../../export/export-plan';
import {
  formatResolution,
  type Resolution,
  RESOLUTIONS,
} from '../../../project/resolution';
import type { ExportFailure } from '../hooks/useExportJob';

interface FailureStepProps {
  plan: ExportPlan;
  failure: ExportFailure;
  onRetry: (resolution: Resolution) => void;
  onChangeOptions: () => void;
}

export function FailureStep({
  plan: { format, resolution, size },
  failure,
  onRetry,
  onChangeOptions,
}: FailureStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`export.failure.${failure}.title`);
  const lowerResolution = RESOLUTIONS.filter(other => other < resolution).at(
    -1,
  );
  useAnnouncement(title);

  return (
    <Screen
      header={
        <NavigationBar
          title={t('export.title')}
          subtitle={describeOutput({ format, ...size })}
          onClose={navigation.goBack}
        />
      }
    >
      <EmptyState
        mood="concerned"
        title={title}
        message={t(`export.failure.${failure}.message`, {
          resolution: formatResolution(resolution),
        })}
      >
        {failure === 'unsupportedSize' && lowerResolution !== undefined ? (
          <Button
            label={t('export.failure.useResolution', {
              resolution: formatResolution(lowerResolution),
            })}
            onPress={() => onRetry(lowerResolution)}
          />
        ) : (
          <Button
            label={t('common.retry')}
            onPress={() => onRetry(resolution)}
          />
        )}
        <Button
          label={t('export.failure.changeOptions')}
          variant="link"
          size="compact"
          onPress={onChangeOptions}
        />
      </EmptyState>
    </Screen>
  );
}
