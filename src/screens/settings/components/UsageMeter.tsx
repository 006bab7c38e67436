import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { joinClassNames } from '../../../components/class-names';
import { Skeleton } from '../../../components/status/Skeleton';

interface UsageSegment {
  byteCount: number;
  colorClass: string;
  /** Shown in the legend. */
  label?: string;
}

export interface Usage {
  summary: string;
  /** The bytes that the whole bar stands for. */
  capacityBytes: number;
  segments: UsageSegment[];
}

interface UsageMeterProps {
  title: string;
  /** Undefined until it has loaded. */
  usage: Usage | undefined;
  hasFailed: boolean;
}

export function UsageMeter({
  title,
  usage,
  hasFailed,
}: UsageMeterProps): React.JSX.Element {
  const { t } = useTranslation();
  const summary =
    usage?.summary ?? (hasFailed ? t('settings.storage.unavailable') : null);
  const legend = usage?.segments.filter(segment => segment.label) ?? [];
  return (
    <View accessible className="gap-2.5 px-4 py-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="medium">{title}</AppText>
        {summary === null ? (
          <Skeleton className="h-4 w-16 rounded-full" />
        ) : (
          <AppText tone="secondary">{summary}</AppText>
        )}
      </View>
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-control">
        {usage?.segments
          .filter(segment => segment.byteCount > 0)
          .map(({ byteCount, colorClass }) => (
            <View
              key={colorClass}
              className={joinClassNames('min-w-1 shrink', colorClass)}
              style={{ width: `${(100 * byteCount) / usage.capacityBytes}%` }}
            />
          ))}
      </View>
      {legend.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
          {legend.map(({ label, colorClass }) => (
            <View key={colorClass} className="flex-row items-center gap-1.5">
              <View
                className={joinClassNames('h-2 w-2 rounded-full', colorClass)}
              />
              <AppText variant="caption">{label}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
