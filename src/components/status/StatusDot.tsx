import { View } from 'react-native';
import { type Tone, useToneColor } from '../tone';

interface StatusDotProps {
  tone: Tone;
}

export function StatusDot({ tone }: StatusDotProps): React.JSX.Element {
  const backgroundColor = useToneColor(tone);
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />;
}
