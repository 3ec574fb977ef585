import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createProductWrite } from '../../api/stock/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { ProductFields } from './components/ProductFields';
import { productSchema, type ProductValues } from './productForm';

export function NewProductScreen({
  navigation,
  route,
}: ScreenProps<'NewProduct'>): ReactNode {
  const { t } = useTranslation();
  const productId = useNewId();
  const createProduct = useOnlineWrite(createProductWrite);
  const form = useZodForm(productSchema, {
    name: '',
    sku: '',
    barcode: route.params?.barcode ?? '',
    priceCents: null,
    minQty: 0,
  });

  async function saveProduct(values: ProductValues): Promise<void> {
    await createProduct({ id: productId, ...values });
    navigation.replace('ProductDetail', { productId });
  }

  return (
    <FormScreen
      form={form}
      title={t('stock.new')}
      subtitle={t('stock.allStores')}
      submitLabel={t('stock.save')}
      onSubmit={saveProduct}
    >
      <ProductFields form={form} />
    </FormScreen>
  );
}
