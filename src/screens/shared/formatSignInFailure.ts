import type { TFunction } from 'i18next';
import { formatCountdown } from '../../i18n/formatDates';
import type { RequestCodeOutcome, VerifyCodeOutcome } from '../../sync/syncEngineTypes';

type SignInFailure = Exclude<
  RequestCodeOutcome | VerifyCodeOutcome,
  { kind: 'sent' | 'signedIn' | 'localDataConflict' }
>;

const SECONDS_PER_HOUR = 3600;

export function formatSignInFailure(t: TFunction, failure: SignInFailure): string {
  if (failure.kind !== 'rateLimited') return t(`account.signInErrors.${failure.kind}`);
  const secondCount = Math.ceil(failure.retryAfterSeconds);
  return secondCount < SECONDS_PER_HOUR
    ? t('account.signInErrors.rateLimited', { time: formatCountdown(secondCount) })
    : t('account.signInErrors.rateLimitedHours', {
        count: Math.ceil(secondCount / SECONDS_PER_HOUR),
      });
}
