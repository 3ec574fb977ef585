import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { voidEntryWrite } from '../../../api/finance/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormatter } from '../../../auth/useFormatter';
import { CorrectionSheet } from '../../../components/finance/Correction';
import { getEntryDescription } from '../../../components/finance/entryTexts';
import { Button } from '../../../components/ui/Button';
import { isVoidable } from '../../../domain/financeEntries';
import { joinTexts } from '../../../domain/texts';
import type { FinanceEntryRead } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';

export function VoidEntryButton({
  entry,
}: {
  entry: FinanceEntryRead;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const voidEntry = useOnlineWrite(voidEntryWrite);
  const sheet = useToggle();
  return (
    <>
      {isVoidable(entry) && (
        <Button
          variant="danger"
          isCompact
          icon={Ban}
          label={t('finance.void.title')}
          onPress={sheet.open}
        />
      )}
      <CorrectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('finance.void.title')}
        subtitle={joinTexts([
          getEntryDescription(t, entry),
          formatMoney(entry.amountCents),
        ])}
        warning={t(
          entry.installmentCount > 1
            ? 'finance.void.installmentWarning'
            : 'finance.void.warning',
        )}
        successText={t('finance.void.done')}
        onSubmit={reason => voidEntry({ entryId: entry.id, reason })}
      />
    </>
  );
}
