import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../components/errors';
import { useToast } from '../../components/ui/Toast';
import { getProblem } from '../../http/ApiError';

/** As `useRunAction`, whose text for `total_conflict` is about delivering an order. */
export function useRunQuoteAction(): (
  action: () => Promise<unknown>,
) => Promise<void> {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  return action =>
    runAction(() =>
      action().catch(error => {
        if (getProblem(error)?.code !== 'total_conflict') {
          throw error;
        }
        showToast({ tone: 'danger', text: t('quotes.totalChanged') });
      }),
    );
}
