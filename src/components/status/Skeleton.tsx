import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { joinClassNames } from '../class-names';
import { usePulse } from '../hooks/usePulse';

type SkeletonProps = Pick<ViewProps, 'className' | 'style'>;

/** A pulsing placeholder. The caller gives it a size and a radius. */
export function Skeleton({
  className,
  style,
}: SkeletonProps): React.JSX.Element {
  const pulse = usePulse(true);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.5 * pulse.get(),
  }));
  return (
    <View
      aria-hidden
      className={joinClassNames('overflow-hidden', className)}
      style={style}
    >
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 bg-control" />
      </Animated.View>
    </View>
  );
}
