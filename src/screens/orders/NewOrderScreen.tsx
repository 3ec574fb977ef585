import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  usePermission,
  useStoreSelection,
} from '../../auth/session';
import { FormClientRow } from '../../components/clients/FormClientRow';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { FormItemsCard } from '../../components/items/FormItemsCard';
import { Total } from '../../components/items/Total';
import { RowCard } from '../../components/ui/Card';
import { useToast } from '../../components/ui/Toast';
import { calculateTotal } from '../../domain/money';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { EquipmentRow } from './components/EquipmentRow';
import { OrderFieldsCard } from './components/OrderFieldsCard';
import { newOrderSchema, type NewOrderOutput } from './orderForm';
import { useCreateOrder } from './useCreateOrder';

export function NewOrderScreen({
  navigation,
  route,
}: ScreenProps<'NewOrder'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { store } = useStoreSelection();
  const canAssign = usePermission('orders.assign');
  const createOrder = useCreateOrder();
  const showToast = useToast();
  const orderId = useNewId();
  const form = useZodForm(newOrderSchema, {
    client: route.params?.client ?? null,
    equipment: null,
    fault: '',
    priority: 'normal',
    technicianId: canAssign ? null : account.id,
    dueAt: null,
    items: [],
  });
  const [client, items] = useWatch({
    control: form.control,
    name: ['client', 'items'],
  });

  async function saveOrder(values: NewOrderOutput): Promise<void> {
    const outcome = await createOrder(orderId, values);
    showToast({
      text: t(outcome === 'synced' ? 'orders.opened' : 'offline.saved'),
    });
    navigation.replace('OrderDetail', { orderId });
  }

  return (
    <FormScreen
      form={form}
      title={t('orders.new')}
      subtitle={store?.name}
      submitLabel={t('orders.save')}
      onSubmit={saveOrder}
      footerLeading={<Total cents={calculateTotal(items)} />}
    >
      <RowCard>
        <FormClientRow
          form={form}
          name="client"
          onChange={() => form.setValue('equipment', null)}
        />
        {client && <EquipmentRow form={form} clientId={client.id} />}
      </RowCard>
      <OrderFieldsCard form={form} />
      <FormItemsCard form={form} name="items" />
    </FormScreen>
  );
}
