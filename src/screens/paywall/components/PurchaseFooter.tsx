import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Price } from '../../../services/billing';
import { formatPrice } from '../format-price';
import { usePurchases } from '../hooks/usePurchases';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface PurchaseFooterProps {
  /** The selected plan's price. Undefined until prices have loaded. */
  price: Price | undefined;
}

export function PurchaseFooter({
  price,
}: PurchaseFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { isPurchasing, isRestoring, purchasePlan, restorePurchases } =
    usePurchases();
  const hasTrial = price?.trialDays !== 0;

  return (
    <View>
      <Button
        label={t(hasTrial ? 'paywall.startTrial' : 'paywall.subscribe')}
        isDisabled={price === undefined || isRestoring}
        isLoading={isPurchasing}
        onPress={price && (() => purchasePlan(price.plan))}
      />
      <AppText variant="caption" className="mt-2 min-h-4 text-center">
        {price &&
          t(hasTrial ? 'paywall.renewalAfterTrial' : 'paywall.renewal', {
            price: formatPrice(price.amount, price.currencyCode, language),
            period: t(`paywall.period.${price.plan}`),
          })}
      </AppText>
      <View className="flex-row flex-wrap justify-evenly">
        <Button
          label={t('paywall.restore')}
          variant="link"
          size="small"
          isDisabled={isPurchasing}
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
        {LEGAL_PAGES.map(page => (
          <Button
            key={page}
            label={t(`paywall.${page}`)}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </View>
    </View>
  );
}
