import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addItemMutation,
  editItemMutation,
  removeItemMutation,
} from '../../../api/orders/itemMutations';
import { createOrderTarget } from '../../../api/orders/orderMutation';
import { useSubmitMutation } from '../../../api/useSubmitMutation';
import { ItemEditor, ItemRow } from '../../../components/items/ItemEditor';
import type { ItemFields } from '../../../components/items/ItemForm';
import { ReadOnlyNotice } from '../../../components/stores/ReadOnlyNotice';
import { Card, RowCard } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScrollContent } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { createEdit, hasChanges } from '../../../domain/edits';
import type { LineItem } from '../../../http/generated';
import { useCanEditOrder } from '../useCanEditOrder';
import { useChangeStatus } from '../useChangeStatus';
import { ShortageNotice } from './ShortageNotice';
import type { OrderTabProps } from './SummaryTab';

export function ItemsTab({ order, openReport }: OrderTabProps): ReactNode {
  const { t } = useTranslation();
  const submitMutation = useSubmitMutation();
  const requestConfirmation = useConfirmation();
  const changeStatus = useChangeStatus(order, openReport);
  const canEdit = useCanEditOrder(order);
  const target = createOrderTarget(order);
  const isEmpty = order.items.length === 0;

  async function changeItem(item: LineItem, fields: ItemFields): Promise<void> {
    const edit = createEdit(item, fields);
    if (hasChanges(edit)) {
      await submitMutation(editItemMutation, {
        ...target,
        item: { ...item, ...fields },
        edit,
      });
    }
  }

  async function removeItem(item: LineItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('items.removeTitle', { name: item.description }),
      message: t(
        item.kind === 'part'
          ? 'items.removePartMessage'
          : 'items.removeServiceMessage',
      ),
      confirmLabel: t('items.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitMutation(removeItemMutation, { ...target, item });
    }
  }

  return (
    <ScrollContent>
      <ReadOnlyNotice storeId={order.storeId} />
      <ShortageNotice order={order} onChangeStatus={changeStatus} />
      {canEdit && (
        <Card>
          <Text variant="section" role="heading">
            {t('items.title')}
          </Text>
          {isEmpty && (
            <Text color="secondaryText">{t('items.emptyGuidance')}</Text>
          )}
          <ItemEditor
            items={order.items}
            onAdd={item => submitMutation(addItemMutation, { ...target, item })}
            onChange={changeItem}
            onRemove={removeItem}
          />
        </Card>
      )}
      {!canEdit && isEmpty && (
        <EmptyState
          icon={Package}
          tone="neutral"
          title={t('items.emptyTitle')}
          guidance={t('items.emptyReadOnly')}
        />
      )}
      {!canEdit && !isEmpty && (
        <RowCard>
          {order.items.map(item => (
            <ItemRow key={item.id} item={item} />
          ))}
        </RowCard>
      )}
    </ScrollContent>
  );
}
