import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/members/queries';
import { editOrderMutation } from '../../api/orders/mutations';
import { createOrderTarget } from '../../api/orders/orderMutation';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useFormatter } from '../../auth/useFormatter';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { createEdit, hasChanges, rebaseEdit } from '../../domain/edits';
import { getOrderLabel } from '../../domain/orders';
import { getProblem } from '../../http/ApiError';
import type { OrderDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { OrderFieldsCard } from './components/OrderFieldsCard';
import { orderFieldsSchema, type OrderFields } from './orderForm';

export function EditOrderScreen({
  navigation,
  route,
}: ScreenProps<'EditOrder'>): ReactNode {
  // The order as the user saw it when the form opened.
  const { order: original } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const members = useMembers();
  const submitMutation = useSubmitMutation();
  // The server's version from a conflict, once the form has shown it.
  const conflictingOrder = useRef<OrderDetail>(null);
  const { fault, priority, technicianId, dueAt } = original;
  const form = useZodForm(orderFieldsSchema, {
    fault,
    priority,
    technicianId,
    dueAt,
  });

  async function saveChanges(values: OrderFields): Promise<void> {
    const edit = createEdit(original, values);
    const payload = {
      ...createOrderTarget(original),
      edit: conflictingOrder.current
        ? rebaseEdit<OrderFields>(edit, conflictingOrder.current)
        : edit,
      technicianName:
        members.find(member => member.id === values.technicianId)?.name ?? null,
    };
    try {
      if (hasChanges(edit)) {
        await submitMutation(editOrderMutation, payload);
      }
      navigation.goBack();
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'edit_conflict') {
        throw error;
      }
      conflictingOrder.current = problem.current as OrderDetail;
      const { serverText } = editOrderMutation.describe(
        payload,
        t,
        formatter,
        conflictingOrder.current,
      );
      form.setError('root', { message: t('form.conflict', { serverText }) });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('orders.edit')}
      subtitle={getOrderLabel(original)}
      submitLabel={t('actions.saveChanges')}
      onSubmit={saveChanges}
    >
      <OrderFieldsCard form={form} />
    </FormScreen>
  );
}
