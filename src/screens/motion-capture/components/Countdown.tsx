import { Text, View } from 'react-native';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';

interface CountdownProps {
  remainingSeconds: number;
}

export function Countdown({
  remainingSeconds,
}: CountdownProps): React.JSX.Element {
  useAnnouncement(String(remainingSeconds));
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="h-36 w-36 items-center justify-center rounded-full bg-overlay">
        <Text
          allowFontScaling={false}
          className="font-display text-[104px] leading-[126px] text-on-fill"
        >
          {remainingSeconds}
        </Text>
      </View>
    </View>
  );
}
