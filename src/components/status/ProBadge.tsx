import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlText } from '../text/ControlText';
import { Icon } from '../images/Icon';

interface ProBadgeProps {
  label?: string;
  isLocked?: boolean;
}

export function ProBadge({
  label,
  isLocked = true,
}: ProBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="min-h-[22px] flex-row items-center gap-1 rounded-full bg-pro-fill px-2">
      {isLocked && (
        <Icon icon={Lock} size={11} strokeWidth={2.8} tone="onPro" />
      )}
      <ControlText variant="tool" weight="bold" tone="onPro">
        {label ?? t('common.pro')}
      </ControlText>
    </View>
  );
}
