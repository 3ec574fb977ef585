import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinanceEntryRead } from '../../http/generated';
import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

type OriginLinksProps = Pick<
  FinanceEntryRead,
  | 'clientId'
  | 'clientName'
  | 'orderId'
  | 'orderNumber'
  | 'saleId'
  | 'saleNumber'
>;

/** Opens the client, the order and the sale that a record belongs to. A null id has no row. */
export function OriginLinks({
  clientId,
  clientName,
  orderId,
  orderNumber,
  saleId,
  saleNumber,
}: OriginLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!clientId && !orderId && !saleId) {
    return null;
  }
  return (
    <RowCard>
      {clientId && clientName && (
        <ListRow
          title={clientName}
          leading={<Avatar name={clientName} />}
          onPress={() => navigation.navigate('ClientRecord', { clientId })}
        />
      )}
      {orderId && (
        <ListRow
          title={t('orders.numbered', { number: orderNumber })}
          leading={<IconTile icon={Wrench} tone="info" />}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      {saleId && (
        <ListRow
          title={t('sales.numbered', { number: saleNumber })}
          leading={<IconTile icon={ShoppingBag} tone="success" />}
          onPress={() => navigation.navigate('SaleDetail', { saleId })}
        />
      )}
    </RowCard>
  );
}
