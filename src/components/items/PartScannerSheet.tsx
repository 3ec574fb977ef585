import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductRead } from '../../http/generated';
import { useCloseWithResult } from '../scanner/useCloseWithResult';
import { ProductScanner } from '../stock/ProductScanner';
import { Sheet, type SheetControl } from '../ui/Sheet';

/** Closes on the first known code. */
export function PartScannerSheet({
  isOpen,
  onClose,
  onChoose,
}: SheetControl & { onChoose(product: ProductRead): void }): ReactNode {
  const { t } = useTranslation();
  const chooseOnce = useCloseWithResult({ isOpen, onClose }, onChoose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} isTall title={t('items.scanPart')}>
      <ProductScanner onFind={chooseOnce} />
    </Sheet>
  );
}
