import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { useHaptics } from '../../../app/useHaptics';
import { useToast } from '../../../components/toast/useToast';
import { type Plan, StoreUnavailableError } from '../../../services/billing';

interface Purchases {
  isPurchasing: boolean;
  isRestoring: boolean;
  purchasePlan: (plan: Plan) => void;
  restorePurchases: () => void;
}

/** A transaction that grants Pro closes the Paywall. */
export function usePurchases(): Purchases {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entitlements } = useApplication();
  const { showToast } = useToast();
  const triggerHaptic = useHaptics();

  function closePaywall(message: string): void {
    triggerHaptic('success');
    showToast({ message, kind: 'success' });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function reportFailure(error: Error): void {
    showToast({
      message: t(
        error instanceof StoreUnavailableError
          ? 'paywall.unavailable'
          : 'paywall.storeUnreachable',
      ),
      kind: 'error',
    });
  }

  const purchase = useMutation({
    mutationFn: (plan: Plan) => entitlements.purchasePlan(plan),
    onSuccess(status) {
      if (status === 'purchased') {
        closePaywall(t('paywall.purchased'));
      } else if (status === 'refused') {
        showToast({ message: t('paywall.refused'), kind: 'error' });
      }
    },
    onError: reportFailure,
  });
  const restore = useMutation({
    mutationFn: () => entitlements.restorePurchases(),
    onSuccess(isPro) {
      if (isPro) {
        closePaywall(t('paywall.restored'));
      } else {
        showToast({ message: t('paywall.nothingToRestore') });
      }
    },
    onError: reportFailure,
  });

  return {
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    purchasePlan: purchase.mutate,
    restorePurchases: () => restore.mutate(),
  };
}
