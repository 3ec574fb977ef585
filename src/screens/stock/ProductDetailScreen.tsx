import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovements, useProduct } from '../../api/stock/hooks';
import { usePermission } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { QueryView } from '../../components/QueryView';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollContent } from '../../components/ui/Screen';
import type { ScreenProps } from '../../types/routes';
import { MovementFooter } from './components/MovementFooter';
import { ProductSummary } from './components/ProductSummary';
import { RecentMovements } from './components/RecentMovements';
import { StoreBalances } from './components/StoreBalances';

export function ProductDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const { productId } = route.params;
  const { t } = useTranslation();
  const runInStore = useRunInStore();
  const canEdit = usePermission('products.edit');
  const query = useProduct(productId);
  const movements = useMovements(productId);
  const editableProduct = canEdit ? query.data : undefined;

  return (
    <AppScreen
      title={t('stock.product')}
      subtitle={query.data?.sku}
      trailing={
        editableProduct && (
          <IconButton
            icon={Pencil}
            label={t('stock.edit')}
            onPress={() =>
              runInStore(() =>
                navigation.navigate('EditProduct', {
                  product: editableProduct,
                }),
              )
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {product => (
          <ScrollContent
            onRefresh={() =>
              Promise.all([query.refetch(), movements.refetch()])
            }
          >
            <ProductSummary product={product} />
            <StoreBalances product={product} />
            <RecentMovements product={product} movements={movements} />
          </ScrollContent>
        )}
      </QueryView>
      {canEdit && <MovementFooter product={query.data} />}
    </AppScreen>
  );
}
