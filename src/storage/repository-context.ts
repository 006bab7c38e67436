import type { Mutex } from 'async-mutex';
import type { BlobStore } from './blob-store';

export interface RepositoryContext {
  blobs: BlobStore;
  lock: Mutex;
  /** Returns the account that new work belongs to, or null for a guest. */
  getOwnerId(): string | null;
}
