import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/images/Icon';
import { Row } from '../../../components/layout/Row';
import { Spinner } from '../../../components/status/Spinner';
import {
  EXPORT_STAGES,
  type ExportProgress,
} from '../../../export/export-film';
import type { ExportPlan } from '../../../export/export-plan';

interface StageListProps {
  plan: ExportPlan;
  progress: ExportProgress;
}

export function StageList({
  plan: { mix, frameCount },
  progress,
}: StageListProps): React.JSX.Element {
  const { t } = useTranslation();
  const stages = EXPORT_STAGES.filter(
    stage => stage !== 'mixing' || mix !== null,
  );
  const activeIndex = stages.indexOf(progress.stage);
  const activeDetail =
    progress.stage === 'drawing' &&
    t('export.progress.frames', {
      frameNumber: Math.round(progress.fraction * frameCount),
      frameCount,
    });

  return (
    <Card hasSeparators>
      {stages.map((stage, index) => {
        const title = t(`export.stage.${stage}`);
        const isActive = index === activeIndex;
        return index > activeIndex ? (
          <Row
            key={stage}
            title={title}
            tone="secondary"
            leading={<Icon icon={CircleDashed} size={20} tone="secondary" />}
          />
        ) : (
          <Row
            key={stage}
            title={title}
            leading={
              isActive ? (
                <Spinner tone="accent" />
              ) : (
                <Icon icon={CircleCheck} size={20} tone="success" />
              )
            }
            trailing={
              <AppText variant="footnote" isNumeric>
                {isActive ? activeDetail : t('common.done')}
              </AppText>
            }
          />
        );
      })}
    </Card>
  );
}
