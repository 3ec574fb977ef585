import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { getProblem, isConnectionError } from '../http/ApiError';
import type { Problem } from '../http/generated';
import { hasText } from '../i18n/texts';
import { useToast } from './ui/Toast';

const LOCKOUT_MINUTES = 15;

/** Chooses the text by the problem's `code`; the server's `detail` is for developers. */
export function getProblemText(t: TFunction, problem: Problem | null): string {
  if (problem?.code === 'locked_out' && problem.retryAt) {
    const minutesLeft = Math.ceil(
      (Date.parse(problem.retryAt) - Date.now()) / 60_000,
    );
    // The phone's clock can be off.
    return t('auth.lockedOut', {
      count: Math.min(Math.max(minutesLeft, 1), LOCKOUT_MINUTES),
    });
  }
  const code = problem?.code ?? '';
  return hasText('problems', code)
    ? t(`problems.${code}`)
    : t('problems.unexpected');
}

export function getErrorText(t: TFunction, error: unknown): string {
  return isConnectionError(error)
    ? t('problems.connection_needed')
    : getProblemText(t, getProblem(error));
}

/** For an action outside a form: runs it, and shows its failure as a toast. */
export function useRunAction(): (
  action: () => Promise<unknown>,
) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  return async action => {
    try {
      await action();
    } catch (error) {
      showToast({ tone: 'danger', text: getErrorText(t, error) });
    }
  };
}
