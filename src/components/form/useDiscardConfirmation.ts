import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../ui/Confirmation';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return useCallback(
    () =>
      requestConfirmation({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      }),
    [requestConfirmation, t],
  );
}
