import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { createCalendarQuery, entryList } from '../../../api/finance/queries';
import { useStoreQuery } from '../../../api/useStoreQuery';
import { usePermission } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { getErrorText } from '../../../components/errors';
import {
  AmountTile,
  AmountTileRow,
} from '../../../components/finance/AmountTile';
import { EntryRow } from '../../../components/finance/EntryRow';
import { ListHeader } from '../../../components/finance/ListHeader';
import { PagedList } from '../../../components/PagedList';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { getMonth } from '../../../domain/financeCalendar';
import { OUTSTANDING_STATUSES } from '../../../domain/financeEntries';
import type { FinanceEntryRead } from '../../../http/generated';
import { useFinanceEntries } from '../useFinanceEntries';
import { MonthCalendar } from './MonthCalendar';
import { UnconfirmedFinanceWrites } from './UnconfirmedFinanceWrites';

export function CalendarTab(): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDay } = useFormatter();
  const seesPayables = usePermission('finance.edit');
  const [day, setDay] = useState(getToday);
  const calendar = useStoreQuery(createCalendarQuery(getMonth(day)));
  const entries = useFinanceEntries(entryList, {
    status: OUTSTANDING_STATUSES,
    dueFrom: day,
    dueTo: day,
  });
  const month = formatDay(day, { month: 'long' });

  const firstId = entries.data?.at(0)?.id;
  const lastId = entries.data?.at(-1)?.id;
  const renderEntry = useCallback(
    (entry: FinanceEntryRead) => (
      <CardSegment
        $isFirst={entry.id === firstId}
        $isLast={entry.id === lastId}
      >
        <EntryRow entry={entry} hidesDueDate />
      </CardSegment>
    ),
    [firstId, lastId],
  );

  return (
    <PagedList
      hasDividers
      list={entries}
      renderItem={renderEntry}
      header={
        <ListHeader>
          <UnconfirmedFinanceWrites />
          <AmountTileRow>
            <AmountTile
              label={t('finance.receivable.remainingIn', { month })}
              cents={calendar.data?.receivableCents}
              color="success"
            />
            {seesPayables && (
              <AmountTile
                label={t('finance.payable.remainingIn', { month })}
                cents={calendar.data?.payableCents}
                color="error"
              />
            )}
          </AmountTileRow>
          <MonthCalendar
            selectedDay={day}
            dueDays={calendar.data?.days ?? []}
            onSelect={setDay}
          />
          {calendar.error && !calendar.data && entries.data ? (
            <Notice
              tone="neutral"
              text={getErrorText(t, calendar.error)}
              action={{ label: t('actions.retry'), onPress: calendar.refetch }}
            />
          ) : null}
          <Text variant="section" role="heading">
            {day === getToday()
              ? t('finance.calendar.dueToday')
              : t('finance.calendar.dueOn', {
                  day: formatDay(day, { month: 'long', day: 'numeric' }),
                })}
          </Text>
        </ListHeader>
      }
      emptyState={{
        icon: CalendarCheck,
        tone: 'neutral',
        title: t('finance.calendar.emptyTitle'),
        guidance: t('finance.calendar.emptyGuidance'),
      }}
    />
  );
}

/** One virtualized row's part of the card that holds the day's entries. */
const CardSegment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: 0 ${({ theme }) => theme.spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
  border-top-left-radius: ${({ theme, $isFirst }) =>
    $isFirst ? theme.radius.card : 0}px;
  border-top-right-radius: ${({ theme, $isFirst }) =>
    $isFirst ? theme.radius.card : 0}px;
  border-bottom-left-radius: ${({ theme, $isLast }) =>
    $isLast ? theme.radius.card : 0}px;
  border-bottom-right-radius: ${({ theme, $isLast }) =>
    $isLast ? theme.radius.card : 0}px;
`;
