import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createQuoteOrderWrite } from '../../api/quotes/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { FormClientRow } from '../../components/clients/FormClientRow';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { Total } from '../../components/items/Total';
import { QuoteItemsCard } from '../../components/quotes/QuoteItemsCard';
import { RowCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { useToast } from '../../components/ui/Toast';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { EquipmentHistoryCard } from './components/EquipmentHistoryCard';
import { EquipmentRow } from './components/EquipmentRow';
import { OrderFieldsCard } from './components/OrderFieldsCard';
import { newOrderSchema, type NewOrderOutput } from './orderForm';
import { useChosenEquipmentHistory } from './useWarrantyReturn';

/** The server copies the approved items and the discount, so the form only shows them. */
export function NewOrderFromQuoteScreen({
  navigation,
  route,
}: ScreenProps<'NewOrderFromQuote'>): ReactNode {
  const { quote } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const createOrder = useOnlineWrite(createQuoteOrderWrite);
  const orderId = useNewId();
  const form = useZodForm(newOrderSchema, {
    client: quote.client,
    equipment: quote.equipment && { ...quote.equipment, isNew: false },
    fault: route.params.fault,
    priority: 'normal',
    technicianId: null,
    dueAt: null,
    items: [],
  });
  const history = useChosenEquipmentHistory(
    useWatch({ control: form.control, name: 'equipment' }),
  );

  async function saveOrder({
    equipment: { isNew, ...equipment },
    fault,
    priority,
    technicianId,
    dueAt,
  }: NewOrderOutput): Promise<void> {
    await createOrder({
      quoteId: quote.id,
      body: {
        id: orderId,
        clientId: quote.clientId,
        ...(isNew ? { equipment } : { equipmentId: equipment.id }),
        fault,
        priority,
        technicianId,
        dueAt,
      },
    });
    showToast({ text: t('orders.opened') });
    navigation.replace('OrderDetail', { orderId });
  }

  return (
    <FormScreen
      form={form}
      title={t('orders.new')}
      subtitle={t('quotes.fromQuote', { number: quote.number })}
      submitLabel={t('orders.save')}
      onSubmit={saveOrder}
      footerLeading={<Total cents={quote.totalCents} />}
    >
      <RowCard>
        <FormClientRow form={form} name="client" isFixed />
        <EquipmentRow form={form} clientId={quote.clientId} />
      </RowCard>
      <EquipmentHistoryCard warranty={{ history }} />
      <OrderFieldsCard form={form} />
      <Section title={t('quotes.approvedItems')}>
        <QuoteItemsCard quote={quote} />
      </Section>
    </FormScreen>
  );
}
