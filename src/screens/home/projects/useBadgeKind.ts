import { useAuthState, useSyncStatus } from '../../../app/useAccount';
import type { ProjectSummary } from '../../../storage/project-summary';

export type BadgeKind =
  | 'synced'
  | 'syncing'
  | 'waiting'
  | 'conflict'
  | 'error'
  | 'signedOut'
  | 'otherAccount';

/** Returns null for guest work, which has no badge. */
export function useBadgeKind({
  ownerId,
  syncState,
}: Pick<ProjectSummary, 'ownerId' | 'syncState'>): BadgeKind | null {
  const { session } = useAuthState();
  const isOnline = useSyncStatus(status => status.isOnline);
  if (syncState === 'local') {
    return null;
  }
  if (session?.accountId !== ownerId) {
    return session ? 'otherAccount' : 'signedOut';
  }
  if (!isOnline && (syncState === 'pending' || syncState === 'error')) {
    return 'waiting';
  }
  return syncState === 'pending' ? 'syncing' : syncState;
}
