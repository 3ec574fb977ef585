import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import {
  EntryKindTile,
  EntryStatusBadge,
} from '../../../components/finance/EntryRow';
import { getEntryHeading } from '../../../components/finance/entryTexts';
import { Card } from '../../../components/ui/Card';
import { Detail, DetailGrid } from '../../../components/ui/Section';
import { Column, Divider, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { isOutstanding } from '../../../domain/financeEntries';
import type { FinanceEntryRead } from '../../../http/generated';
import { PaymentProgress } from './PaymentProgress';

export function EntrySummary({
  entry,
}: {
  entry: FinanceEntryRead;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatter(entry.storeId);
  const { title, subtitle } = getEntryHeading(t, entry);
  const figureLabel = t(
    isOutstanding(entry) ? 'finance.remaining' : 'finance.fields.amount',
  );
  const figure = formatMoney(
    isOutstanding(entry) ? entry.remainingCents : entry.amountCents,
  );
  return (
    <Card>
      <Row gap="md">
        <EntryKindTile kind={entry.kind} />
        <Column isFlexible>
          <Text variant="section" selectable>
            {title}
          </Text>
          {subtitle && <Text variant="secondary">{subtitle}</Text>}
        </Column>
      </Row>
      <Column accessible aria-label={`${figureLabel}: ${figure}`}>
        <Text variant="label">{figureLabel}</Text>
        <Text
          variant="figure"
          color={entry.status === 'void' ? 'secondaryText' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {figure}
        </Text>
      </Column>
      {entry.status !== 'void' && (
        <PaymentProgress
          paidCents={entry.paidCents}
          totalCents={entry.amountCents}
        />
      )}
      <Divider />
      <DetailGrid>
        <Detail label={t('finance.fields.dueDate')}>
          <Text
            variant="value"
            color={entry.status === 'overdue' ? 'error' : 'text'}
          >
            {formatDay(entry.dueDate, {
              month: 'short',
              day: 'numeric',
              year: 'numeric',
            })}
          </Text>
        </Detail>
        <Detail label={t('finance.fields.status')}>
          <EntryStatusBadge status={entry.status} />
        </Detail>
      </DetailGrid>
    </Card>
  );
}
