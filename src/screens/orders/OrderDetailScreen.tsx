import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders/hooks';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { QueryView } from '../../components/QueryView';
import { PendingBadge } from '../../components/StatusBadge';
import { ScrollContent } from '../../components/ui/Screen';
import { SwipeTabs } from '../../components/ui/SwipeTabs';
import { getLocalDay } from '../../domain/dates';
import { UNSYNCED_NUMBER } from '../../domain/orders';
import type { OrderDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import type { OrderTabName } from '../../types/routes/orders';
import { ItemsTab } from './components/ItemsTab';
import { OrderFooter } from './components/OrderFooter';
import { OrderMenu } from './components/OrderMenu';
import { PhotosTab } from './components/PhotosTab';
import { UnsavedDraftCard, useReportDraft } from './components/ReportDraft';
import { ReportTab } from './components/ReportTab';
import { SummaryTab } from './components/SummaryTab';
import { TimeTab } from './components/TimeTab';

export function OrderDetailScreen({
  route,
}: ScreenProps<'OrderDetail'>): ReactNode {
  const { orderId, tab } = route.params;
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  const { formatRelativeDay, timeZone } = useFormatter(order?.storeId);
  const hasNumber = order !== undefined && order.number !== UNSYNCED_NUMBER;
  return (
    <AppScreen
      title={
        hasNumber
          ? t('orders.numbered', { number: order.number })
          : t('orders.order')
      }
      subtitle={
        order &&
        t('orders.openedBy', {
          day: formatRelativeDay(getLocalDay(order.createdAt, timeZone)),
          name: order.createdBy.name.split(' ')[0],
        })
      }
      trailing={
        order && (
          <>
            {order.isPending && <PendingBadge />}
            <OrderMenu order={order} />
          </>
        )
      }
    >
      <QueryView query={query}>
        {data => <OrderTabs order={data} initialTab={tab} />}
      </QueryView>
      {!order && query.error ? <OrphanedDraft orderId={orderId} /> : null}
    </AppScreen>
  );
}

function OrderTabs({
  order,
  initialTab,
}: {
  order: OrderDetail;
  initialTab?: OrderTabName;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SwipeTabs<OrderTabName>
      initialTab={initialTab}
      tabs={[
        {
          name: 'summary',
          label: t('orders.tabs.summary'),
          render: selectTab => (
            <SummaryTab order={order} openReport={() => selectTab('report')} />
          ),
        },
        {
          name: 'items',
          label: t('orders.tabs.items'),
          render: selectTab => (
            <ItemsTab order={order} openReport={() => selectTab('report')} />
          ),
        },
        {
          name: 'photos',
          label: t('orders.tabs.photos'),
          render: () => <PhotosTab order={order} />,
        },
        {
          name: 'time',
          label: t('orders.tabs.time'),
          render: () => <TimeTab order={order} />,
        },
        {
          name: 'report',
          label: t('orders.tabs.report'),
          render: () => <ReportTab order={order} />,
        },
      ]}
      renderFooter={selectTab => (
        <OrderFooter order={order} openReport={() => selectTab('report')} />
      )}
    />
  );
}

function OrphanedDraft({ orderId }: { orderId: string }): ReactNode {
  return (
    <ScrollContent>
      <UnsavedDraftCard draft={useReportDraft(orderId)} />
    </ScrollContent>
  );
}
