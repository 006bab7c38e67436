import type { LucideIcon } from 'lucide-react-native';
import { ThemeScope } from '../../theme/ThemeScope';
import { joinClassNames } from '../class-names';
import { ControlText } from '../text/ControlText';
import { Icon } from '../images/Icon';
import { StatusDot } from './StatusDot';
import type { Tone } from '../tone';

const SIZES = {
  regular: {
    className: 'min-h-[22px] gap-1 px-2',
    textVariant: 'tool',
    iconSize: 11,
  },
  large: {
    className: 'min-h-7 gap-1.5 px-2.5',
    textVariant: 'caption',
    iconSize: 14,
  },
} as const;

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  /** The colour of the icon or dot. */
  tone?: Tone;
  hasDot?: boolean;
  size?: keyof typeof SIZES;
  className?: string;
}

/** A label over artwork or a camera image. It is dark in both themes. */
export function Badge({
  label,
  icon,
  tone = 'primary',
  hasDot = false,
  size = 'regular',
  className,
}: BadgeProps): React.JSX.Element {
  return (
    <ThemeScope
      theme="dark"
      className={joinClassNames(
        'pointer-events-none flex-row items-center rounded-full bg-overlay',
        SIZES[size].className,
        className,
      )}
    >
      {hasDot && <StatusDot tone={tone} />}
      {icon && (
        <Icon
          icon={icon}
          size={SIZES[size].iconSize}
          strokeWidth={2.5}
          tone={tone}
        />
      )}
      <ControlText
        variant={SIZES[size].textVariant}
        weight="semibold"
        tone="primary"
        isNumeric
        className="shrink"
      >
        {label}
      </ControlText>
    </ThemeScope>
  );
}
