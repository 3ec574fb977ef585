import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import type {
  DashboardAttention,
  OverdueEntries,
} from '../../../http/generated';

export function NeedsAttention({
  attention,
}: {
  attention: DashboardAttention;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDateTime, formatRelativeDay } = useFormatter();
  const {
    lateOrders,
    unassignedOrders,
    waitingQuotes,
    overdueReceivables,
    overduePayables,
    lowStock,
  } = attention;
  if (Object.values(attention).every(item => item === null)) {
    return null;
  }

  const describeOverdue = ({
    remainingCents,
    oldestDueDate,
  }: OverdueEntries): string =>
    t('attention.overdueDetail', {
      amount: formatMoney(remainingCents),
      day: formatRelativeDay(oldestDueDate),
    });

  return (
    <Section title={t('attention.title')}>
      <RowCard>
        {lateOrders && (
          <ListRow
            leading={<IconTile icon={Clock} tone="danger" />}
            title={t('attention.late', { count: lateOrders.count })}
            subtitle={t('attention.oldest', {
              time: formatDateTime(lateOrders.oldestDueAt),
            })}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Orders',
                params: { attention: 'late' },
              })
            }
          />
        )}
        {unassignedOrders && (
          <ListRow
            leading={<IconTile icon={UserX} tone="info" />}
            title={t('attention.unassigned', { count: unassignedOrders.count })}
            subtitle={t('attention.oldest', {
              time: formatDateTime(unassignedOrders.oldestCreatedAt),
            })}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Orders',
                params: { attention: 'unassigned' },
              })
            }
          />
        )}
        {waitingQuotes && (
          <ListRow
            leading={<IconTile icon={FileText} tone="warning" />}
            title={t('attention.quotes', { count: waitingQuotes.count })}
            subtitle={t('attention.quotesDetail', {
              amount: formatMoney(waitingQuotes.totalCents),
              day: formatRelativeDay(waitingQuotes.nextExpiryDate),
            })}
            onPress={() => navigation.navigate('Quotes', { status: 'sent' })}
          />
        )}
        {overdueReceivables && (
          <ListRow
            leading={<IconTile icon={ArrowDownLeft} tone="success" />}
            title={t('attention.receivables', {
              count: overdueReceivables.count,
            })}
            subtitle={describeOverdue(overdueReceivables)}
            onPress={() =>
              navigation.navigate('Finance', {
                tab: 'receivables',
                status: 'overdue',
              })
            }
          />
        )}
        {overduePayables && (
          <ListRow
            leading={<IconTile icon={ArrowUpRight} tone="danger" />}
            title={t('attention.payables', { count: overduePayables.count })}
            subtitle={describeOverdue(overduePayables)}
            onPress={() =>
              navigation.navigate('Finance', {
                tab: 'payables',
                status: 'overdue',
              })
            }
          />
        )}
        {lowStock && (
          <ListRow
            leading={<IconTile icon={Package} tone="accent" />}
            title={t('attention.lowStock', { count: lowStock.count })}
            subtitle={
              lowStock.count > 1
                ? t('attention.andMore', {
                    name: lowStock.firstProductName,
                    more: lowStock.count - 1,
                  })
                : lowStock.firstProductName
            }
            onPress={() =>
              navigation.navigate('Stock', { isLowStockOnly: true })
            }
          />
        )}
      </RowCard>
    </Section>
  );
}
