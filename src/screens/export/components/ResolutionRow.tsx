import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { joinClassNames } from '../../../components/class-names';
import { ProBadge } from '../../../components/status/ProBadge';
import { Radio } from '../../../components/controls/Radio';
import { type ExportPlan, MAX_RESOLUTIONS } from '../../../export/export-plan';
import {
  formatResolution,
  getFrameSize,
  type Resolution,
} from '../../../project/resolution';

interface ResolutionRowProps {
  plan: ExportPlan;
  resolution: Resolution;
  isLocked: boolean;
  onPress: () => void;
}

export function ResolutionRow({
  plan,
  resolution,
  isLocked,
  onPress,
}: ResolutionRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const name = formatResolution(resolution);
  const { width, height } = getFrameSize(plan.project.aspect, resolution);
  const dimensions = `${width} × ${height}`;
  const isSelected = resolution === plan.resolution;
  const isAvailable = resolution <= MAX_RESOLUTIONS[plan.format];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isLocked
          ? t('export.resolution.locked', { name })
          : `${name}, ${dimensions}`
      }
      disabled={!isAvailable}
      className={joinClassNames(
        'min-h-12 flex-row items-center gap-3 px-4 active:bg-control',
        !isAvailable && 'opacity-35',
      )}
      onPress={onPress}
    >
      <AppText variant="label" className="min-w-[52px]">
        {name}
      </AppText>
      <AppText variant="footnote" isNumeric className="flex-1">
        {dimensions}
      </AppText>
      {isAvailable ? (
        <>
          {isLocked && <ProBadge />}
          {(isSelected || !isLocked) && <Radio isSelected={isSelected} />}
        </>
      ) : (
        <AppText variant="footnote" tone="primary">
          {t('export.resolution.notForGif')}
        </AppText>
      )}
    </Pressable>
  );
}
