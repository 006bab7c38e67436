import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Framing } from '../../../capture/framing';
import { AppText } from '../../../components/text/AppText';
import { Badge } from '../../../components/status/Badge';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';

interface FramingHintProps {
  framing: Framing;
}

/** A hint that asks the user to move is large, because they read it from across the room. */
export function FramingHint({ framing }: FramingHintProps): React.JSX.Element {
  const { t } = useTranslation();
  const message = t(`capture.framing.${framing}`);
  useAnnouncement(message);
  if (framing === 'wholeBody') {
    return (
      <Badge
        size="large"
        tone="success"
        hasDot
        label={message}
        className="mr-auto max-w-full"
      />
    );
  }
  return (
    <View
      role="alert"
      className="w-full rounded-card bg-warning-text px-2 py-1.5"
    >
      <AppText
        variant="display"
        tone="inverse"
        className="text-center"
        allowFontScaling={false}
      >
        {message}
      </AppText>
    </View>
  );
}
