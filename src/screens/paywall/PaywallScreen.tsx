import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplication } from '../../app/useApplication';
import { createPriceQuery, getSavingPercent } from '../../billing/prices';
import { InlineMessage } from '../../components/status/InlineMessage';
import type { Plan } from '../../services/billing';
import type { ScreenProps } from '../../types/routes';
import { PaywallLayout } from './components/PaywallLayout';
import { PlanTile } from './components/PlanTile';
import { PriceStatus } from './components/PriceStatus';
import { PurchaseFooter } from './components/PurchaseFooter';

export function PaywallScreen({
  route,
}: ScreenProps<'Paywall'>): React.JSX.Element {
  const { t } = useTranslation();
  const { billing } = useApplication().services;
  const { data: prices, error, refetch } = useQuery(createPriceQuery(billing));
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const selectedPrice =
    prices?.find(({ plan }) => plan === chosenPlan) ?? prices?.[0];
  const proItemNames = route.params?.proItemNames ?? [];

  return (
    <PaywallLayout footer={<PurchaseFooter price={selectedPrice} />}>
      {proItemNames.length > 0 && (
        <InlineMessage
          message={t('paywall.proItems', { names: proItemNames.join(', ') })}
          tone="warning"
          icon={Lock}
          className="justify-center pb-3"
        />
      )}
      {prices ? (
        <View
          role="radiogroup"
          aria-label={t('paywall.plans')}
          className="gap-2"
        >
          {prices.map(price => (
            <PlanTile
              key={price.plan}
              price={price}
              savingPercent={getSavingPercent(price, prices)}
              isSelected={price === selectedPrice}
              onPress={() => setChosenPlan(price.plan)}
            />
          ))}
        </View>
      ) : (
        <PriceStatus error={error} onRetry={() => refetch()} />
      )}
    </PaywallLayout>
  );
}
