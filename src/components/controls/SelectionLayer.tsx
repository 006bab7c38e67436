import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useFadeDuration } from '../../theme/useFadeDuration';
import { joinClassNames } from '../class-names';

interface SelectionLayerProps {
  /** Undefined marks a control that cannot be selected. */
  isSelected: boolean | undefined;
  /** The fill or border, and the parent's radius. */
  className: string;
}

/** Covers its parent with a fill or ring that fades in on selection. */
export function SelectionLayer({
  isSelected,
  className,
}: SelectionLayerProps): React.JSX.Element | null {
  const transitionDuration = useFadeDuration();
  if (isSelected === undefined) {
    return null;
  }
  const fadeStyle = {
    opacity: isSelected ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration,
    transitionTimingFunction: 'ease-out',
  } as const;
  return (
    <Animated.View style={[styles.layer, fadeStyle]}>
      <View className={joinClassNames('flex-1', className)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
