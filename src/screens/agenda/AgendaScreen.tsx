import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useNextVisit, useWeekVisits } from '../../api/appointments/hooks';
import { usePermission, useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { PagedList } from '../../components/PagedList';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { getWeekStart, type Visit } from '../../domain/agenda';
import { capitalizeText } from '../../domain/texts';
import { TechnicianFilter } from './components/TechnicianFilter';
import { VisitListItem } from './components/VisitListItem';
import { WeekStrip } from './components/WeekStrip';

const VIEWS = ['day', 'week'] as const;
const DAY_FORMAT = { weekday: 'long', month: 'short', day: 'numeric' } as const;

type AgendaView = (typeof VIEWS)[number];

interface AgendaRow extends Visit {
  hasDayHeading?: boolean;
}

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runInStore = useRunInStore();
  const { isConsolidated } = useStoreSelection();
  const { getToday, formatDay, formatRelativeDay } = useFormatter();
  const canBook = usePermission('appointments.edit');
  const [view, setView] = useState<AgendaView>('day');
  // Null follows today, also across midnight.
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const [technicianId, setTechnicianId] = useState<string>();
  const today = getToday();
  const day = selectedDay ?? today;
  const week = useWeekVisits(getWeekStart(day));
  const { visit: nextVisit, isCurrent } = useNextVisit();

  const weekVisits = useMemo(
    () =>
      week.data?.filter(
        visit => !technicianId || visit.userId === technicianId,
      ),
    [week.data, technicianId],
  );
  const rows = useMemo<AgendaRow[] | undefined>(
    () =>
      view === 'day'
        ? weekVisits?.filter(visit => visit.day === day)
        : weekVisits?.map((visit, index) => ({
            ...visit,
            hasDayHeading: visit.day !== weekVisits[index - 1]?.day,
          })),
    [weekVisits, view, day],
  );

  const nextVisitId = nextVisit?.id;
  const canStep = isCurrent && !isConsolidated;
  const renderRow = useCallback(
    ({ hasDayHeading, ...visit }: AgendaRow) => (
      <Column gap="sm">
        {hasDayHeading && (
          <Text
            variant="value"
            role="heading"
            color={visit.day === today ? 'primary' : 'secondaryText'}
          >
            {capitalizeText(formatDay(visit.day, DAY_FORMAT))}
          </Text>
        )}
        <VisitListItem
          visit={visit}
          isNext={visit.id === nextVisitId}
          hasActions={visit.id === nextVisitId && canStep}
        />
      </Column>
    ),
    [formatDay, today, nextVisitId, canStep],
  );

  const changeDay = (value: string): void =>
    setSelectedDay(value === today ? null : value);
  const bookVisit = (): void =>
    runInStore(() =>
      navigation.navigate('NewAppointment', { day, technicianId }),
    );
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const periodName =
    view === 'day'
      ? capitalizeText(formatRelativeDay(day))
      : t('agenda.views.week');

  return (
    <AppScreen
      kind="tab"
      title={capitalizeText(
        formatDay(
          day,
          isThisYear ? { month: 'long' } : { month: 'short', year: 'numeric' },
        ),
      )}
      trailing={
        <ViewSwitch>
          <SegmentedControl<AgendaView>
            options={VIEWS.map(value => ({
              value,
              label: t(`agenda.views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </ViewSwitch>
      }
    >
      <PagedList
        list={{ ...week, data: rows, isLoadingMore: false, loadMore() {} }}
        renderItem={renderRow}
        header={
          <Column gap="xs">
            <WeekStrip
              day={day}
              isDaySelected={view === 'day'}
              visits={weekVisits ?? []}
              onChangeDay={changeDay}
              onPressDay={value => {
                changeDay(value);
                setView('day');
              }}
            />
            <Heading justify="space-between" isWrapping>
              <Text variant="section" role="heading">
                {rows?.length
                  ? `${periodName} · ${t('agenda.visitCount', {
                      count: rows.length,
                    })}`
                  : periodName}
              </Text>
              {canBook && (
                <TechnicianFilter
                  value={technicianId}
                  onChange={setTechnicianId}
                />
              )}
            </Heading>
          </Column>
        }
        emptyState={{
          icon: CalendarDays,
          title: t(`agenda.empty.${view}`),
          guidance: t(
            canBook
              ? 'agenda.empty.officeGuidance'
              : 'agenda.empty.technicianGuidance',
          ),
          action: canBook
            ? { label: t('agenda.book'), onPress: bookVisit }
            : undefined,
        }}
      />
      {canBook && (
        <FloatingActionButton label={t('agenda.book')} onPress={bookVisit} />
      )}
    </AppScreen>
  );
}

const ViewSwitch = styled.View`
  min-width: 140px;
  max-width: 55%;
`;

const Heading = styled(Row)`
  align-content: center;
  min-height: ${({ theme }) => theme.size.target}px;
`;
