import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/images/Icon';

interface ToolHintProps {
  icon: LucideIcon;
  message: string;
}

export function ToolHint({ icon, message }: ToolHintProps): React.JSX.Element {
  return (
    <View className="flex-row items-center gap-3 px-2">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-tint">
        <Icon icon={icon} tone="accent" />
      </View>
      <AppText variant="footnote" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
