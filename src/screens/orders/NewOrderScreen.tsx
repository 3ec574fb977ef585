import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrderCount } from '../../api/orders/hooks';
import { describeFinishedCall } from '../../api/orders/mutations';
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
import { Notice } from '../../components/ui/Notice';
import { useToast } from '../../components/ui/Toast';
import { calculateTotal } from '../../domain/money';
import { getProblem } from '../../http/ApiError';
import type { CallSummary, EquipmentMatch } from '../../http/generated';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { EquipmentHistoryCard } from './components/EquipmentHistoryCard';
import { EquipmentRow } from './components/EquipmentRow';
import { OrderFieldsCard } from './components/OrderFieldsCard';
import { SerialLookupRow } from './components/SerialLookupRow';
import { newOrderSchema, type NewOrderOutput } from './orderForm';
import { useCreateOrder } from './useCreateOrder';
import { useWarrantyReturn } from './useWarrantyReturn';

export function NewOrderScreen({
  navigation,
  route: { params },
}: ScreenProps<'NewOrder'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { store } = useStoreSelection();
  const canAssign = usePermission('orders.assign');
  const createOrder = useCreateOrder();
  const showToast = useToast();
  const orderId = useNewId();
  const [callId, setCallId] = useState(params?.call?.id);
  const form = useZodForm(newOrderSchema, {
    client: params?.client ?? null,
    equipment: params?.equipment ? { ...params.equipment, isNew: false } : null,
    fault: params?.call?.subject ?? '',
    priority: 'normal',
    technicianId: canAssign ? null : account.id,
    dueAt: null,
    items: [],
  });
  const [client, equipment, items] = useWatch({
    control: form.control,
    name: ['client', 'equipment', 'items'],
  });
  const orderCount = useOrderCount({ clientId: client?.id }, client !== null);
  const warranty = useWarrantyReturn(equipment);

  function chooseMatch({ client: owner, ...match }: EquipmentMatch): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('client', owner, options);
    form.setValue('equipment', { ...match, isNew: false }, options);
  }

  async function saveOrder(values: NewOrderOutput): Promise<void> {
    try {
      const outcome = await createOrder(
        orderId,
        { ...values, items: warranty.applyPrices(values.items) },
        {
          callId,
          warrantyOrderId: warranty.originalOrder?.id,
          warrantyOrderNumber: warranty.originalOrder?.number,
        },
      );
      showToast({
        text: t(outcome === 'synced' ? 'orders.opened' : 'offline.saved'),
      });
      navigation.replace('OrderDetail', { orderId });
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'call_not_open') {
        throw error;
      }
      setCallId(undefined);
      const reason = describeFinishedCall(problem.current as CallSummary, t);
      form.setError('root', {
        message: t('calls.saveWithoutCall', { reason }),
      });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('orders.new')}
      subtitle={store?.name}
      submitLabel={t('orders.save')}
      onSubmit={saveOrder}
      footerLeading={
        <Total cents={calculateTotal(warranty.applyPrices(items))} />
      }
    >
      {callId && (
        <Notice tone="info" icon={PhoneIncoming} text={t('calls.converting')} />
      )}
      <RowCard>
        <FormClientRow
          form={form}
          name="client"
          isFixed={callId !== undefined}
          subtitle={
            orderCount
              ? t('clients.earlierOrders', { count: orderCount })
              : undefined
          }
          onChange={() => form.setValue('equipment', null)}
        />
        {client && <EquipmentRow form={form} clientId={client.id} />}
        {!client && <SerialLookupRow onChoose={chooseMatch} />}
      </RowCard>
      <EquipmentHistoryCard warranty={warranty} />
      <OrderFieldsCard form={form} />
      <FormItemsCard
        form={form}
        name="items"
        isFreeOfCharge={warranty.originalOrder !== undefined}
      />
    </FormScreen>
  );
}
