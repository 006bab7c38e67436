import type { TFunction } from 'i18next';
import { ApiError } from '../../api/api-error';
import { describeFailure } from '../../components/toast/describe-failure';

const MINUTES_PER_HOUR = 60;

function describeRateLimit(retryAfterSeconds: number, t: TFunction): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount > MINUTES_PER_HOUR
    ? t('signIn.error.waitHours', {
        hourCount: Math.ceil(minuteCount / MINUTES_PER_HOUR),
      })
    : t('signIn.error.waitMinutes', { count: minuteCount });
}

export function describeSignInError(error: unknown, t: TFunction): string {
  const { code, retryAfterSeconds = 1 } =
    error instanceof ApiError ? error.body : {};
  switch (code) {
    case 'invalid_request':
      return t('signIn.error.invalidEmail');
    case 'invalid_code':
      return t('signIn.error.invalidCode');
    case 'expired_code':
      return t('signIn.error.expiredCode');
    case 'rate_limited':
      return describeRateLimit(retryAfterSeconds, t);
    default:
      return describeFailure(error, t);
  }
}

/** Whether sending the same input again can succeed. */
export function isRetryable(error: Error | null): boolean {
  return error !== null && !(error instanceof ApiError && error.status < 500);
}
