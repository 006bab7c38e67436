import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../class-names';
import { ControlText } from '../text/ControlText';
import { Icon } from '../images/Icon';
import { SelectionLayer } from './SelectionLayer';
import { useControlFill } from '../surface';
import { Touchable, type TouchableProps } from './Touchable';

const SIZE_CLASSES = {
  regular: 'h-9 justify-center gap-1.5 px-4',
  dense: 'h-9 justify-center gap-1 px-2',
  avatar: 'h-11 gap-2 pl-1 pr-4',
};

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** An avatar or a spinner before the label. */
  leading?: ReactNode;
  size?: keyof typeof SIZE_CLASSES;
  isSelected?: boolean;
  /** Marks a chip that performs an action instead of choosing an option. */
  isTinted?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  leading,
  size = 'regular',
  isSelected,
  isTinted = false,
  className,
  ...touchableProps
}: ChipProps): React.JSX.Element {
  const controlFill = useControlFill();
  const unselectedFill = isTinted ? 'bg-accent-tint' : controlFill;
  const unselectedTone = isTinted ? 'accent' : 'primary';
  const tone = isSelected ? 'onFill' : unselectedTone;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      className={joinClassNames('h-11 min-w-11 justify-center', className)}
      {...touchableProps}
    >
      <View
        className={joinClassNames(
          'flex-row items-center rounded-full',
          SIZE_CLASSES[size],
          unselectedFill,
        )}
      >
        <SelectionLayer
          isSelected={isSelected}
          className="rounded-full bg-accent-fill"
        />
        {leading}
        {icon && <Icon icon={icon} size={15} tone={tone} />}
        <ControlText
          variant="footnote"
          weight="semibold"
          tone={tone}
          className="shrink"
        >
          {label}
        </ControlText>
        {trailingIcon && <Icon icon={trailingIcon} size={15} tone={tone} />}
      </View>
    </Touchable>
  );
}
