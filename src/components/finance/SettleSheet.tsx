import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyWrite } from '../../api/finance/useMoneyWrite';
import { settleEntryWrite } from '../../api/finance/writes';
import { useFormatter } from '../../auth/useFormatter';
import { joinTexts } from '../../domain/texts';
import type { FinanceEntryRead } from '../../http/generated';
import { useToggle } from '../../state/useToggle';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { getEntryHeading } from './entryTexts';
import { PaymentForm } from './PaymentForm';

interface SettleSheetProps extends SheetControl {
  entry: FinanceEntryRead | undefined;
}

interface SettleSheetState {
  openSheet(entryId: string): void;
  sheetProps: SettleSheetProps;
}

/** Holds the chosen entry by id, so that the sheet shows its current balance. */
export function useSettleSheet(entries: FinanceEntryRead[]): SettleSheetState {
  const { isOpen, open, close } = useToggle();
  const [chosenId, setChosenId] = useState<string>();
  const openSheet = useCallback(
    (entryId: string) => {
      setChosenId(entryId);
      open();
    },
    [open],
  );
  const entry = entries.find(({ id }) => id === chosenId);
  return { openSheet, sheetProps: { isOpen, onClose: close, entry } };
}

export function SettleSheet({
  entry,
  ...sheetProps
}: SettleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { send, unconfirmed } = useMoneyWrite(settleEntryWrite);
  if (!entry) {
    return null;
  }
  const { title, subtitle } = getEntryHeading(t, entry);
  return (
    <Sheet
      {...sheetProps}
      title={t(`finance.${entry.kind}.settle`)}
      subtitle={joinTexts([
        title,
        t('finance.amountRemaining', {
          amount: formatMoney(entry.remainingCents),
        }),
      ])}
    >
      <PaymentForm
        type="settlement"
        remainingCents={entry.remainingCents}
        targetName={joinTexts([title, subtitle])}
        unconfirmed={unconfirmed}
        onSend={(body, summary) => send({ entryId: entry.id, body }, summary)}
        onDone={sheetProps.onClose}
      />
    </Sheet>
  );
}
