import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../auth/useFormatter';
import type { QuoteDetail } from '../../http/generated';
import { ItemRow } from '../items/ItemEditor';
import { RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text, type InkColor } from '../ui/Text';

export function QuoteItemsCard({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      {quote.items.map(item => (
        <ItemRow key={item.id} item={item} />
      ))}
      <Totals gap="sm">
        {quote.discountCents > 0 && (
          <>
            <AmountRow
              label={t('quotes.subtotal')}
              cents={quote.subtotalCents}
              color="secondaryText"
            />
            <AmountRow
              label={t('items.discount')}
              cents={-quote.discountCents}
              color="success"
            />
          </>
        )}
        <AmountRow label={t('items.total')} cents={quote.totalCents} isTotal />
      </Totals>
    </RowCard>
  );
}

interface AmountRowProps {
  label: string;
  cents: number;
  color?: InkColor;
  isTotal?: boolean;
}

function AmountRow({
  label,
  cents,
  color,
  isTotal,
}: AmountRowProps): ReactNode {
  const amount = useFormatter().formatMoney(cents);
  return (
    <Row justify="space-between" accessible aria-label={`${label} ${amount}`}>
      <Text variant={isTotal ? 'section' : 'body'} color={color}>
        {label}
      </Text>
      <Text variant={isTotal ? 'section' : 'value'} color={color}>
        {amount}
      </Text>
    </Row>
  );
}

const Totals = styled(Column)`
  padding: ${({ theme }) => theme.spacing.md}px 0;
`;
