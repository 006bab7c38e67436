import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useApplication } from '../../app/useApplication';

type OpenPaywall = (onUnlocked?: () => void, proItemNames?: string[]) => void;

/** Returns a function that opens the Paywall, and calls `onUnlocked` if the user comes back with Pro. */
export function usePaywall(): OpenPaywall {
  const navigation = useNavigation();
  const { entitlements } = useApplication();
  const pendingAction = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const runAction = pendingAction.current;
      pendingAction.current = undefined;
      if (entitlements.store.getState().isPro) {
        runAction?.();
      }
    }, [entitlements]),
  );

  return (onUnlocked, proItemNames = []) => {
    pendingAction.current = onUnlocked;
    navigation.navigate('Paywall', { proItemNames });
  };
}
