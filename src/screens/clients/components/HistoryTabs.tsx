import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalls } from '../../../api/calls/hooks';
import { useClientOrders } from '../../../api/clients/hooks';
import { usePermission, useStoreSelection } from '../../../auth/session';
import { renderCallListItem } from '../../../components/calls/CallListItem';
import { renderOrderListItem } from '../../../components/orders/OrderListItem';
import { PagedList } from '../../../components/PagedList';
import type { ClientParam } from '../../../types/routes/orders';

export function OrdersTab({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const seesAllOrders = usePermission('orders.viewAll');
  return (
    <PagedList
      list={useClientOrders(clientId)}
      renderItem={renderOrderListItem}
      emptyState={{
        icon: Wrench,
        title: t('clients.noOrders'),
        guidance: t(
          seesAllOrders ? 'orders.emptyGuidance' : 'clients.ownOrdersOnly',
        ),
      }}
    />
  );
}

export function CallsTab({ client }: { client: ClientParam }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConsolidated } = useStoreSelection();
  const registerAction = {
    label: t('calls.register'),
    onPress: () => navigation.navigate('NewCall', { client }),
  };
  return (
    <PagedList
      list={useCalls({ clientId: client.id })}
      renderItem={renderCallListItem}
      emptyState={{
        icon: Phone,
        title: t('calls.emptyTitle'),
        guidance: t('calls.emptyGuidance'),
        action: isConsolidated ? undefined : registerAction,
      }}
    />
  );
}
