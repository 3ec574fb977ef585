import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../auth/useFormatter';
import { joinTexts } from '../../domain/texts';
import type { SaleRead } from '../../http/generated';
import { StatusBadge } from '../StatusBadge';
import { useConsolidatedStoreName } from '../stores/ReadOnlyNotice';
import { IconTile } from '../ui/Icon';
import { AmountRow, SingleRowCard } from './AmountRow';

export function SaleTile({ sale }: { sale: SaleRead }): ReactNode {
  if (sale.kind === 'void') {
    return <IconTile icon={Undo2} />;
  }
  return sale.orderId ? (
    <IconTile icon={Wrench} tone="info" />
  ) : (
    <IconTile icon={ShoppingBag} tone="success" />
  );
}

/** Renders nothing for a sale that is neither voided nor a void. */
export function SaleVoidBadge({ sale }: { sale: SaleRead }): ReactNode {
  const { t } = useTranslation();
  if (sale.kind === 'void') {
    return <StatusBadge status="void" label={t('sales.voidRecord')} />;
  }
  return (
    sale.isVoided && (
      <StatusBadge status="cancelled" label={t('sales.voided')} />
    )
  );
}

const SaleListItem = memo(function SaleListItemContent({
  sale,
}: {
  sale: SaleRead;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter(sale.storeId);
  const storeName = useConsolidatedStoreName(sale.storeId);
  const origin = joinTexts([
    t('sales.numbered', { number: sale.number }),
    sale.orderNumber !== null &&
      t('orders.numbered', { number: sale.orderNumber }),
  ]);
  const context = joinTexts([
    formatDateTime(sale.at),
    storeName ?? sale.sellerName.split(' ')[0],
  ]);
  return (
    <SingleRowCard>
      <AmountRow
        title={sale.clientName ?? t('sales.walkIn')}
        subtitle={`${origin}\n${context}`}
        leading={<SaleTile sale={sale} />}
        cents={sale.totalCents}
        badge={<SaleVoidBadge sale={sale} />}
        onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
      />
    </SingleRowCard>
  );
});

export function renderSaleListItem(sale: SaleRead): ReactElement {
  return <SaleListItem sale={sale} />;
}
