import { useStore } from 'zustand';
import type { AuthState } from '../auth/auth';
import type { SyncStatus } from '../sync/sync-engine';
import { useApplication } from './useApplication';

export function useAuthState(): AuthState {
  return useStore(useApplication().auth.store);
}

export function useSyncStatus<Selected>(
  selector: (status: SyncStatus) => Selected,
): Selected {
  return useStore(useApplication().sync.store, selector);
}
