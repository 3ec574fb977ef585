import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { FormClientRow } from '../../../components/clients/FormClientRow';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { FormScreen } from '../../../components/form/FormScreen';
import { useZodForm, type Form } from '../../../components/form/useZodForm';
import { FormItemsCard } from '../../../components/items/FormItemsCard';
import { Total } from '../../../components/items/Total';
import { Button } from '../../../components/ui/Button';
import { Card, RowCard } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { addDays } from '../../../domain/dates';
import { calculateTotal } from '../../../domain/money';
import { DEFAULT_VALIDITY_DAYS } from '../../../domain/quotes';
import {
  createQuoteSchema,
  type QuoteOutput,
  type QuoteValues,
} from '../quoteForm';

const VALIDITY_DAY_COUNTS = [7, DEFAULT_VALIDITY_DAYS, 30];

export function useQuoteForm(
  values: QuoteValues,
): Form<QuoteValues, QuoteOutput> {
  const { getToday } = useFormatter();
  // With no discount the field is empty, not "0.00".
  return useZodForm(createQuoteSchema(getToday()), {
    ...values,
    discountCents: values.discountCents || null,
  });
}

interface QuoteFormProps extends PropsWithChildren {
  form: Form<QuoteValues, QuoteOutput>;
  title: string;
  subtitle?: string;
  isClientFixed: boolean;
  onSubmit(values: QuoteOutput): Promise<void>;
}

/** Its children are notices, shown above the fields. */
export function QuoteForm({
  isClientFixed,
  children,
  ...screenProps
}: QuoteFormProps): ReactNode {
  const { form } = screenProps;
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const validUntil = useWatch({ control: form.control, name: 'validUntil' });
  return (
    <FormScreen
      {...screenProps}
      submitLabel={t('quotes.save')}
      footerLeading={<QuoteTotal form={form} />}
    >
      {children}
      <RowCard>
        <FormClientRow form={form} name="client" isFixed={isClientFixed} />
      </RowCard>
      <FormItemsCard form={form} name="items" />
      <Card>
        <FormNumberField
          form={form}
          name="discountCents"
          kind="money"
          label={t('items.discount')}
        />
        <Column gap="sm">
          <FormDateField
            form={form}
            name="validUntil"
            mode="date"
            label={t('quotes.validUntilLabel')}
          />
          <Row>
            {VALIDITY_DAY_COUNTS.map(count => (
              <Button
                isCompact
                isFlexible
                key={count}
                label={t('quotes.dayCount', { count })}
                variant={
                  validUntil === addDays(today, count) ? 'tinted' : 'secondary'
                }
                onPress={() =>
                  form.setValue('validUntil', addDays(today, count), {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </Row>
        </Column>
      </Card>
    </FormScreen>
  );
}

/** Only this watches the discount, so typing it renders no item row. */
function QuoteTotal({ form }: Pick<QuoteFormProps, 'form'>): ReactNode {
  const [items, discountCents] = useWatch({
    control: form.control,
    name: ['items', 'discountCents'],
  });
  return (
    <Total cents={Math.max(calculateTotal(items) - (discountCents || 0), 0)} />
  );
}
