import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedStores } from '../../../api/stock/hooks';
import { useFormatter } from '../../../auth/useFormatter';
import { Badge } from '../../../components/ui/Badge';
import { RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { addQuantities } from '../../../domain/quantity';
import { getStoreBalance, isLowStock } from '../../../domain/stock';
import type { ProductRead } from '../../../http/generated';

const ProductListItem = memo(function ProductCard({
  product,
}: {
  product: ProductRead;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatQuantity } = useFormatter();
  const stores = useSelectedStores();
  const balance = stores.reduce(
    (total, { id }) => addQuantities(total, getStoreBalance(product, id)),
    0,
  );
  const isLow = stores.some(({ id }) => isLowStock(product, id));
  return (
    <RowCard>
      <ListRow
        title={product.name}
        subtitle={`${product.sku} · ${formatMoney(product.priceCents)}`}
        leading={<IconTile icon={Package} tone="accent" />}
        trailing={
          <Column align="flex-end">
            <Text variant="section" color={balance < 0 ? 'error' : undefined}>
              {formatQuantity(balance)}
            </Text>
            {isLow ? (
              <Badge tone="warning" label={t('stock.low')} />
            ) : (
              <Text variant="label">{t('stock.inStock')}</Text>
            )}
          </Column>
        }
        onPress={() =>
          navigation.navigate('ProductDetail', { productId: product.id })
        }
      />
    </RowCard>
  );
});

export function renderProductListItem(product: ProductRead): ReactElement {
  return <ProductListItem product={product} />;
}
