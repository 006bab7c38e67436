import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { SELECTION_DURATION_MS } from '../../theme/motion';
import { useColors } from '../../theme/useColors';
import { getItemShift, type ReorderDrag } from './reorder-layout';

interface ReorderableItemProps {
  index: number;
  drag: ReorderDrag | null;
  dragOffset: SharedValue<number>;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function ReorderableItem({
  index,
  drag,
  dragOffset,
  onHeightChange,
  children,
}: ReorderableItemProps): React.JSX.Element {
  const colors = useColors();
  const isDragged = drag?.fromIndex === index;
  const shift = drag ? getItemShift(index, drag) : null;
  const offsetStyle = useAnimatedStyle(() => {
    if (shift === null) {
      return { transform: [{ translateY: 0 }] };
    }
    const translateY = isDragged
      ? dragOffset.get()
      : withTiming(shift, { duration: SELECTION_DURATION_MS });
    return { transform: [{ translateY }] };
  });
  return (
    <Animated.View
      style={[
        isDragged && [styles.dragged, { backgroundColor: colors.card }],
        offsetStyle,
      ]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dragged: {
    zIndex: 1,
    borderRadius: 12,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  },
});
