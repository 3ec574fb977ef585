import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../../auth/useFormatter';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { WeekCard, WeekRow } from '../../../components/ui/WeekGrid';
import {
  addMonths,
  getFirstDay,
  getMonth,
  listCalendarWeeks,
} from '../../../domain/financeCalendar';
import { capitalizeText } from '../../../domain/texts';
import type { FinanceCalendarDay } from '../../../http/generated';
import type { ColorName } from '../../../theme/themes';

interface MonthCalendarProps {
  /** Its month is the one shown. */
  selectedDay: string;
  dueDays: FinanceCalendarDay[];
  onSelect(day: string): void;
}

export function MonthCalendar({
  selectedDay,
  dueDays,
  onSelect,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, getToday } = useFormatter();
  const today = getToday();
  const month = getMonth(selectedDay);
  const weeks = listCalendarWeeks(month);
  const title = formatDay(selectedDay, { month: 'long', year: 'numeric' });

  function stepMonth(step: 1 | -1): void {
    const nextMonth = addMonths(month, step);
    onSelect(nextMonth === getMonth(today) ? today : getFirstDay(nextMonth));
  }

  return (
    <WeekCard>
      <Heading>
        <Text variant="section" role="heading" isFlexible>
          {capitalizeText(title)}
        </Text>
        {month !== getMonth(today) && (
          <Button
            variant="link"
            label={t('dates.today')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('finance.calendar.previousMonth')}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('finance.calendar.nextMonth')}
          onPress={() => stepMonth(1)}
        />
      </Heading>
      <WeekRow aria-hidden>
        {weeks[0]?.map(day => (
          <Text key={day} variant="label" align="center" isFlexible>
            {formatDay(day, { weekday: 'narrow' })}
          </Text>
        ))}
      </WeekRow>
      {weeks.map(week => (
        <WeekRow key={week[0]}>
          {week.map(day =>
            getMonth(day) === month ? (
              <DayCell
                key={day}
                day={day}
                due={dueDays.find(({ date }) => date === day)}
                isToday={day === today}
                isSelected={day === selectedDay}
                onPress={() => onSelect(day)}
              />
            ) : (
              <EmptyCell key={day} />
            ),
          )}
        </WeekRow>
      ))}
    </WeekCard>
  );
}

interface DayCellProps {
  day: string;
  due: FinanceCalendarDay | undefined;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

function DayCell({
  day,
  due,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatter();
  const label = [
    formatDay(day, { month: 'long', day: 'numeric' }),
    due?.receivableCents &&
      `${t('finance.receivable.remaining')} ${formatMoney(
        due.receivableCents,
      )}`,
    due?.payableCents &&
      `${t('finance.payable.remaining')} ${formatMoney(due.payableCents)}`,
    due?.hasOverdue && t('finance.status.overdue'),
  ]
    .filter(Boolean)
    .join(', ');
  const getInk = (color: ColorName): ColorName =>
    isSelected ? 'onPrimary' : color;
  return (
    <Cell
      aria-label={label}
      aria-selected={isSelected}
      $isSelected={isSelected}
      $isToday={isToday}
      onPress={onPress}
    >
      <Text
        color={getInk(due?.hasOverdue ? 'error' : 'text')}
        maxFontSizeMultiplier={1.5}
      >
        {formatDay(day, { day: 'numeric' })}
      </Text>
      <Dots>
        {Boolean(due?.receivableCents) && <Dot $color={getInk('success')} />}
        {Boolean(due?.payableCents) && <Dot $color={getInk('error')} />}
      </Dots>
    </Cell>
  );
}

const DOT_SIZE = 5;

const Heading = styled(Row)`
  gap: 0;
  padding: ${({ theme }) => theme.spacing.sm}px;
  padding-left: ${({ theme }) => theme.spacing.lg}px;
  padding-bottom: 0;
`;

const EmptyCell = styled.View`
  flex: 1;
`;

const Cell = styled(Touchable)<{ $isSelected: boolean; $isToday: boolean }>`
  flex: 1;
  min-height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  ${({ theme, $isToday }) =>
    $isToday && `background-color: ${theme.colors.selectedFill};`}
  ${({ theme, $isSelected }) =>
    $isSelected && `background-color: ${theme.colors.primary};`}
`;

const Dots = styled.View`
  flex-direction: row;
  height: ${DOT_SIZE}px;
  gap: 3px;
`;

const Dot = styled.View<{ $color: ColorName }>`
  width: ${DOT_SIZE}px;
  height: ${DOT_SIZE}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
