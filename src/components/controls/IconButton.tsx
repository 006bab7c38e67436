import type { LucideIcon } from 'lucide-react-native';
import { joinClassNames } from '../class-names';
import { Icon } from '../images/Icon';
import { useControlFill } from '../surface';
import type { Tone } from '../tone';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_TONES = {
  filled: 'primary',
  plain: 'primary',
  accent: 'onFill',
  inverse: 'inverse',
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANT_TONES;
  size?: 'regular' | 'large';
  tone?: Tone;
  isSelected?: boolean;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  size = 'regular',
  isSelected,
  tone = isSelected ? 'accent' : VARIANT_TONES[variant],
  isIconFilled,
  className,
  ...touchableProps
}: IconButtonProps): React.JSX.Element {
  const controlFill = useControlFill();
  const fills = {
    filled: isSelected ? 'bg-accent-tint' : controlFill,
    plain: '',
    accent: 'bg-accent-fill',
    inverse: 'bg-primary',
  };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      className={joinClassNames(
        'items-center justify-center rounded-full',
        size === 'large' ? 'h-12 w-12' : 'h-11 w-11',
        fills[variant],
        className,
      )}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        size={size === 'large' ? 22 : 21}
        tone={tone}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
}
