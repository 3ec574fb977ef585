import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createOrderLinkApi } from '../../api/links/clientLinks';
import { useOrder } from '../../api/orders/hooks';
import { usePermission } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { ClientLinkPanel } from '../../components/documents/ClientLinkPanel';
import { useDocumentContext } from '../../components/documents/useDocumentContext';
import { QueryView } from '../../components/QueryView';
import type { OrderDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';

export function OrderLinkScreen({
  route,
}: ScreenProps<'OrderLink'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <AppScreen
      title={t('documents.link.title')}
      subtitle={
        query.data && t('orders.numbered', { number: query.data.number })
      }
    >
      <QueryView query={query}>
        {order => <OrderLink order={order} />}
      </QueryView>
    </AppScreen>
  );
}

function OrderLink({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const context = useDocumentContext(order.storeId);
  const includesQuotes = usePermission('quotes.edit');
  return (
    <ClientLinkPanel
      api={createOrderLinkApi(order.id)}
      storeId={order.storeId}
      description={t(
        includesQuotes
          ? 'documents.link.orderWithQuotes'
          : 'documents.link.order',
      )}
      createMessage={url =>
        context.t('documents.link.orderMessage', {
          company: context.companyName,
          number: order.number,
          url,
        })
      }
    />
  );
}
