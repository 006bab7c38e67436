import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import type { BadgeKind } from './useBadgeKind';

const APPEARANCES = {
  synced: { icon: CloudCheck, tone: 'success', hasLabel: false },
  syncing: { icon: CloudUpload, tone: 'accent', hasLabel: true },
  waiting: { icon: CloudUpload, tone: 'accent', hasLabel: true },
  conflict: { icon: Copy, tone: 'warning', hasLabel: true },
  error: { icon: CloudAlert, tone: 'danger', hasLabel: true },
  signedOut: { icon: CloudOff, tone: 'secondary', hasLabel: false },
  otherAccount: { icon: CloudOff, tone: 'secondary', hasLabel: false },
} as const;

export function hasBadgeLabel(kind: BadgeKind): boolean {
  return APPEARANCES[kind].hasLabel;
}

interface SyncBadgeProps {
  kind: BadgeKind;
}

export function SyncBadge({ kind }: SyncBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  const { icon, tone, hasLabel } = APPEARANCES[kind];
  return (
    <View className="flex-row items-center gap-1">
      {hasLabel && (
        <ControlText variant="caption" weight="semibold" tone={tone}>
          {t(`sync.badge.${kind}`)}
        </ControlText>
      )}
      <Icon icon={icon} size={16} tone={tone} />
    </View>
  );
}
