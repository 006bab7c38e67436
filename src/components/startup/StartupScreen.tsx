import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Mascot } from '../Mascot';
import { Screen } from '../Screen';

interface StartupScreenProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function StartupScreen({
  hasFailed,
  onRetry,
}: StartupScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen>
      {hasFailed ? (
        <EmptyState
          mood="concerned"
          title={t('startup.failedTitle')}
          message={t('startup.failedMessage')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      ) : (
        <View className="flex-1 items-center justify-center">
          <Mascot />
        </View>
      )}
    </Screen>
  );
}
