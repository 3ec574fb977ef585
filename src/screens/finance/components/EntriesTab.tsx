import { useFocusEffect } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entryHistoryList, entryList } from '../../../api/finance/queries';
import { useFormatter } from '../../../auth/useFormatter';
import {
  FilterBar,
  FilterChip,
  useSearch,
} from '../../../components/FilterBar';
import { renderEntryCard } from '../../../components/finance/EntryRow';
import { EntryTotals } from '../../../components/finance/EntryTotals';
import { ListHeader } from '../../../components/finance/ListHeader';
import { PeriodChip } from '../../../components/finance/PeriodChip';
import { PagedList } from '../../../components/PagedList';
import { getPeriodRange, type Period } from '../../../domain/financeCalendar';
import { OUTSTANDING_STATUSES } from '../../../domain/financeEntries';
import type { EntryKind, EntryStatus } from '../../../http/generated';
import { useFinanceEntries } from '../useFinanceEntries';
import { UnconfirmedFinanceWrites } from './UnconfirmedFinanceWrites';

type StatusView = EntryStatus | 'outstanding';

const STATUS_VIEWS: StatusView[] = [
  'outstanding',
  'overdue',
  'open',
  'partial',
  'paid',
  'void',
];
const PERIODS: Period[] = ['today', 'thisMonth', 'nextMonth', 'lastMonth'];

interface EntriesTabProps {
  kind: EntryKind;
  initialStatus?: EntryStatus;
  onFocus(kind: EntryKind): void;
  /** Undefined if the role may not create entries. */
  onCreate?(): void;
}

export function EntriesTab({
  kind,
  initialStatus,
  onFocus,
  onCreate,
}: EntriesTabProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatter();
  const search = useSearch();
  const [view, setView] = useState<StatusView | undefined>(
    initialStatus ?? 'outstanding',
  );
  const [period, setPeriod] = useState<Period>();
  useFocusEffect(useCallback(() => onFocus(kind), [onFocus, kind]));

  const statuses =
    view === 'outstanding' ? OUTSTANDING_STATUSES : view && [view];
  const [dueFrom, dueTo] = period ? getPeriodRange(period, getToday()) : [];
  const filter = {
    kind,
    status: statuses,
    dueFrom,
    dueTo,
    search: search.text || undefined,
  };
  const isHistory = view === undefined || view === 'paid' || view === 'void';
  const entries = useFinanceEntries(
    isHistory ? entryHistoryList : entryList,
    filter,
  );
  const isFiltered = Boolean(
    search.text || period || (view && view !== 'outstanding'),
  );

  function clearFilters(): void {
    search.clear();
    setView('outstanding');
    setPeriod(undefined);
  }

  return (
    <>
      <FilterBar search={search} placeholder={t('finance.searchPlaceholder')}>
        <FilterChip<StatusView>
          label={t('finance.fields.status')}
          anyLabel={t('finance.anyStatus')}
          options={STATUS_VIEWS.map(value => ({
            value,
            label: t(`finance.status.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        <PeriodChip
          label={t('finance.fields.due')}
          periods={PERIODS}
          value={period}
          onChange={setPeriod}
        />
      </FilterBar>
      <PagedList
        list={entries}
        renderItem={renderEntryCard}
        header={
          <ListHeader>
            <UnconfirmedFinanceWrites />
            {Boolean(entries.data?.length) && <EntryTotals filter={filter} />}
          </ListHeader>
        }
        onClearFilters={isFiltered ? clearFilters : undefined}
        emptyState={{
          icon: Wallet,
          title: t(`finance.${kind}.emptyTitle`),
          guidance: t(`finance.${kind}.emptyGuidance`),
          action: onCreate && {
            label: t(`finance.${kind}.add`),
            onPress: onCreate,
          },
        }}
      />
    </>
  );
}
