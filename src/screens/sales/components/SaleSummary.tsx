import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import {
  SaleTile,
  SaleVoidBadge,
} from '../../../components/finance/SaleListItem';
import { Card } from '../../../components/ui/Card';
import { Detail, DetailGrid } from '../../../components/ui/Section';
import { Column, Divider, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { SaleRead } from '../../../http/generated';

export function SaleSummary({ sale }: { sale: SaleRead }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime, formatQuantity } = useFormatter(
    sale.storeId,
  );
  return (
    <Card>
      <Row gap="md">
        <SaleTile sale={sale} />
        <Column isFlexible>
          <Text variant="section">{sale.clientName ?? t('sales.walkIn')}</Text>
          <Text variant="secondary">{formatDateTime(sale.at)}</Text>
        </Column>
        <SaleVoidBadge sale={sale} />
      </Row>
      <Column>
        <Text variant="label">{t('items.total')}</Text>
        <Text
          variant="figure"
          color={sale.isVoided ? 'secondaryText' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(sale.totalCents)}
        </Text>
      </Column>
      <Divider />
      <DetailGrid>
        <Detail label={t('sales.seller')}>{sale.sellerName}</Detail>
        <Detail label={t('sales.commissionRate')}>{`${formatQuantity(
          sale.commissionPct,
        )}%`}</Detail>
      </DetailGrid>
    </Card>
  );
}
