import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientTrackProps {
  /** Evenly spaced from left to right. */
  colors: readonly string[];
}

export function GradientTrack({
  colors,
}: GradientTrackProps): React.JSX.Element {
  const gradientId = useId();
  return (
    <View className="pointer-events-none -mx-0.5 h-7 overflow-hidden rounded-full border border-separator">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
