import { ApiError } from '@/api/errors';
import { t } from '@/locales/i18n';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function describeDelay(seconds: number | null): string {
  if (seconds === null) return t('account.delay.unknown');
  const minutes = Math.ceil(seconds / 60);
  if (minutes === 1) return t('account.delay.minute');
  if (minutes < MINUTES_PER_HOUR) return t('account.delay.minutes', { minutes });
  if (minutes <= MINUTES_PER_DAY) {
    return t('account.delay.hours', { hours: Math.ceil(minutes / MINUTES_PER_HOUR) });
  }
  return t('account.delay.days', { days: Math.ceil(minutes / MINUTES_PER_DAY) });
}

/** Returns the Dutch message for a failed account or billing request. */
export function describeServerError(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.actionFailed');

  switch (error.code) {
    case 'throttled':
      return t('account.errors.throttled', { delay: describeDelay(error.retryAfterSeconds) });
    case 'code_incorrect':
    case 'code_expired':
    case 'code_attempts_exceeded':
    case 'invalid_token':
    case 'invalid_purchase':
    case 'store_unavailable':
    case 'unreachable':
      return t(`account.errors.${error.code}`);
    default:
      return t('account.errors.server');
  }
}
