import Package from 'lucide-react-native/icons/package';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProducts } from '../../api/stock/hooks';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { getStoreBalance } from '../../domain/stock';
import type { ProductRead } from '../../http/generated';
import { FilterBar, useSearch } from '../FilterBar';
import { PagedList } from '../PagedList';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ChoiceProps {
  onChoose(product: ProductRead): void;
}

export function ProductPicker({
  isOpen,
  onClose,
  onChoose,
  title,
}: SheetControl & ChoiceProps & { title?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isTall
      title={title ?? t('items.choosePart')}
    >
      <ProductSearch
        onChoose={product => {
          onClose();
          onChoose(product);
        }}
      />
    </Sheet>
  );
}

function ProductSearch({ onChoose }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { storeId } = useStoreSelection();
  const { formatMoney, formatQuantity } = useFormatter();
  const search = useSearch();
  const renderProduct = useCallback(
    (product: ProductRead) => (
      <ListRow
        title={product.name}
        subtitle={`${product.sku} · ${t('items.inStock', {
          qty: formatQuantity(getStoreBalance(product, storeId)),
        })}`}
        leading={<IconTile icon={Package} tone="accent" />}
        trailing={
          <Text variant="value">{formatMoney(product.priceCents)}</Text>
        }
        onPress={() => onChoose(product)}
      />
    ),
    [t, storeId, formatMoney, formatQuantity, onChoose],
  );
  return (
    <>
      <FilterBar
        search={search}
        placeholder={t('items.productSearchPlaceholder')}
        isOnSheet
      />
      <PagedList
        hasDividers
        list={useProducts({ search: search.text || undefined })}
        renderItem={renderProduct}
        onClearFilters={search.text ? search.clear : undefined}
        emptyState={{
          icon: Package,
          tone: 'accent',
          title: t('items.noProducts'),
          guidance: t('items.noProductsGuidance'),
        }}
      />
    </>
  );
}
