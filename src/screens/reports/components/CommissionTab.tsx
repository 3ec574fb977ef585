import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { createCommissionQuery } from '../../../api/reports/queries';
import { saleList } from '../../../api/sales/queries';
import { usePagedList } from '../../../api/usePagedList';
import { useStoreQuery } from '../../../api/useStoreQuery';
import { useAccount } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { renderSaleListItem } from '../../../components/finance/SaleListItem';
import { PagedList } from '../../../components/PagedList';
import { SummaryCard } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { getFirstDay, getPeriodRange } from '../../../domain/financeCalendar';
import type { CommissionReport } from '../../../http/generated';
import { MonthStepper, type MonthControl } from './MonthStepper';
import { SummaryFigure } from './SummaryFigure';

export function CommissionTab({
  month,
  onChangeMonth,
}: MonthControl): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useStoreQuery(createCommissionQuery(month));
  const [dateFrom, dateTo] = getPeriodRange('thisMonth', getFirstDay(month));
  const sales = usePagedList(saleList, {
    sellerId: account.id,
    dateFrom,
    dateTo,
  });

  // Without the totals the tab shows one loading or error state, not one per request.
  const list = {
    ...sales,
    data: query.data && sales.data,
    error: query.error ?? sales.error,
    refetch: () => Promise.all([query.refetch(), sales.refetch()]),
  };
  return (
    <PagedList
      list={list}
      renderItem={renderSaleListItem}
      header={
        <Column gap="md">
          <MonthStepper month={month} onChangeMonth={onChangeMonth} />
          <Column gap="sm">
            {query.data && <CommissionSummary report={query.data} />}
            {query.data && <Section title={t('reports.commissionSales')} />}
          </Column>
        </Column>
      }
      emptyState={{
        icon: HandCoins,
        title: t('reports.noCommissionTitle'),
        guidance: t('reports.noCommissionGuidance'),
      }}
    />
  );
}

function CommissionSummary({
  report,
}: {
  report: Omit<CommissionReport, 'sales'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const rates =
    report.rates.length > 0
      ? report.rates
      : [{ commissionPct: report.currentPct, salesCents: 0 }];
  const isRateChanged = rates.some(
    rate => rate.commissionPct !== report.currentPct,
  );
  return (
    <SummaryCard>
      <Text variant="secondary" color="onSummary">
        {t('reports.ownCommission')}
      </Text>
      <SummaryFigure cents={report.commissionCents} />
      <Column>
        {rates.map(({ commissionPct, salesCents }) => (
          <Text key={commissionPct} color="onSummary">
            {t('reports.commissionRate', {
              percent: formatQuantity(commissionPct),
              amount: formatMoney(salesCents),
            })}
          </Text>
        ))}
        {isRateChanged && (
          <Text variant="secondary" color="onSummary">
            {t('reports.currentRate', {
              percent: formatQuantity(report.currentPct),
            })}
          </Text>
        )}
      </Column>
      {report.allStoresCommissionCents !== report.commissionCents && (
        <AllStoresRow justify="space-between" isWrapping>
          <Text variant="secondary" color="onSummary">
            {t('reports.allStoresCommission')}
          </Text>
          <Text variant="value" color="onSummary">
            {formatMoney(report.allStoresCommissionCents)}
          </Text>
        </AllStoresRow>
      )}
    </SummaryCard>
  );
}

const AllStoresRow = styled(Row)`
  padding-top: ${({ theme }) => theme.spacing.sm}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.summaryTrack};
`;
