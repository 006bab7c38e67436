import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import { Switch } from '../../../components/controls/Switch';
import type { Tone } from '../../../components/tone';

interface SwitchCellProps {
  label: string;
  icon: LucideIcon;
  iconTone: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchCell({
  icon,
  iconTone,
  ...switchProps
}: SwitchCellProps): React.JSX.Element {
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-4">
      <Icon icon={icon} size={18} tone={iconTone} />
      <ControlText aria-hidden weight="medium" className="flex-1">
        {switchProps.label}
      </ControlText>
      <Switch {...switchProps} />
    </View>
  );
}
