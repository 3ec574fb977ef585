import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editProductWrite } from '../../api/stock/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useFormatter } from '../../auth/useFormatter';
import { FormScreen } from '../../components/form/FormScreen';
import { useSaveEdit } from '../../components/form/useSaveEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { joinTexts } from '../../domain/texts';
import type { ScreenProps } from '../../types/routes';
import { ProductFields } from './components/ProductFields';
import { productSchema, type ProductValues } from './productForm';

export function EditProductScreen({
  navigation,
  route,
}: ScreenProps<'EditProduct'>): ReactNode {
  const { product } = route.params;
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const editProduct = useOnlineWrite(editProductWrite);
  const form = useZodForm(productSchema, {
    name: product.name,
    sku: product.sku,
    barcode: product.barcode ?? '',
    priceCents: product.priceCents,
    minQty: product.minQty,
  });
  const saveEdit = useSaveEdit<ProductValues>({
    original: product,
    send: edit => editProduct({ productId: product.id, edit }),
    describeConflict: ({ name, sku, barcode, priceCents, minQty }) =>
      joinTexts([
        name,
        sku,
        barcode,
        formatMoney(priceCents),
        `${t('stock.minimum')} ${formatQuantity(minQty)}`,
      ]),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('stock.edit')}
      subtitle={t('stock.allStores')}
      submitLabel={t('actions.saveChanges')}
      onSubmit={saveEdit}
    >
      <ProductFields form={form} />
    </FormScreen>
  );
}
