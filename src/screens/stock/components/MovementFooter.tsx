import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../auth/session';
import { useRunInStore } from '../../../components/stores/StorePrompt';
import { Button } from '../../../components/ui/Button';
import { Footer } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import type { MovementCreate, ProductRead } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { MovementForm } from './MovementForm';

/** `product` is undefined while it loads, as after a store switch, which must not close the sheet. */
export function MovementFooter({
  product,
}: {
  product: ProductRead | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const runInStore = useRunInStore();
  const hasOtherStores = useAccount().stores.length > 1;
  const sheet = useToggle();
  const [kind, setKind] = useState<MovementCreate['kind']>('receipt');

  function openSheet(chosenKind: MovementCreate['kind']): void {
    setKind(chosenKind);
    runInStore(sheet.open);
  }

  if (!product) {
    return null;
  }
  return (
    <Footer>
      {hasOtherStores && (
        <Button
          variant="secondary"
          isFlexible
          label={t('stock.transfer.open')}
          onPress={() => openSheet('transfer')}
        />
      )}
      <Button
        isFlexible
        label={t('stock.receipt.title')}
        onPress={() => openSheet('receipt')}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`stock.${kind}.title`)}
        subtitle={product.name}
      >
        <MovementForm product={product} kind={kind} onDone={sheet.close} />
      </Sheet>
    </Footer>
  );
}
