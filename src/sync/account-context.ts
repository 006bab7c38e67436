import type { AxiosInstance } from 'axios';
import { Auth } from '../auth/auth';
import type { Services } from '../services/services';
import type { Storage } from '../storage/storage';
import { openCursorStore } from './cursor-store';
import { SyncEngine } from './sync-engine';

export interface AccountContext {
  auth: Auth;
  storage: Storage;
  sync: SyncEngine;
}

/** `httpClient` is null in a build without a server. Nothing is sent until `sync.startSyncing`. */
export async function createAccountContext(
  httpClient: AxiosInstance | null,
  services: Pick<Services, 'fileTransfer' | 'tokenStorage'>,
  storage: Storage,
): Promise<AccountContext> {
  const auth = new Auth(httpClient, services, storage.owner);
  const [cursors] = await Promise.all([
    openCursorStore(storage),
    auth.restoreSession(),
  ]);
  return { auth, storage, sync: new SyncEngine(auth, storage, cursors) };
}
