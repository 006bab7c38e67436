import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useThemeName } from '../../theme/theme-context';
import { joinClassNames } from '../class-names';
import { ControlText } from '../text/ControlText';
import { Icon } from '../images/Icon';
import { SelectionLayer } from './SelectionLayer';
import { useControlFill } from '../surface';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  size?: 'regular' | 'large';
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
  className,
}: SegmentedControlProps<Value>): React.JSX.Element {
  const controlFill = useControlFill();
  // The light theme's selected segment has the card colour.
  const trackFill = useThemeName() === 'light' ? 'bg-control' : controlFill;
  const isLarge = size === 'large';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClassNames(
        'flex-row rounded-full',
        // Without a height, Yoga widens a row of growing children to all the space that it is offered.
        isLarge ? 'h-[52px]' : 'h-11',
        trackFill,
        className,
      )}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            className={joinClassNames(
              'min-w-11 shrink grow',
              isLarge ? 'p-1' : 'p-[3px]',
            )}
            onPress={() => onChange(option.value)}
          >
            <View
              className={joinClassNames(
                'grow flex-row items-center justify-center gap-1.5 rounded-full',
                option.icon ? 'px-1.5' : 'px-2.5',
              )}
            >
              <SelectionLayer
                isSelected={isSelected}
                className="rounded-full bg-control-selected"
              />
              {option.icon && (
                <Icon icon={option.icon} size={isLarge ? 18 : 16} tone={tone} />
              )}
              <ControlText
                adjustsFontSizeToFit
                variant={isLarge ? 'label' : 'footnote'}
                weight="semibold"
                tone={tone}
                className="shrink"
              >
                {option.label}
              </ControlText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
