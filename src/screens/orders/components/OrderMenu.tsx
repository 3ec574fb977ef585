import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/session';
import { useOrderShareActions } from '../../../components/documents/useOrderShareActions';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { getOrderLabel, UNSYNCED_NUMBER } from '../../../domain/orders';
import type { OrderDetail } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { useCanEditOrder } from '../useCanEditOrder';

export function OrderMenu({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useToggle();
  const canEdit = useCanEditOrder(order);
  const canQuote =
    usePermission('quotes.edit') && order.number !== UNSYNCED_NUMBER;
  const editAction = {
    label: t('orders.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('EditOrder', { order }),
  };
  const quoteAction = {
    label: t('orders.createQuote'),
    icon: FileText,
    onPress: () => navigation.navigate('NewQuote', { orderId: order.id }),
  };
  const actions = [
    ...(canEdit ? [editAction] : []),
    ...(canEdit && canQuote ? [quoteAction] : []),
    ...useOrderShareActions(order),
  ];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={getOrderLabel(order)}
        actions={actions}
      />
    </>
  );
}
