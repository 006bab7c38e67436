import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { AppText } from '../text/AppText';
import { joinClassNames } from '../class-names';
import { Icon } from '../images/Icon';
import type { Tone } from '../tone';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface InlineMessageProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

/** An error or a warning beside the control that it concerns. */
export function InlineMessage({
  message,
  tone = 'danger',
  icon = CircleAlert,
  className,
}: InlineMessageProps): React.JSX.Element {
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      className={joinClassNames('flex-row items-center gap-1.5', className)}
    >
      <Icon icon={icon} size={16} tone={tone} />
      <AppText
        variant="footnote"
        weight="medium"
        tone={tone}
        className="shrink"
      >
        {message}
      </AppText>
    </View>
  );
}
