import { isTooNew, type Manifest } from '../storage/manifest';
import type { StoredRecord } from '../storage/record-state';
import { stringifyCanonically } from './derive-id';

export interface RemoteRecord {
  id: string;
  remoteVersion: number;
  /** Null for a tombstone. */
  manifest: Manifest | null;
}

export interface Resolution {
  /** The side whose content or deletion the record ends up with. */
  winner: 'local' | 'remote';
  /** The other side's edits, which are kept as a conflict copy. */
  losingManifest: Manifest | null;
}

/** Returns the server version that this device has intact, or 0. */
export function getKnownVersion({ revision, state }: StoredRecord): number {
  return revision < state.syncedRevision ? 0 : state.remoteVersion;
}

/** Returns null if there are no unsynced edits. A new thumbnail alone is not an edit. */
function getEditedManifest({
  revision,
  manifest,
  state,
}: StoredRecord): Manifest | null {
  return revision > state.syncedRevision &&
    manifest?.updatedAt !== state.baseUpdatedAt
    ? manifest
    : null;
}

function hasEqualContent(first: Manifest, second: Manifest): boolean {
  return (
    first.title === second.title &&
    stringifyCanonically(first.content) === stringifyCanonically(second.content)
  );
}

/** Decides how a server version that is newer than the one `local` is based on changes it. */
export function resolveChange(
  local: StoredRecord,
  remote: Manifest | null,
): Resolution {
  const edited = getEditedManifest(local);
  const { deleted, baseUpdatedAt, isPartial } = local.state;
  if (remote === null) {
    return { winner: 'remote', losingManifest: deleted ? null : edited };
  }
  const isRemoteEdited = remote.updatedAt !== baseUpdatedAt || isTooNew(remote);
  if (!isRemoteEdited && (deleted || edited !== null)) {
    return { winner: 'local', losingManifest: null };
  }
  if (edited === null || hasEqualContent(edited, remote)) {
    return { winner: 'remote', losingManifest: null };
  }
  const canLocalWin = !deleted && !isPartial && !isTooNew(remote);
  return canLocalWin &&
    Date.parse(edited.updatedAt) > Date.parse(remote.updatedAt)
    ? { winner: 'local', losingManifest: remote }
    : { winner: 'remote', losingManifest: edited };
}
