import type { CollectionName } from '../api/api-types';
import type { Session } from '../auth/session';
import type { BlobReference } from '../storage/blob-store';
import { listManifestBlobs, type Manifest } from '../storage/manifest';
import type { RecordStore } from '../storage/record-store';
import type { Storage } from '../storage/storage';
import type { CursorStore } from './cursor-store';

/** What differs between syncing projects and syncing films. */
export interface Collection {
  name: CollectionName;
  records: RecordStore;
  /** Whether a record that another device deletes goes to Recently deleted. */
  isRestorable: boolean;
  /** Lists the blobs that must be on the device before a pulled record is applied. */
  listRequiredBlobs(manifest: Manifest): BlobReference[];
}

export interface SyncContext {
  collection: Collection;
  cursors: CursorStore;
  session: Session;
  storage: Storage;
}

export function listCollections({ projects, films }: Storage): Collection[] {
  return [
    {
      name: 'projects',
      records: projects.records,
      isRestorable: true,
      listRequiredBlobs: listManifestBlobs,
    },
    {
      name: 'films',
      records: films.records,
      isRestorable: false,
      listRequiredBlobs: ({ thumbnail }) => (thumbnail ? [thumbnail] : []),
    },
  ];
}
