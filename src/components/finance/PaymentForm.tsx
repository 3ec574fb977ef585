import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ResendableWrite } from '../../api/finance/useMoneyWrite';
import { useFormatter } from '../../auth/useFormatter';
import { MAX_CENTS } from '../../domain/money';
import { joinTexts } from '../../domain/texts';
import type { SettlementCreate } from '../../http/generated';
import { useNewId } from '../../state/useNewId';
import { FormDateField } from '../form/FormDateField';
import { FormNumberField } from '../form/FormNumberField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { Button } from '../ui/Button';
import { useToast } from '../ui/Toast';
import { FormMethodField } from './FormMethodField';
import { createPaymentSchema, type Payment } from './paymentSchema';
import { UnconfirmedWritePanel } from './UnconfirmedWrite';

interface PaymentFormProps {
  /** A settlement starts at `remainingCents` and cannot exceed it. A deposit starts empty and can. */
  type: 'settlement' | 'deposit';
  remainingCents: number;
  /** Names the entry or the order in the summary of an unconfirmed write. */
  targetName: string;
  unconfirmed: ResendableWrite<unknown> | null;
  onSend(body: SettlementCreate, summary: string): Promise<unknown>;
  onDone(): void;
}

/** The amount, method and date of a payment, for a `Sheet`. */
export function PaymentForm({
  type,
  remainingCents,
  targetName,
  unconfirmed,
  onSend,
  onDone,
}: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormatter();
  const showToast = useToast();
  const id = useNewId();
  const isSettlement = type === 'settlement';
  const form = useZodForm(
    createPaymentSchema(isSettlement ? remainingCents : MAX_CENTS, getToday()),
    {
      amountCents: isSettlement ? remainingCents : null,
      method: 'cash',
      at: getToday(),
    },
  );
  const amountCents = useWatch({ control: form.control, name: 'amountCents' });

  function getAmountHint(): string | undefined {
    if (!amountCents) {
      return undefined;
    }
    const balanceCents = remainingCents - amountCents;
    if (balanceCents === 0) {
      return t('finance.paysInFull');
    }
    const amount = formatMoney(Math.abs(balanceCents));
    return t(
      balanceCents > 0 ? 'finance.willRemain' : `finance.${type}.excess`,
      { amount },
    );
  }

  async function sendPayment(payment: Payment): Promise<void> {
    const amount = formatMoney(payment.amountCents);
    await onSend(
      { id, ...payment },
      joinTexts([amount, t(`finance.methods.${payment.method}`), targetName]),
    );
    showToast({ text: t(`finance.${type}.recorded`, { amount }) });
    onDone();
  }

  if (unconfirmed) {
    return <UnconfirmedWritePanel write={unconfirmed} onConfirmed={onDone} />;
  }
  return (
    <SheetForm
      form={form}
      submitLabel={
        amountCents
          ? t(`finance.${type}.submit`, { amount: formatMoney(amountCents) })
          : t(`finance.${type}.action`)
      }
      onSubmit={sendPayment}
    >
      <FormNumberField
        form={form}
        name="amountCents"
        kind="money"
        variant="screenTitle"
        label={t('finance.fields.amount')}
        hint={getAmountHint()}
        trailing={
          remainingCents > 0 && (
            <Button
              variant="link"
              label={t('finance.fullAmount')}
              onPress={() =>
                form.setValue('amountCents', remainingCents, {
                  shouldValidate: true,
                })
              }
            />
          )
        }
      />
      <FormMethodField form={form} name="method" />
      <FormDateField
        form={form}
        name="at"
        mode="date"
        label={t('finance.fields.date')}
      />
    </SheetForm>
  );
}
