import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useMoneyWrite } from '../../api/finance/useMoneyWrite';
import { createSaleWrite } from '../../api/sales/writes';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import type { ChosenClient } from '../../components/clients/ClientPicker';
import { FormOptionalClientRow } from '../../components/finance/FormOptionalClientRow';
import { UnconfirmedWriteScreen } from '../../components/finance/UnconfirmedWrite';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import {
  FormItemsCard,
  lineItemsSchema,
} from '../../components/items/FormItemsCard';
import { Total } from '../../components/items/Total';
import { useToast } from '../../components/ui/Toast';
import { calculateTotal } from '../../domain/money';
import { joinTexts } from '../../domain/texts';
import type { SaleRead } from '../../http/generated';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';

const saleSchema = z.object({
  client: z.custom<ChosenClient | null>(),
  items: lineItemsSchema.refine(items => items.length > 0, 'saleItemRequired'),
});

export function NewSaleScreen({
  navigation,
  route,
}: ScreenProps<'NewSale'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const { formatMoney } = useFormatter();
  const showToast = useToast();
  const { send, unconfirmed } = useMoneyWrite(createSaleWrite);
  const id = useNewId();
  const form = useZodForm(saleSchema, {
    client: route.params?.client ?? null,
    items: [],
  });
  const totalCents = calculateTotal(
    useWatch({ control: form.control, name: 'items' }),
  );

  function openSale(sale: SaleRead): void {
    navigation.replace('SaleDetail', {
      saleId: sale.id,
      shouldOfferSettlement: true,
    });
  }

  async function saveSale({
    client,
    items,
  }: z.output<typeof saleSchema>): Promise<void> {
    const sale = await send(
      { id, clientId: client?.id, items },
      joinTexts([formatMoney(totalCents), client?.name ?? t('sales.walkIn')]),
    );
    showToast({ text: t('sales.recorded', { number: sale.number }) });
    openSale(sale);
  }

  if (unconfirmed) {
    return (
      <UnconfirmedWriteScreen
        title={t('sales.new')}
        write={unconfirmed}
        onConfirmed={openSale}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('sales.new')}
      subtitle={store?.name}
      submitLabel={t('sales.complete')}
      onSubmit={saveSale}
      footerLeading={<Total cents={totalCents} />}
    >
      <FormItemsCard form={form} name="items" />
      <FormOptionalClientRow
        form={form}
        name="client"
        hint={t('sales.clientOptional')}
      />
    </FormScreen>
  );
}
