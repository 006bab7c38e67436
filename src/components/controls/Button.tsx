import type { LucideIcon } from 'lucide-react-native';
import { AppText } from '../text/AppText';
import { joinClassNames } from '../class-names';
import { Icon } from '../images/Icon';
import { Spinner } from '../status/Spinner';
import type { Tone } from '../tone';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent-fill', tone: 'onFill' },
  neutral: { className: 'bg-control', tone: 'primary' },
  danger: { className: 'bg-danger-fill', tone: 'onFill' },
  link: { className: '', tone: 'accent' },
} as const;

const SIZES = {
  regular: { className: 'min-h-[52px] gap-2 px-5', textVariant: 'headline' },
  compact: { className: 'min-h-11 gap-1.5 px-4', textVariant: 'label' },
  small: { className: 'min-h-11 gap-1 px-3', textVariant: 'footnote' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  tone = VARIANTS[variant].tone,
  isLoading = false,
  className,
  onPress,
  ...touchableProps
}: ButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      className={joinClassNames(
        'min-w-11 flex-row items-center justify-center rounded-full py-1',
        VARIANTS[variant].className,
        SIZES[size].className,
        className,
      )}
      onPress={isLoading ? undefined : onPress}
      {...touchableProps}
    >
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} size={20} tone={tone} />
      )}
      <AppText
        variant={SIZES[size].textVariant}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
