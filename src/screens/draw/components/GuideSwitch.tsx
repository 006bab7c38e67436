import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { Icon } from '../../../components/images/Icon';
import { Touchable } from '../../../components/controls/Touchable';

interface GuideSwitchProps {
  icon: LucideIcon;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A small round switch that lies over the canvas. */
export function GuideSwitch({
  icon,
  label,
  value,
  onChange,
}: GuideSwitchProps): React.JSX.Element {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="h-11 w-11 items-center justify-center"
      onPress={() => onChange(!value)}
    >
      <View
        className={joinClassNames(
          'h-8 w-8 items-center justify-center rounded-full',
          value ? 'bg-accent-fill' : 'bg-overlay',
        )}
      >
        <Icon icon={icon} size={18} tone="onFill" />
      </View>
    </Touchable>
  );
}
