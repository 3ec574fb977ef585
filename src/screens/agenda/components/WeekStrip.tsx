import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native/core';
import { useFormatter } from '../../../auth/useFormatter';
import { DateDialog } from '../../../components/form/DateDialog';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { WeekCard, WeekRow } from '../../../components/ui/WeekGrid';
import {
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDays,
  type Visit,
} from '../../../domain/agenda';
import { addDays, getLocalDay, getLocalInstant } from '../../../domain/dates';
import { useToggle } from '../../../state/useToggle';

const NOON = 12;
const MAX_DOT_COUNT = 3;
// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.3;

interface WeekStripProps {
  day: string;
  /** False in the week view, where no single day is selected. */
  isDaySelected: boolean;
  visits: Visit[];
  onChangeDay(day: string): void;
  onPressDay(day: string): void;
}

export function WeekStrip({
  day,
  isDaySelected,
  visits,
  onChangeDay,
  onPressDay,
}: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, getToday, timeZone } = useFormatter();
  const dialog = useToggle();
  const today = getToday();
  const weekStart = getWeekStart(day);
  const rangeText = [weekStart, addDays(weekStart, DAYS_PER_WEEK - 1)]
    .map(rangeDay => formatDay(rangeDay, { month: 'short', day: 'numeric' }))
    .join(' – ');
  return (
    <WeekCard>
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('agenda.previousWeek')}
          onPress={() => onChangeDay(addDays(day, -DAYS_PER_WEEK))}
        />
        <RangeTarget
          aria-label={`${t('agenda.goToDate')}: ${rangeText}`}
          onPress={dialog.open}
        >
          <Text variant="action" align="center">
            {rangeText}
          </Text>
        </RangeTarget>
        {weekStart !== getWeekStart(today) && (
          <Button
            variant="link"
            label={t('dates.today')}
            onPress={() => onChangeDay(today)}
          />
        )}
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('agenda.nextWeek')}
          onPress={() => onChangeDay(addDays(day, DAYS_PER_WEEK))}
        />
      </Row>
      <WeekRow>
        {listWeekDays(weekStart).map(weekDay => (
          <DayCell
            key={weekDay}
            day={weekDay}
            isToday={weekDay === today}
            isSelected={isDaySelected && weekDay === day}
            visitCount={visits.filter(visit => visit.day === weekDay).length}
            onPress={() => onPressDay(weekDay)}
          />
        ))}
      </WeekRow>
      {dialog.isOpen && (
        <DateDialog
          mode="date"
          title={t('agenda.goToDate')}
          timeZone={timeZone}
          value={getLocalInstant(day, NOON, timeZone)}
          onCancel={dialog.close}
          onConfirm={date => {
            dialog.close();
            onChangeDay(getLocalDay(date, timeZone));
          }}
        />
      )}
    </WeekCard>
  );
}

interface DayCellProps {
  day: string;
  isToday: boolean;
  isSelected: boolean;
  visitCount: number;
  onPress(): void;
}

function DayCell({
  day,
  isToday,
  isSelected,
  visitCount,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatter();
  const dayName = formatDay(day, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  const todayColor = isToday ? 'info' : undefined;
  const todayFill = isToday ? colors.selectedFill : undefined;
  const color = isSelected ? 'onPrimary' : todayColor;
  return (
    <DayTarget
      aria-label={
        visitCount > 0
          ? `${dayName}, ${t('agenda.visitCount', { count: visitCount })}`
          : dayName
      }
      aria-selected={isSelected}
      style={{ backgroundColor: isSelected ? colors.primary : todayFill }}
      onPress={onPress}
    >
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDay(day, { weekday: 'short' }).replace('.', '')}
      </Text>
      <Text
        variant="section"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDay(day, { day: 'numeric' })}
      </Text>
      <Dots>
        {Array.from(
          { length: Math.min(visitCount, MAX_DOT_COUNT) },
          (_dot, index) => (
            <Dot
              key={index}
              style={{
                backgroundColor: isSelected ? colors.onPrimary : colors.primary,
              }}
            />
          ),
        )}
      </Dots>
    </DayTarget>
  );
}

const RangeTarget = styled(Touchable)`
  flex: 1;
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
`;

const DayTarget = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: 6px 0;
  border-radius: ${({ theme }) => theme.radius.field}px;
`;

const Dots = styled.View`
  flex-direction: row;
  height: 5px;
  gap: 3px;
`;

const Dot = styled.View`
  width: 5px;
  height: 5px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;
