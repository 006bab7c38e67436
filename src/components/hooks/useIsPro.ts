import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../app/useApplication';

/** Follows the entitlement, and refreshes it each time the screen gains focus. */
export function useIsPro(): boolean {
  const { entitlements } = useApplication();
  useFocusEffect(
    useCallback(() => {
      entitlements.refreshEntitlement();
    }, [entitlements]),
  );
  return useStore(entitlements.store, entitlement => entitlement.isPro);
}
