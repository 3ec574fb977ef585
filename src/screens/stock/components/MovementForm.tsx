import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { createMovementWrite } from '../../../api/stock/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useAccount, useStoreSelection } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { SheetForm } from '../../../components/form/SheetForm';
import { useZodForm } from '../../../components/form/useZodForm';
import { Field } from '../../../components/ui/Field';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { useToast } from '../../../components/ui/Toast';
import { addQuantities } from '../../../domain/quantity';
import { getStoreBalance } from '../../../domain/stock';
import { positiveQuantity } from '../../../domain/validation';
import type { MovementCreate, ProductRead } from '../../../http/generated';
import { useNewId } from '../../../state/useNewId';

const movementSchema = z.object({ qty: positiveQuantity });

interface MovementFormProps {
  product: ProductRead;
  kind: MovementCreate['kind'];
  onDone(): void;
}

/** Receives stock in the selected store, or transfers it from there. */
export function MovementForm({
  product: currentProduct,
  kind,
  onDone,
}: MovementFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const showToast = useToast();
  const { storeId, store } = useStoreSelection();
  const otherStores = useAccount().stores.filter(({ id }) => id !== storeId);
  const movementId = useNewId();
  const createMovement = useOnlineWrite(createMovementWrite);
  // Saving updates `currentProduct` before the sheet has closed, which would count `qty` twice.
  const [product] = useState(currentProduct);
  const [toStoreId, setToStoreId] = useState(otherStores[0]?.id);
  const form = useZodForm(movementSchema, { qty: null });
  const typedQty = useWatch({ control: form.control, name: 'qty' }) || 0;
  const isTransfer = kind === 'transfer';
  const balance = getStoreBalance(product, storeId);
  const newBalance = addQuantities(balance, isTransfer ? -typedQty : typedQty);

  async function saveMovement({ qty }: { qty: number }): Promise<void> {
    await createMovement({
      id: movementId,
      productId: product.id,
      kind,
      qty,
      toStoreId: isTransfer ? toStoreId : undefined,
    });
    onDone();
    showToast({ text: t(`stock.${kind}.done`) });
  }

  return (
    <SheetForm
      form={form}
      submitLabel={t(`stock.${kind}.submit`)}
      onSubmit={saveMovement}
    >
      {isTransfer && (
        <Field label={t('stock.transfer.destination')} isRow>
          <Column role="radiogroup">
            {otherStores.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={t('items.inStock', {
                  qty: formatQuantity(getStoreBalance(product, id)),
                })}
                isChecked={id === toStoreId}
                trailing={
                  id === toStoreId ? (
                    <Icon icon={CircleCheck} color="primary" />
                  ) : (
                    <Icon icon={Circle} />
                  )
                }
                onPress={() => setToStoreId(id)}
              />
            ))}
          </Column>
        </Field>
      )}
      <FormNumberField
        form={form}
        name="qty"
        kind="quantity"
        variant="screenTitle"
        label={t('items.quantity')}
        hint={t(typedQty ? 'stock.balanceChange' : 'stock.currentBalance', {
          store: store?.name,
          qty: formatQuantity(balance),
          newQty: formatQuantity(newBalance),
        })}
        autoFocus
      />
      {isTransfer && typedQty > 0 && newBalance < 0 && (
        <Notice text={t('stock.transfer.aboveBalance')} />
      )}
    </SheetForm>
  );
}
