import { ApiError, NetworkError } from '../api/api-error';
import { StorageFullError } from '../services/file-system';
import type { SyncFailure } from '../storage/record-state';

/** Thrown instead of uploading a record that has parts missing. */
export class IncompleteRecordError extends Error {}

function classifyApiError({ status, body }: ApiError): SyncFailure {
  if (status === 409) {
    return 'conflict';
  }
  if (status === 413) {
    return body.code === 'quota_exceeded' ? 'accountFull' : 'tooLarge';
  }
  return body.code === 'digest_mismatch' ? 'damaged' : 'failed';
}

export function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof ApiError) {
    return classifyApiError(error);
  }
  if (error instanceof NetworkError) {
    return 'unreachable';
  }
  if (error instanceof StorageFullError) {
    return 'deviceFull';
  }
  return error instanceof IncompleteRecordError ? 'damaged' : 'failed';
}

/** Repeating the same upload cannot help, so it waits for an edit, Sync now or the next foregrounding. */
export function isPermanentFailure(failure: SyncFailure | null): boolean {
  return (
    failure === 'accountFull' || failure === 'tooLarge' || failure === 'damaged'
  );
}
