import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { SELECTION_DURATION_MS } from '../../theme/motion';
import { joinClassNames } from '../class-names';
import { Thumb } from './Thumb';
import { Touchable } from './Touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({
  label,
  value,
  onChange,
  isDisabled,
}: SwitchProps): React.JSX.Element {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: SELECTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      className="h-11 justify-center"
      onPress={() => onChange(!value)}
    >
      <View
        className={joinClassNames(
          'w-[51px] flex-row rounded-full p-0.5',
          value ? 'bg-accent' : 'bg-inactive',
        )}
      >
        <Animated.View style={thumbStyle}>
          <Thumb size={THUMB_SIZE} />
        </Animated.View>
      </View>
    </Touchable>
  );
}
