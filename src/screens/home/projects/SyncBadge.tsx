import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlText } from '../../../components/ControlText';
import { Icon } from '../../../components/Icon';
import type { ProjectSummary } from '../../../storage/project-summary';

const APPEARANCES = {
  synced: { icon: CloudCheck, tone: 'success' },
  pending: { icon: CloudUpload, tone: 'accent' },
  conflict: { icon: Copy, tone: 'warning' },
  error: { icon: CloudAlert, tone: 'danger' },
} as const;

interface SyncBadgeProps {
  project: ProjectSummary;
}

export function SyncBadge({
  project: { syncState },
}: SyncBadgeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  if (syncState === 'local') {
    return null;
  }
  const { icon, tone } = APPEARANCES[syncState];
  const label = t(`home.sync.${syncState}`);
  return (
    <View aria-label={label} className="flex-row items-center gap-1">
      {syncState !== 'synced' && (
        <ControlText variant="caption" weight="semibold" tone={tone}>
          {label}
        </ControlText>
      )}
      <Icon icon={icon} size={16} tone={tone} />
    </View>
  );
}
