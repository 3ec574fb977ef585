import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindProductByCode } from '../../api/stock/hooks';
import type { ProductRead } from '../../http/generated';
import { Scanner } from '../scanner/Scanner';
import { ProductNotFound } from './ProductNotFound';

interface ProductScannerProps extends PropsWithChildren {
  hint?: string;
  onFind(product: ProductRead): unknown;
}

/** Looks up each scanned code. After an unknown one, "No product found" replaces `children`. */
export function ProductScanner({
  hint,
  onFind,
  children,
}: ProductScannerProps): ReactNode {
  const { t } = useTranslation();
  const findProductByCode = useFindProductByCode();
  const [unknownCode, setUnknownCode] = useState<string>();

  async function lookUpCode(code: string): Promise<void> {
    const product = await findProductByCode(code);
    setUnknownCode(product ? undefined : code);
    if (product) {
      await onFind(product);
    }
  }

  return (
    <Scanner hint={hint ?? t('stock.scanProductHint')} onScan={lookUpCode}>
      {unknownCode ? <ProductNotFound code={unknownCode} /> : children}
    </Scanner>
  );
}
