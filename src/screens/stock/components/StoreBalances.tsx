import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Section } from '../../../components/ui/Section';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { getStoreBalance, isLowStock } from '../../../domain/stock';
import type { ProductRead } from '../../../http/generated';

// A full bar stands for at least this many times the minimum, so that a low balance looks short.
const FULL_BAR_MINIMUM_FACTOR = 3;

export function StoreBalances({
  product,
}: {
  product: ProductRead;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { stores } = useAccount();
  const fullBarQty = Math.max(
    1,
    product.minQty * FULL_BAR_MINIMUM_FACTOR,
    ...product.balances.map(balance => balance.qty),
  );
  return (
    <Section title={t('stock.balanceByStore')}>
      <Card>
        {stores.map(store => {
          const qty = getStoreBalance(product, store.id);
          const label = `${store.name}: ${t('items.inStock', {
            qty: formatQuantity(qty),
          })}`;
          return (
            <Column key={store.id} gap="xs">
              <Row aria-hidden>
                <Text isFlexible>{store.name}</Text>
                <Text variant="value" color={qty < 0 ? 'error' : undefined}>
                  {formatQuantity(qty)}
                </Text>
              </Row>
              <ProgressBar
                label={label}
                progress={qty / fullBarQty}
                color={isLowStock(product, store.id) ? 'warning' : 'primary'}
              />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
