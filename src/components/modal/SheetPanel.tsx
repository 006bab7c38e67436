import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_SPRING } from '../../theme/motion';
import { useLayout } from '../../theme/useLayout';
import { joinClassNames } from '../class-names';
import { useScreenInsets } from '../layout/useScreenInsets';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;
/** In px per second. */
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  /** Dragging it down closes a bottom sheet. */
  header: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The surface of a Sheet: it springs in from the bottom, or from the side in landscape. On a tablet it floats. */
export function SheetPanel({
  header,
  onClose,
  children,
}: SheetPanelProps): React.JSX.Element {
  const { isLandscape, isTablet, margin } = useLayout();
  const insets = useScreenInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withSpring(0, SHEET_SPRING)), [offset]);

  const offsetStyle = useAnimatedStyle(() => {
    // The spring's overshoot would detach the panel from the screen edge.
    const distance = Math.max(0, offset.get());
    return {
      transform: [
        { translateX: isLandscape ? distance : 0 },
        { translateY: isLandscape ? 0 : distance },
      ],
    };
  });
  const dragGesture = usePanGesture({
    enabled: !isLandscape,
    activeOffsetY: 8,
    onUpdate: event => offset.set(event.translationY),
    onDeactivate: event => {
      if (
        !event.canceled &&
        (event.translationY > DISMISS_DISTANCE ||
          event.velocityY > DISMISS_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      }
      // The owner may decline to close, so the panel always returns.
      offset.set(withSpring(0, { ...SHEET_SPRING, velocity: event.velocityY }));
    },
  });

  const sideInsets = { paddingTop: insets.top, paddingRight: insets.right };
  return (
    <Animated.View
      style={[
        isLandscape
          ? styles.side
          : [styles.bottom, { paddingTop: insets.top + 24 }],
        isTablet && [styles.floating, { marginBottom: insets.bottom + margin }],
        offsetStyle,
      ]}
    >
      <View
        className={joinClassNames(
          'bg-card',
          isLandscape ? 'flex-1 rounded-l-sheet' : 'shrink rounded-t-sheet',
          isTablet && 'overflow-hidden rounded-b-sheet pb-2',
        )}
        style={[
          isLandscape && sideInsets,
          !isTablet && { paddingBottom: insets.bottom },
        ]}
      >
        <View className={isLandscape ? 'w-[360px] flex-1' : 'shrink'}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>{header}</View>
          </GestureDetector>
          {children}
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignSelf: 'flex-end' },
  bottom: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    marginTop: 'auto',
    alignSelf: 'center',
  },
  floating: { maxWidth: 472 },
});
