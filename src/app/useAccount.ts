import { useStore } from 'zustand';
import type { AuthState } from '../auth/auth';
import type { SyncStatus } from '../sync/sync-engine';
import { listUnownedWork, type UnownedItem } from '../sync/unowned-work';
import { useApplication } from './useApplication';

export function useAuthState(): AuthState {
  return useStore(useApplication().auth.store);
}

export function useSyncStatus<Selected>(
  selector: (status: SyncStatus) => Selected,
): Selected {
  return useStore(useApplication().sync.store, selector);
}

/** Lists the work on this device that the signed-in account lacks. Empty while signed out. */
export function useUnownedWork(): UnownedItem[] {
  const { storage } = useApplication();
  const { session } = useAuthState();
  useStore(storage.projects.store);
  useStore(storage.films.store);
  return session ? listUnownedWork(storage, session.accountId) : [];
}
