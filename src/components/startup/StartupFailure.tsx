import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { EmptyState } from '../status/EmptyState';
import { Screen } from '../layout/Screen';

interface StartupFailureProps {
  onRetry: () => void;
}

export function StartupFailure({
  onRetry,
}: StartupFailureProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        mood="concerned"
        title={t('startup.failedTitle')}
        message={t('startup.failedMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
