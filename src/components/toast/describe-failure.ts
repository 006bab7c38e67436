import type { TFunction } from 'i18next';
import { classifySyncError } from '../../sync/sync-failure';

/** Returns the message for a request or a write that the user started and that failed. */
export function describeFailure(error: unknown, t: TFunction): string {
  const failure = classifySyncError(error);
  return failure === 'unreachable' || failure === 'deviceFull'
    ? t(`account.error.${failure}`)
    : t('account.error.failed');
}
