import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Session } from '../../../auth/session';
import { useFormatters } from '../../../i18n/useFormatters';
import { type Usage, UsageMeter } from './UsageMeter';

const NEARLY_FULL_FRACTION = 0.9;

interface AccountUsageMeterProps {
  session: Session;
}

export function AccountUsageMeter({
  session,
}: AccountUsageMeterProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatQuotaBytes } = useFormatters();
  const { data, isError } = useQuery({
    queryKey: ['storageUsage', session.accountId],
    queryFn: () => session.api.getAccount(),
    select: ({ storageBytes, quotaBytes }): Usage => ({
      summary: t('settings.storage.quota', {
        used: formatQuotaBytes(storageBytes),
        quota: formatQuotaBytes(quotaBytes),
      }),
      capacityBytes: quotaBytes,
      segments: [
        {
          byteCount: storageBytes,
          colorClass:
            storageBytes > quotaBytes * NEARLY_FULL_FRACTION
              ? 'bg-danger-fill'
              : 'bg-accent',
        },
      ],
    }),
  });
  return (
    <UsageMeter
      title={t('settings.storage.account')}
      usage={data}
      hasFailed={isError}
    />
  );
}
