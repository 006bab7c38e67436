import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { joinClassNames } from '../class-names';
import { ControlText } from '../text/ControlText';
import { Icon } from '../images/Icon';
import { SelectionLayer } from './SelectionLayer';
import { useControlFill } from '../surface';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_CONTAINER_CLASSES = {
  plain: '',
  pill: 'h-[38px] w-[46px] rounded-full',
  round: 'h-12 w-12 overflow-hidden rounded-full',
};

interface ToolButtonProps extends TouchableProps {
  label: string;
  /** Without an icon, `children` is shown above the label. */
  icon?: LucideIcon;
  iconColor?: string;
  /** The shape behind the icon. Selection fills that shape, or the whole plain button. */
  variant?: keyof typeof ICON_CONTAINER_CLASSES;
  isSelected?: boolean;
}

export function ToolButton({
  label,
  icon,
  iconColor,
  variant = 'plain',
  isSelected,
  className,
  children,
  ...touchableProps
}: ToolButtonProps): React.JSX.Element {
  const controlFill = useControlFill();
  const isButtonFilled = variant === 'plain' && isSelected;
  const containerFill = isSelected ? 'bg-accent-fill' : controlFill;
  const labelTone = variant === 'pill' ? 'primary' : 'secondary';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      className={joinClassNames(
        'min-h-14 min-w-11 items-center justify-center gap-1 rounded-card px-0.5',
        className,
      )}
      {...touchableProps}
    >
      {variant === 'plain' && (
        <SelectionLayer
          isSelected={isSelected}
          className="rounded-card bg-accent-fill"
        />
      )}
      <View
        className={joinClassNames(
          'items-center justify-center',
          ICON_CONTAINER_CLASSES[variant],
          variant !== 'plain' && containerFill,
        )}
      >
        {icon ? (
          <Icon
            icon={icon}
            tone={isSelected ? 'onFill' : 'primary'}
            color={iconColor}
          />
        ) : (
          children
        )}
      </View>
      <ControlText
        adjustsFontSizeToFit
        variant="tool"
        tone={isButtonFilled ? 'onFill' : labelTone}
        weight={isButtonFilled ? 'semibold' : 'medium'}
      >
        {label}
      </ControlText>
    </Touchable>
  );
}
