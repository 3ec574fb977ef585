import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProducts, useSelectedStores } from '../../../api/stock/hooks';
import { usePermission } from '../../../auth/session';
import { FilterBar, useSearch } from '../../../components/FilterBar';
import { PagedList } from '../../../components/PagedList';
import { useRunInStore } from '../../../components/stores/StorePrompt';
import type { EmptyStateProps } from '../../../components/ui/EmptyState';
import { FloatingActionButton } from '../../../components/ui/FloatingActionButton';
import { IconButton } from '../../../components/ui/IconButton';
import { renderProductListItem } from './ProductListItem';

export function ProductList({
  isLowStockOnly,
}: {
  isLowStockOnly: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runInStore = useRunInStore();
  const canEdit = usePermission('products.edit');
  const storeIds = useSelectedStores().map(store => store.id);
  const search = useSearch();
  const products = useProducts({
    search: search.text || undefined,
    lowStockStoreIds: isLowStockOnly ? storeIds : undefined,
  });
  const createProduct = (): void =>
    runInStore(() => navigation.navigate('NewProduct'));

  const emptyState: EmptyStateProps = isLowStockOnly
    ? {
        icon: PackageCheck,
        tone: 'success',
        title: t('stock.noLowStock'),
        guidance: t('stock.noLowStockGuidance'),
      }
    : {
        icon: Package,
        tone: 'accent',
        title: t('items.noProducts'),
        guidance: t(canEdit ? 'stock.emptyGuidance' : 'stock.emptyReadOnly'),
        action: canEdit
          ? { label: t('stock.addFirst'), onPress: createProduct }
          : undefined,
      };

  return (
    <>
      <FilterBar
        search={search}
        placeholder={t('items.productSearchPlaceholder')}
        trailing={
          <IconButton
            icon={ScanLine}
            label={t('stock.scanCode')}
            onPress={() => navigation.navigate('Scan')}
          />
        }
      />
      <PagedList
        list={products}
        renderItem={renderProductListItem}
        onClearFilters={search.text ? search.clear : undefined}
        emptyState={emptyState}
      />
      {canEdit && (
        <FloatingActionButton label={t('stock.new')} onPress={createProduct} />
      )}
    </>
  );
}
