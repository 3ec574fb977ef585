import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useSelectedStores } from '../../../api/stock/hooks';
import { useFormatter } from '../../../auth/useFormatter';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Column, Divider, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { addQuantities } from '../../../domain/quantity';
import {
  getReservedQty,
  getStoreBalance,
  isLowStock,
} from '../../../domain/stock';
import type { ProductRead } from '../../../http/generated';

/** The product's card, and a notice for each selected store in which it is low. */
export function ProductSummary({
  product,
}: {
  product: ProductRead;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const stores = useSelectedStores();
  const reservedQty = stores.reduce(
    (total, { id }) => addQuantities(total, getReservedQty(product, id)),
    0,
  );
  const figures = [
    [t('stock.fields.priceCents'), formatMoney(product.priceCents)],
    [t('stock.minimum'), formatQuantity(product.minQty)],
    [t('stock.reserved'), formatQuantity(reservedQty)],
  ];
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon={Package} tone="accent" size={52} />
          <Column isFlexible>
            <Text variant="barTitle" role="heading">
              {product.name}
            </Text>
            <Text variant="secondary" selectable>
              {product.barcode ?? t('stock.noBarcode')}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Row isWrapping gap="lg">
          {figures.map(([label, value]) => (
            <Figure key={label} accessible aria-label={`${label} ${value}`}>
              <Text variant="label">{label}</Text>
              <Text variant="value">{value}</Text>
            </Figure>
          ))}
        </Row>
      </Card>
      {stores
        .filter(({ id }) => isLowStock(product, id))
        .map(store => (
          <Notice
            key={store.id}
            text={t('stock.lowNotice', {
              qty: formatQuantity(getStoreBalance(product, store.id)),
              minQty: formatQuantity(product.minQty),
              store: store.name,
            })}
          />
        ))}
    </>
  );
}

const Figure = styled.View`
  flex-grow: 1;
  gap: ${({ theme }) => theme.spacing.xs}px;
`;
