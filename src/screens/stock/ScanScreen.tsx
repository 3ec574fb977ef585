import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindProductByCode } from '../../api/stock/hooks';
import { usePermission } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { Scanner } from '../../components/scanner/Scanner';
import { ProductNotFound } from '../../components/stock/ProductNotFound';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { parseOrderCode } from '../../domain/orderCode';
import type { ScreenProps } from '../../types/routes';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const runInStore = useRunInStore();
  const canCreate = usePermission('products.edit');
  const findProductByCode = useFindProductByCode();
  const [unknownCode, setUnknownCode] = useState<string>();

  async function openRecord(code: string): Promise<void> {
    const orderId = parseOrderCode(code);
    if (orderId) {
      navigation.replace('OrderDetail', { orderId });
      return;
    }
    const product = await findProductByCode(code);
    if (!product) {
      setUnknownCode(code);
    } else if (navigation.isFocused()) {
      navigation.replace('ProductDetail', { productId: product.id });
    }
  }

  const createProduct = (): void =>
    runInStore(() =>
      navigation.replace('NewProduct', { barcode: unknownCode }),
    );

  return (
    <AppScreen kind="form" title={t('stock.scanCode')}>
      <Scanner hint={t('stock.scanHint')} onScan={openRecord}>
        {unknownCode && (
          <ProductNotFound
            code={unknownCode}
            onCreate={canCreate ? createProduct : undefined}
          />
        )}
      </Scanner>
    </AppScreen>
  );
}
