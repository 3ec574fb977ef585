import type { TFunction } from 'i18next';
import { getErrorText } from '../../components/errors';
import { getProblem } from '../../http/ApiError';

const LOCK_MINUTES = 15;

/** Like `getErrorText`, but a lockout says how long it lasts. */
export function getAuthErrorText(t: TFunction, error: unknown): string {
  const problem = getProblem(error);
  if (problem?.code !== 'locked_out' || !problem.retryAt) {
    return getErrorText(t, error);
  }
  const minutesLeft = Math.ceil(
    (Date.parse(problem.retryAt) - Date.now()) / 60_000,
  );
  // The phone's clock can be off.
  return t('auth.lockedOut', {
    count: Math.min(Math.max(minutesLeft, 1), LOCK_MINUTES),
  });
}
