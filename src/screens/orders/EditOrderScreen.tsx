import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/members/queries';
import {
  describeOrderFields,
  editOrderMutation,
} from '../../api/orders/mutations';
import { createOrderTarget } from '../../api/orders/orderMutation';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useFormatter } from '../../auth/useFormatter';
import { FormScreen } from '../../components/form/FormScreen';
import { useSaveEdit } from '../../components/form/useSaveEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { getOrderLabel } from '../../domain/orders';
import type { OrderDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { OrderFieldsCard } from './components/OrderFieldsCard';
import { orderFieldsSchema, type OrderFields } from './orderForm';

export function EditOrderScreen({
  navigation,
  route,
}: ScreenProps<'EditOrder'>): ReactNode {
  const { order: original } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const members = useMembers();
  const submitMutation = useSubmitMutation();
  const { fault, priority, technicianId, dueAt } = original;
  const form = useZodForm(orderFieldsSchema, {
    fault,
    priority,
    technicianId,
    dueAt,
  });
  const saveEdit = useSaveEdit<OrderFields, OrderDetail>({
    original,
    send: edit =>
      submitMutation(editOrderMutation, {
        ...createOrderTarget(original),
        edit,
        technicianName:
          members.find(({ id }) => id === edit.changes.technicianId)?.name ??
          null,
      }),
    describeConflict: (current, { changes }) =>
      describeOrderFields(changes, current, t, formatter),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('orders.edit')}
      subtitle={getOrderLabel(original)}
      submitLabel={t('actions.saveChanges')}
      onSubmit={saveEdit}
    >
      <OrderFieldsCard form={form} />
    </FormScreen>
  );
}
