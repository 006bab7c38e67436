import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { SELECTION_DURATION_MS } from '../../theme/motion';
import { useColors } from '../../theme/useColors';
import { Touchable } from './Touchable';
import { usePulse } from '../hooks/usePulse';

const IDLE_SHAPE = { size: 68, radius: 34 };
const RECORDING_SHAPE = { size: 34, radius: 9 };
const TIMING = { duration: SELECTION_DURATION_MS };

interface RecordButtonProps {
  /** Names the action that a press performs now. */
  label: string;
  isRecording: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RecordButton({
  label,
  isRecording,
  isDisabled,
  onPress,
}: RecordButtonProps): React.JSX.Element {
  const colors = useColors();
  const pulse = usePulse(isRecording);
  const { size, radius } = isRecording ? RECORDING_SHAPE : IDLE_SHAPE;
  const discStyle = useAnimatedStyle(() => ({
    width: withTiming(size, TIMING),
    height: withTiming(size, TIMING),
    borderRadius: withTiming(radius, TIMING),
  }));
  const haloStyle = useAnimatedStyle(() => ({
    opacity: 0.22 + 0.2 * pulse.get(),
  }));
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      className="h-[84px] w-[84px] items-center justify-center"
      onPress={onPress}
    >
      {isRecording && (
        <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
          <View className="-m-2 flex-1 rounded-full border-8 border-record" />
        </Animated.View>
      )}
      <View className="absolute inset-0 rounded-full border-4 border-primary" />
      <Animated.View style={[{ backgroundColor: colors.record }, discStyle]} />
    </Touchable>
  );
}
