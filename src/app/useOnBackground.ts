import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onBackground` when the app leaves the foreground, also for a call or the app switcher. */
export function useOnBackground(onBackground: () => void): void {
  const notifyBackground = useEffectEvent(onBackground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        notifyBackground();
      }
    });
    return () => subscription.remove();
  }, []);
}
