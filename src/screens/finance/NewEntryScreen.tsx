import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMoneyWrite } from '../../api/finance/useMoneyWrite';
import { createEntryWrite } from '../../api/finance/writes';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { FormOptionalClientRow } from '../../components/finance/FormOptionalClientRow';
import { UnconfirmedWriteScreen } from '../../components/finance/UnconfirmedWrite';
import { FormDateField } from '../../components/form/FormDateField';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Card } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useToast } from '../../components/ui/Toast';
import { groupInstallments } from '../../domain/financeEntries';
import { joinTexts } from '../../domain/texts';
import type { EntryKind, FinanceEntryRead } from '../../http/generated';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import {
  entrySchema,
  installmentPlanSchema,
  type EntryOutput,
} from './entryForm';

const ENTRY_KINDS: EntryKind[] = ['receivable', 'payable'];

export function NewEntryScreen({
  navigation,
  route,
}: ScreenProps<'NewFinanceEntry'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const { formatMoney, getToday } = useFormatter();
  const showToast = useToast();
  const { send, unconfirmed } = useMoneyWrite(createEntryWrite);
  const id = useNewId();
  const form = useZodForm(entrySchema, {
    kind: route.params?.kind ?? 'receivable',
    client: null,
    counterparty: '',
    description: '',
    amountCents: null,
    installmentCount: 1,
    dueDate: getToday(),
  });
  const [kind, amountCents, installmentCount] = useWatch({
    control: form.control,
    name: ['kind', 'amountCents', 'installmentCount'],
  });
  const isSplit = (installmentCount ?? 1) > 1;

  function getInstallmentHint(): string {
    const plan = installmentPlanSchema.safeParse({
      amountCents,
      installmentCount,
    }).data;
    if (!plan || !isSplit) {
      return t('finance.installmentHint');
    }
    const groups = groupInstallments(
      plan.amountCents,
      plan.installmentCount,
    ).map(group => `${group.count} × ${formatMoney(group.amountCents)}`);
    return t('finance.installmentPreview', {
      installments: groups.join(' + '),
    });
  }

  function openEntry(entry: FinanceEntryRead): void {
    navigation.replace('FinanceEntry', { entryId: entry.id });
  }

  async function saveEntry({
    client,
    counterparty,
    ...fields
  }: EntryOutput): Promise<void> {
    const party =
      fields.kind === 'receivable'
        ? { clientId: client?.id }
        : { counterparty };
    const entry = await send(
      { id, ...fields, ...party },
      joinTexts([formatMoney(fields.amountCents), fields.description]),
    );
    showToast({
      text: t('finance.entrySaved', { count: entry.installmentCount }),
    });
    openEntry(entry);
  }

  if (unconfirmed) {
    return (
      <UnconfirmedWriteScreen
        title={t('finance.newEntry')}
        write={unconfirmed}
        onConfirmed={openEntry}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('finance.newEntry')}
      subtitle={store?.name}
      submitLabel={t('finance.saveEntry')}
      onSubmit={saveEntry}
    >
      <SegmentedControl
        options={ENTRY_KINDS.map(value => ({
          value,
          label: t(`finance.${value}.name`),
        }))}
        value={kind}
        onChange={value => form.setValue('kind', value)}
      />
      {kind === 'receivable' && (
        <FormOptionalClientRow
          form={form}
          name="client"
          hint={t('finance.clientOptional')}
        />
      )}
      <Card>
        {kind === 'payable' && (
          <FormTextField
            form={form}
            name="counterparty"
            label={t('finance.fields.counterparty')}
            placeholder={t('finance.counterpartyPlaceholder')}
            autoCapitalize="words"
            nextField="description"
          />
        )}
        <FormTextField
          form={form}
          name="description"
          label={t('finance.fields.description')}
          placeholder={t(`finance.${kind}.descriptionPlaceholder`)}
          nextField="amountCents"
        />
        <FormNumberField
          form={form}
          name="amountCents"
          kind="money"
          label={t('finance.fields.totalAmount')}
          nextField="installmentCount"
        />
      </Card>
      <Card>
        <FormNumberField
          form={form}
          name="installmentCount"
          kind="quantity"
          inputMode="numeric"
          label={t('finance.fields.installments')}
          hint={getInstallmentHint()}
        />
        <FormDateField
          form={form}
          name="dueDate"
          mode="date"
          label={t(
            isSplit ? 'finance.fields.firstDueDate' : 'finance.fields.dueDate',
          )}
        />
      </Card>
    </FormScreen>
  );
}
