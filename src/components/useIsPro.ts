import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApplication } from '../app/useApplication';

/** Reads the entitlement each time the screen gains focus. */
export function useIsPro(): boolean {
  const { billing } = useApplication().services;
  const [isPro, setIsPro] = useState(false);
  useFocusEffect(
    useCallback(() => {
      billing.getEntitlement().then(
        entitlement => setIsPro(entitlement.isPro),
        // The store is unreachable, so the last known value holds.
        () => {},
      );
    }, [billing]),
  );
  return isPro;
}
