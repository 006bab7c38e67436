import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Spinner } from '../../../components/status/Spinner';
import { StoreUnavailableError } from '../../../services/billing';

interface PriceStatusProps {
  /** Null while prices load, also between automatic retries. */
  error: Error | null;
  onRetry: () => void;
}

/** Replaces the plans until their prices are known. */
export function PriceStatus({
  error,
  onRetry,
}: PriceStatusProps): React.JSX.Element {
  const { t } = useTranslation();
  const failure =
    error instanceof StoreUnavailableError ? 'unavailable' : 'loadFailed';
  return (
    <Card className="min-h-[132px] items-center justify-center gap-2.5 px-4 py-3">
      {error === null ? (
        <Spinner size="large" label={t('paywall.loading')} />
      ) : (
        <>
          <View accessible role="alert" className="gap-0.5">
            <AppText variant="label" className="text-center">
              {t(`paywall.${failure}`)}
            </AppText>
            <AppText variant="footnote" className="text-center">
              {t(`paywall.${failure}Detail`)}
            </AppText>
          </View>
          {failure === 'loadFailed' && (
            <Button
              label={t('paywall.tryAgain')}
              variant="neutral"
              size="compact"
              onPress={onRetry}
            />
          )}
        </>
      )}
    </Card>
  );
}
