import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { Chip } from '../../../components/controls/Chip';
import { Row } from '../../../components/layout/Row';
import { Spinner } from '../../../components/status/Spinner';
import { useCurrentMinute } from '../../../components/hooks/useCurrentMinute';
import { formatRelativeDate } from '../../../i18n/format-date';
import { hasPendingChange } from '../../../storage/record-state';
import { RecordStore } from '../../../storage/record-store';
import type { SyncStatus } from '../../../sync/sync-engine';
import { ICON_BACKGROUNDS } from '../icon-backgrounds';

const APPEARANCES = {
  synced: { icon: CloudCheck, iconBackground: ICON_BACKGROUNDS.green },
  syncing: { icon: CloudUpload, iconBackground: ICON_BACKGROUNDS.blue },
  offline: { icon: CloudOff, iconBackground: ICON_BACKGROUNDS.grey },
  failed: { icon: CloudAlert, iconBackground: ICON_BACKGROUNDS.red },
};

function getPhase(
  status: SyncStatus,
  pendingCount: number,
): keyof typeof APPEARANCES {
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.failure !== null && !status.isSyncing) {
    return 'failed';
  }
  return status.isSyncing || pendingCount > 0 || status.syncedAt === null
    ? 'syncing'
    : 'synced';
}

function usePendingCount(records: RecordStore, accountId: string): number {
  return useStore(
    records.changes,
    () => records.listOwnedRecords(accountId).filter(hasPendingChange).length,
  );
}

interface SyncStatusRowProps {
  accountId: string;
}

export function SyncStatusRow({
  accountId,
}: SyncStatusRowProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const { storage, sync } = useApplication();
  const now = useCurrentMinute();
  const status = useStore(sync.store);
  const pendingCount =
    usePendingCount(storage.projects.records, accountId) +
    usePendingCount(storage.films.records, accountId);
  const phase = getPhase(status, pendingCount);

  function describeStatus(): string {
    if (phase === 'failed' && status.failure !== null) {
      return t(`sync.failure.${status.failure}`);
    }
    if (pendingCount > 0) {
      return t('sync.status.pending', { count: pendingCount });
    }
    return status.syncedAt === null
      ? t('sync.status.nothingPending')
      : t('sync.status.syncedAt', {
          date: formatRelativeDate(new Date(status.syncedAt), now, i18n),
        });
  }

  return (
    <Row
      {...APPEARANCES[phase]}
      title={t(`sync.status.${phase}`)}
      subtitle={describeStatus()}
      subtitleTone={phase === 'failed' ? 'danger' : 'secondary'}
      trailing={
        <Chip
          label={t('sync.now')}
          leading={status.isSyncing && <Spinner tone="accent" />}
          isTinted
          isDisabled={!status.isOnline}
          onPress={() => sync.syncNow()}
        />
      }
    />
  );
}
