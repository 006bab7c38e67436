import { useTranslation } from 'react-i18next';
import { isResolutionLocked } from '../../../billing/export-permission';
import { Card } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { usePaywall } from '../../../components/hooks/usePaywall';
import { estimateFileBytes } from '../../../export/estimate-size';
import type { ExportPlan } from '../../../export/export-plan';
import { useFormatters } from '../../../i18n/useFormatters';
import { type Resolution, RESOLUTIONS } from '../../../project/resolution';
import { ResolutionRow } from './ResolutionRow';

interface ResolutionPickerProps {
  plan: ExportPlan;
  isPro: boolean;
  freeBytes: number | undefined;
  onChange: (resolution: Resolution) => void;
}

export function ResolutionPicker({
  plan,
  isPro,
  freeBytes,
  onChange,
}: ResolutionPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const openPaywall = usePaywall();
  const size = formatBytes(estimateFileBytes(plan));
  return (
    <>
      <SectionHeading
        title={t('export.resolution')}
        detail={
          freeBytes === undefined
            ? t('export.estimate', { size })
            : t('export.estimateWithFree', {
                size,
                free: formatBytes(freeBytes),
              })
        }
      />
      <Card hasSeparators role="radiogroup" aria-label={t('export.resolution')}>
        {RESOLUTIONS.map(resolution => {
          const isLocked = isResolutionLocked(resolution, isPro);
          const selectResolution = (): void => onChange(resolution);
          return (
            <ResolutionRow
              key={resolution}
              plan={plan}
              resolution={resolution}
              isLocked={isLocked}
              onPress={
                isLocked
                  ? () => openPaywall(selectResolution)
                  : selectResolution
              }
            />
          );
        })}
      </Card>
    </>
  );
}
