import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/clients/hooks';
import { saleList } from '../../api/sales/queries';
import { usePagedList } from '../../api/usePagedList';
import { usePermission, useStoreSelection } from '../../auth/session';
import { PagedList } from '../PagedList';
import { renderSaleListItem } from './SaleListItem';

/** The Sales tab of a client record. */
export function ClientSalesList({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConsolidated } = useStoreSelection();
  const canSell = usePermission('sales.create') && !isConsolidated;
  const seesAllSales = usePermission('sales.viewAll');
  const client = useClient(clientId).data;
  const createAction = {
    label: t('sales.new'),
    onPress: () => navigation.navigate('NewSale', { client }),
  };
  return (
    <PagedList
      list={usePagedList(saleList, { clientId })}
      renderItem={renderSaleListItem}
      emptyState={{
        icon: ShoppingBag,
        title: t('sales.emptyTitle'),
        guidance: t(
          seesAllSales
            ? 'sales.clientEmptyGuidance'
            : 'sales.clientEmptyOwnGuidance',
        ),
        action: canSell ? createAction : undefined,
      }}
    />
  );
}
