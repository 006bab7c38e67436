import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { Card } from '../../../components/layout/Card';
import { ProBadge } from '../../../components/status/ProBadge';
import { Row } from '../../../components/layout/Row';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { useIsPro } from '../../../components/hooks/useIsPro';
import { useOpenLink } from '../../../components/hooks/useOpenLink';
import { formatCalendarDate } from '../../../i18n/format-date';
import { ICON_BACKGROUNDS } from '../icon-backgrounds';

const MANAGEMENT_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function SubscriptionSection(): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const isPro = useIsPro();
  const { plan, expiresAt, trialActive } = useStore(
    useApplication().entitlements.store,
  );

  function describePlan(): string | undefined {
    if (plan === null || expiresAt === null) {
      return undefined;
    }
    return t(trialActive ? 'settings.trialEnds' : 'settings.activeUntil', {
      plan: t(`settings.plan.${plan}`),
      date: formatCalendarDate(new Date(expiresAt), new Date(), i18n),
    });
  }

  return (
    <>
      <SectionHeading title={t('settings.subscription')} />
      <Card>
        {isPro ? (
          <Row
            title={t('settings.manageSubscription')}
            subtitle={describePlan()}
            icon={Crown}
            iconBackground={ICON_BACKGROUNDS.purple}
            trailing={<ProBadge isLocked={false} />}
            hasChevron
            onPress={() => openLink(MANAGEMENT_URL)}
          />
        ) : (
          <Row
            title={t('settings.getPro')}
            subtitle={t('settings.getProDetail')}
            icon={Crown}
            iconBackground={ICON_BACKGROUNDS.purple}
            hasChevron
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Card>
    </>
  );
}
