import { ApiError, NetworkError } from '../api/api-error';
import { StorageFullError } from '../services/file-system';
import type { SyncFailure } from '../storage/record-state';

/** Thrown instead of uploading a record that has parts missing. */
export class IncompleteRecordError extends Error {}

function classifyApiError({ status, body }: ApiError): SyncFailure {
  if (status === 409) {
    return 'conflict';
  }
  if (body.code === 'manifest_quota_exceeded') {
    return 'manifestQuotaExceeded';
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

/** Whether deleting other work from the account can end the failure. */
export function isQuotaFailure(failure: SyncFailure | null): boolean {
  return failure === 'accountFull' || failure === 'manifestQuotaExceeded';
}

/** Repeating the same upload cannot help, so it waits for an edit, Sync now or the next foregrounding. */
export function isPermanentFailure(failure: SyncFailure | null): boolean {
  return (
    isQuotaFailure(failure) || failure === 'tooLarge' || failure === 'damaged'
  );
}
