import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { v4 as createUuid } from 'uuid';
import { useFormatter } from '../../auth/useFormatter';
import { calculateLineTotal } from '../../domain/money';
import { addQuantities } from '../../domain/quantity';
import type { LineItem, ProductRead } from '../../http/generated';
import { useToggle } from '../../state/useToggle';
import { useRunAction } from '../errors';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { TextColumn } from '../ui/largeText';
import { ListRow } from '../ui/ListRow';
import { QuantityStepper } from '../ui/QuantityStepper';
import { Sheet } from '../ui/Sheet';
import { Column, Row, WrapCell } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ItemForm, type ItemFields } from './ItemForm';
import { PartScannerSheet } from './PartScannerSheet';
import { ProductPicker } from './ProductPicker';
import { useItemStock, type EditorItem, type ItemStock } from './useItemStock';

interface ItemEditorProps {
  items: EditorItem[];
  /** Shows "No charge" instead of each price, as for a warranty return. */
  isFreeOfCharge?: boolean;
  onAdd(item: LineItem): unknown;
  onChange(item: EditorItem, fields: ItemFields): unknown;
  onRemove(item: EditorItem): unknown;
}

/** Edits the services and parts of an order, a quote or a sale. */
export function ItemEditor({
  items,
  isFreeOfCharge,
  onAdd,
  onChange,
  onRemove,
}: ItemEditorProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const productPicker = useToggle();
  const partScanner = useToggle();
  const getItemStock = useItemStock(items);
  const itemSheet = useToggle();
  const [editedItem, setEditedItem] = useState<EditorItem>();

  function openItemSheet(item?: EditorItem): void {
    setEditedItem(item);
    itemSheet.open();
  }

  function stepQuantity(item: EditorItem, step: number): unknown {
    const qty = addQuantities(item.qty, step);
    const { description, unitPriceCents } = item;
    return qty > 0
      ? onChange(item, { description, unitPriceCents, qty })
      : onRemove(item);
  }

  function addProduct({
    id: productId,
    name,
    priceCents,
  }: ProductRead): unknown {
    const existing = items.find(item => item.productId === productId);
    return existing
      ? stepQuantity(existing, 1)
      : onAdd({
          id: createUuid(),
          kind: 'part',
          productId,
          description: name,
          qty: 1,
          unitPriceCents: priceCents,
        });
  }

  async function saveItem(fields: ItemFields): Promise<void> {
    await (editedItem
      ? onChange(editedItem, fields)
      : onAdd({ id: createUuid(), kind: 'service', ...fields }));
    itemSheet.close();
  }

  return (
    <Column gap="md">
      {items.map(item => (
        <EditableItemRow
          key={item.id}
          item={item}
          stock={getItemStock(item)}
          isFreeOfCharge={isFreeOfCharge}
          onEdit={() => openItemSheet(item)}
          onStep={step => runAction(async () => stepQuantity(item, step))}
        />
      ))}
      <Row isWrapping>
        <WrapCell>
          <Button
            variant="tinted"
            isCompact
            icon={Plus}
            label={t('items.service')}
            accessibilityLabel={t('items.addService')}
            onPress={() => openItemSheet()}
          />
        </WrapCell>
        <WrapCell>
          <Button
            variant="tinted"
            isCompact
            icon={Plus}
            label={t('items.part')}
            accessibilityLabel={t('items.addPart')}
            onPress={productPicker.open}
          />
        </WrapCell>
        <WrapCell>
          <Button
            variant="tinted"
            isCompact
            icon={ScanLine}
            label={t('items.scan')}
            accessibilityLabel={t('items.scanPart')}
            onPress={partScanner.open}
          />
        </WrapCell>
      </Row>
      <PartScannerSheet
        isOpen={partScanner.isOpen}
        onClose={partScanner.close}
        onChoose={product => runAction(async () => addProduct(product))}
      />
      <ProductPicker
        isOpen={productPicker.isOpen}
        onClose={productPicker.close}
        onChoose={product => runAction(async () => addProduct(product))}
      />
      <Sheet
        isOpen={itemSheet.isOpen}
        onClose={itemSheet.close}
        title={t(editedItem ? 'items.edit' : 'items.newService')}
      >
        <ItemForm item={editedItem} onSubmit={saveItem} />
        {editedItem && (
          <Button
            variant="danger"
            isCompact
            label={t('items.remove')}
            onPress={() => {
              itemSheet.close();
              runAction(async () => onRemove(editedItem));
            }}
          />
        )}
      </Sheet>
    </Column>
  );
}

function EditableItemRow({
  item,
  stock: { balance, hasShortage },
  isFreeOfCharge,
  onEdit,
  onStep,
}: {
  item: EditorItem;
  stock: ItemStock;
  isFreeOfCharge?: boolean;
  onEdit(): void;
  onStep(step: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  return (
    <Row gap="md" justify="flex-end" isWrapping>
      <TextColumn>
        <EditTarget onPress={onEdit}>
          <Text variant="value" numberOfLines={3}>
            {item.description}
          </Text>
          <Row isWrapping>
            <Text variant="secondary">
              {isFreeOfCharge
                ? t('items.noCharge')
                : t('items.each', { price: formatMoney(item.unitPriceCents) })}
              {balance !== undefined &&
                ` · ${t('items.inStock', { qty: formatQuantity(balance) })}`}
            </Text>
            {hasShortage && (
              <Badge tone="warning" label={t('items.shortage')} />
            )}
          </Row>
        </EditTarget>
      </TextColumn>
      <QuantityStepper
        name={item.description}
        valueText={formatQuantity(item.qty)}
        onStep={onStep}
      />
    </Row>
  );
}

/** A read-only line, for a `RowCard`. */
export function ItemRow({
  item,
}: {
  item: Pick<LineItem, 'description' | 'qty' | 'unitPriceCents'>;
}): ReactNode {
  const { formatMoney, formatQuantity } = useFormatter();
  return (
    <ListRow
      title={item.description}
      subtitle={`${formatQuantity(item.qty)} × ${formatMoney(
        item.unitPriceCents,
      )}`}
      trailing={
        <Text variant="value">{formatMoney(calculateLineTotal(item))}</Text>
      }
    />
  );
}

const EditTarget = styled(Touchable)`
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
`;
