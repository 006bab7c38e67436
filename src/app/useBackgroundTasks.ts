import { useEffect } from 'react';
import { AppState } from 'react-native';
import { scheduleGarbageCollection } from '../storage/schedule-garbage-collection';
import type { Application } from './create-application';

/** Runs sync and garbage collection from the moment that the application has started. */
export function useBackgroundTasks(application: Application | null): void {
  useEffect(() => {
    if (application === null) {
      return;
    }
    const { services, storage, sync } = application;
    const stopSyncing = sync.startSyncing(services.connectivity);
    const stopCollecting = scheduleGarbageCollection(storage);
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        sync.setForeground(state === 'active');
      }
    });
    return () => {
      subscription.remove();
      stopCollecting();
      stopSyncing();
    };
  }, [application]);
}
