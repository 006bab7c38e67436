import { useCallback } from 'react';
import type { HapticType } from '../services/haptics';
import { useApplication } from './useApplication';

/** Returns a function that triggers a haptic unless the user has turned haptics off. */
export function useHaptics(): (type: HapticType) => void {
  const { services, storage } = useApplication();
  return useCallback(
    type => {
      if (storage.preferences.getState().hasHaptics) {
        services.haptics.triggerHaptic(type);
      }
    },
    [services, storage],
  );
}
