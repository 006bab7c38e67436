import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { Illustration } from '../../../components/images/Illustration';
import { useLayout } from '../../../theme/useLayout';

interface PanelMessageProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Says what a panel needs before it can be used, and leads there. */
export function PanelMessage({
  title,
  message,
  actionLabel,
  onAction,
}: PanelMessageProps): React.JSX.Element {
  const { isCompact, isLandscape } = useLayout();
  return (
    <View className="items-center gap-1.5">
      <Illustration
        source={ILLUSTRATIONS.mascot}
        className={
          isCompact || isLandscape
            ? 'h-[72px] w-[75px]'
            : 'mb-2 mt-8 h-36 w-[150px]'
        }
      />
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="max-w-[302px] text-center">
        {message}
      </AppText>
      <Button
        label={actionLabel}
        className="mt-3 min-w-[220px]"
        onPress={onAction}
      />
    </View>
  );
}
