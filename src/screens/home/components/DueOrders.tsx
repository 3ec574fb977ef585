import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderCount, useOrders } from '../../../api/orders/hooks';
import { ACTIVE_ORDERS_FILTER } from '../../../api/orders/queries';
import { usePermission } from '../../../auth/session';
import { renderOrderListItem } from '../../../components/orders/OrderListItem';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';

const SHOWN_ORDER_COUNT = 4;

export function DueOrders(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seesAllOrders = usePermission('orders.viewAll');
  const count = useOrderCount(ACTIVE_ORDERS_FILTER);
  const seeAll = {
    label: count === 1 ? t('actions.seeAll') : t('home.seeAll', { count }),
    onPress: () => navigation.navigate('Tabs', { screen: 'Orders' }),
  };
  return (
    <Section
      title={t(seesAllOrders ? 'home.dueNext' : 'home.myOrders')}
      action={count ? seeAll : undefined}
    >
      <QueryView
        query={useOrders(ACTIVE_ORDERS_FILTER)}
        skeleton={<Skeleton cardCount={3} />}
      >
        {orders =>
          orders.length > 0 ? (
            orders.slice(0, SHOWN_ORDER_COUNT).map(renderOrderListItem)
          ) : (
            <EmptyState
              icon={Wrench}
              title={t('orders.emptyTitle')}
              guidance={t('orders.emptyGuidance')}
            />
          )
        }
      </QueryView>
    </Section>
  );
}
