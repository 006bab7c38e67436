import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAuthState, useSyncStatus } from '../../../app/useAccount';
import { useApplication } from '../../../app/useApplication';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { AccountUsageMeter } from '../components/AccountUsageMeter';
import { DeviceUsageMeter } from '../components/DeviceUsageMeter';
import { ICON_BACKGROUNDS } from '../icon-backgrounds';

export function StorageSection(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storage, queryClient } = useApplication();
  const { session } = useAuthState();
  const deletedCount = useStore(
    storage.projects.store,
    state => state.deletedSummaries.length,
  );
  const isSyncing = useSyncStatus(status => status.isSyncing);
  useEffect(() => {
    if (!isSyncing) {
      queryClient.invalidateQueries({ queryKey: ['storageUsage'] });
    }
  }, [isSyncing, queryClient]);

  return (
    <>
      <SectionHeading title={t('settings.storage')} />
      <Card hasSeparators>
        <DeviceUsageMeter />
        {session && <AccountUsageMeter session={session} />}
        <Row
          title={t('deleted.title')}
          icon={ArchiveRestore}
          iconBackground={ICON_BACKGROUNDS.grey}
          trailing={
            deletedCount > 0 && (
              <AppText tone="secondary">{deletedCount}</AppText>
            )
          }
          hasChevron
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Card>
    </>
  );
}
