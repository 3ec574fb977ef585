import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSalesReportQuery } from '../../../api/reports/queries';
import { useStoreQuery } from '../../../api/useStoreQuery';
import { usePermission } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { AmountRow } from '../../../components/finance/AmountRow';
import { QueryView } from '../../../components/QueryView';
import { Avatar } from '../../../components/ui/Avatar';
import { RowCard, SummaryCard } from '../../../components/ui/Card';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import {
  chooseInterval,
  getPresetRange,
  REPORT_PRESETS,
  type DayRange,
  type ReportPreset,
} from '../../../domain/reportPeriods';
import type { SalesReport, SellerFigures } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { formatDayRange } from '../reportTexts';
import { RangeForm } from './RangeForm';
import { SalesChart } from './SalesChart';
import { SummaryFigure } from './SummaryFigure';

export function SalesTab(): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatter();
  const canViewAll = usePermission('sales.viewAll');
  const sheet = useToggle();
  const [period, setPeriod] = useState<ReportPreset | DayRange>('thisMonth');
  const [seller, setSeller] = useState<SellerFigures>();
  const range =
    typeof period === 'string' ? getPresetRange(period, getToday()) : period;
  const filter = {
    ...range,
    interval: chooseInterval(range),
    sellerId: seller?.sellerId,
  };
  const query = useStoreQuery(createSalesReportQuery(filter));

  return (
    <>
      <ChipRow>
        {REPORT_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`reports.presets.${preset}`)}
            isSelected={period === preset}
            onPress={() => setPeriod(preset)}
          />
        ))}
        <Chip
          label={t('reports.customPeriod')}
          trailingIcon={ChevronDown}
          isSelected={typeof period !== 'string'}
          onPress={sheet.open}
        />
      </ChipRow>
      <ScrollContent key={seller?.sellerId} onRefresh={query.refetch}>
        {seller && (
          <Notice
            tone="info"
            icon={User}
            text={t('reports.sellerFilter', { name: seller.sellerName })}
            action={{
              label: t('reports.showEveryone'),
              onPress: () => setSeller(undefined),
            }}
          />
        )}
        <QueryView
          query={query}
          skeleton={<Skeleton cardCount={3} lineCount={4} />}
        >
          {report => (
            <>
              <SalesSummary
                report={report}
                title={t(canViewAll ? 'reports.revenue' : 'reports.ownSales')}
              />
              {report.sellers.length === 0 ? (
                <EmptyState
                  icon={ChartColumn}
                  title={t('reports.noSalesTitle')}
                  guidance={t('reports.noSalesGuidance')}
                />
              ) : (
                <SalesChart
                  key={JSON.stringify(filter)}
                  periods={report.periods}
                />
              )}
              {canViewAll && report.sellers.length > 0 && (
                <SellerList
                  sellers={report.sellers}
                  onSelect={seller ? undefined : setSeller}
                />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('reports.choosePeriod')}
      >
        <RangeForm
          range={range}
          onSubmit={value => {
            setPeriod(value);
            sheet.close();
          }}
        />
      </Sheet>
    </>
  );
}

function SalesSummary({
  report,
  title,
}: {
  report: SalesReport;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { saleCount, averageTicketCents } = report;
  return (
    <SummaryCard>
      <Text variant="secondary" color="onSummary">
        {`${title} · ${formatDayRange(formatter, report)}`}
      </Text>
      <SummaryFigure cents={report.revenueCents} />
      <Row justify="space-between" isWrapping>
        <Text variant="secondary" color="onSummary">
          {saleCount > 0
            ? t('reports.saleCount', { count: saleCount })
            : t('reports.noSales')}
        </Text>
        <Text variant="secondary" color="onSummary">
          {t('reports.averageTicket', {
            amount:
              averageTicketCents === null
                ? '—'
                : formatter.formatMoney(averageTicketCents),
          })}
        </Text>
      </Row>
    </SummaryCard>
  );
}

function SellerList({
  sellers,
  onSelect,
}: {
  sellers: SellerFigures[];
  onSelect?(seller: SellerFigures): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Section title={t('reports.bySeller')}>
      <RowCard>
        {sellers.map(seller => (
          <AmountRow
            key={seller.sellerId}
            title={seller.sellerName}
            subtitle={[
              seller.saleCount > 0
                ? t('reports.saleCount', { count: seller.saleCount })
                : t('reports.noSales'),
              t('reports.sellerCommission', {
                amount: formatMoney(seller.commissionCents),
              }),
            ].join('\n')}
            leading={<Avatar name={seller.sellerName} />}
            cents={seller.revenueCents}
            onPress={onSelect && (() => onSelect(seller))}
          />
        ))}
      </RowCard>
    </Section>
  );
}
