import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PRESS_DURATION_MS, PRESSED_SCALE } from '../../theme/motion';
import { joinClassNames } from '../class-names';

// NativeWind ignores className on an animated component, so it is resolved one level below.
function StyledPressable(
  props: PressableProps & { ref?: Ref<View> },
): React.JSX.Element {
  return <Pressable {...props} />;
}
const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'style'
> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every button: it shrinks while pressed, or dims under Reduce Motion. */
export function Touchable({
  isDisabled = false,
  className,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps): React.JSX.Element {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function animateScale(target: number): void {
    if (!isMotionReduced) {
      scale.set(withTiming(target, { duration: PRESS_DURATION_MS }));
    }
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      className={joinClassNames(
        className,
        isDisabled && 'opacity-35',
        isMotionReduced && 'active:opacity-70',
      )}
      style={[style, scaleStyle]}
      onPressIn={event => {
        animateScale(PRESSED_SCALE);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        animateScale(1);
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}
