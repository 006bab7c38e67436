import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonthlyAmount } from '../../../billing/prices';
import { AppText } from '../../../components/text/AppText';
import { ProBadge } from '../../../components/status/ProBadge';
import { Radio } from '../../../components/controls/Radio';
import { Tile } from '../../../components/controls/Tile';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Price } from '../../../services/billing';
import { formatPrice } from '../format-price';

interface PlanTileProps {
  price: Price;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanTile({
  price,
  savingPercent,
  isSelected,
  onPress,
}: PlanTileProps): React.JSX.Element {
  const { t } = useTranslation();
  const language = useLanguage();
  const { plan, currencyCode, trialDays } = price;
  const name = t(`paywall.plan.${plan}`);
  const amount = formatPrice(price.amount, currencyCode, language);
  const monthlyAmount = formatPrice(
    getMonthlyAmount(price),
    currencyCode,
    language,
  );
  const period = t(`paywall.period.${plan}`);
  const detail = [
    trialDays > 0 && t('paywall.trial'),
    plan === 'yearly' && t('paywall.monthlyPrice', { price: monthlyAmount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Tile
      label={`${name}, ${amount} ${period}, ${detail}`}
      isSelected={isSelected}
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={onPress}
    >
      <Radio isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="headline">{name}</AppText>
          {savingPercent > 0 && (
            <ProBadge
              label={t('paywall.saving', { percent: savingPercent })}
              isLocked={false}
            />
          )}
        </View>
        {detail !== '' && <AppText variant="caption">{detail}</AppText>}
      </View>
      <View className="items-end">
        <AppText variant="headline">{amount}</AppText>
        <AppText variant="caption">{period}</AppText>
      </View>
    </Tile>
  );
}
