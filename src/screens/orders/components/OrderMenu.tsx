import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { getOrderLabel } from '../../../domain/orders';
import type { OrderDetail } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { useCanEditOrder } from '../useCanEditOrder';

export function OrderMenu({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useToggle();
  const canEdit = useCanEditOrder(order);
  if (!canEdit) {
    return null;
  }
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
        actions={[
          {
            label: t('orders.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditOrder', { order }),
          },
        ]}
      />
    </>
  );
}
