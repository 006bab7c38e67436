import { useEffect } from 'react';
import { AppState } from 'react-native';
import { scheduleGarbageCollection } from '../storage/schedule-garbage-collection';
import type { Application } from './create-application';

/** Runs sync, garbage collection and entitlement checks from the moment that the application has started. */
export function useBackgroundTasks(application: Application | null): void {
  useEffect(() => {
    if (application === null) {
      return;
    }
    const { entitlements, services, storage, sync } = application;
    const stopSyncing = sync.startSyncing(services.connectivity);
    const stopCollecting = scheduleGarbageCollection(storage);
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        sync.setForeground(state === 'active');
      }
      if (state === 'active') {
        entitlements.refreshEntitlement();
      }
    });
    return () => {
      subscription.remove();
      stopCollecting();
      stopSyncing();
    };
  }, [application]);
}
