import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  measureStorageUsage,
  USAGE_CATEGORIES,
} from '../../../storage/storage-usage';
import { type Usage, UsageMeter } from './UsageMeter';

const COLOR_CLASSES = {
  projects: 'bg-accent',
  films: 'bg-track-character',
  audio: 'bg-track-voice',
};

export function DeviceUsageMeter(): React.JSX.Element {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { blobs } = useApplication().storage;
  const { data, isError } = useQuery({
    queryKey: ['storageUsage', 'device'],
    queryFn: () => measureStorageUsage(blobs),
    select: (byteCounts): Usage => {
      const capacityBytes =
        byteCounts.projects + byteCounts.films + byteCounts.audio;
      const segments = USAGE_CATEGORIES.map(category => ({
        byteCount: byteCounts[category],
        colorClass: COLOR_CLASSES[category],
        label: t(`settings.storage.${category}`, {
          size: formatBytes(byteCounts[category]),
        }),
      }));
      return { summary: formatBytes(capacityBytes), capacityBytes, segments };
    },
  });
  return (
    <UsageMeter
      title={t('settings.storage.device')}
      usage={data}
      hasFailed={isError}
    />
  );
}
