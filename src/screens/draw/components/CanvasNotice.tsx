import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Spinner } from '../../../components/status/Spinner';
import { ThemeScope } from '../../../theme/ThemeScope';

interface CanvasNoticeProps {
  message: string;
  hasSpinner?: boolean;
}

/** A line of text at the top of the canvas. Touches pass through it. */
export function CanvasNotice({
  message,
  hasSpinner = false,
}: CanvasNoticeProps): React.JSX.Element {
  return (
    <View className="pointer-events-none absolute left-3 right-3 top-3 items-center">
      <ThemeScope
        theme="dark"
        className="max-w-full flex-row items-center gap-2 rounded-canvas bg-overlay px-3.5 py-2"
      >
        {hasSpinner && <Spinner label={message} />}
        <AppText
          variant="footnote"
          weight="medium"
          tone="primary"
          className="shrink text-center"
        >
          {message}
        </AppText>
      </ThemeScope>
    </View>
  );
}
