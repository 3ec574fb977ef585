import { useNavigation } from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../../auth/useFormatter';
import { Badge } from '../../../components/ui/Badge';
import { SummaryCard } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type {
  Dashboard,
  DashboardSales,
  DayRevenue,
} from '../../../http/generated';

const MAX_BAR_HEIGHT = 38;
const MIN_BAR_HEIGHT = 4;

export function RevenueCard({
  dashboard,
  sales,
}: {
  dashboard: Dashboard;
  sales: DashboardSales;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay, getToday } = useFormatter();
  const { date, scope, goal } = dashboard;
  const { changePct } = sales;
  const month = formatDay(date, { month: 'long' });
  // Offline, the cached figures can be those of an earlier day.
  const title =
    date === getToday()
      ? t(`home.revenueToday.${scope}`)
      : t(`home.revenueOn.${scope}`, {
          day: formatDay(date, { month: 'short', day: 'numeric' }),
        });

  return (
    <Touchable onPress={() => navigation.navigate('Reports')}>
      <SummaryCard>
        <Row justify="space-between" isWrapping>
          <Text variant="secondary" color="onSummary">
            {title}
          </Text>
          {changePct !== null && (
            <Badge
              tone={changePct < 0 ? 'danger' : 'success'}
              icon={changePct < 0 ? TrendingDown : TrendingUp}
              label={t('home.change', {
                percent: `${changePct < 0 ? '−' : ''}${Math.abs(changePct)}`,
                weekday: formatDay(date, { weekday: 'long' }),
              })}
            />
          )}
        </Row>
        <Row justify="space-between" align="flex-end">
          <Text
            variant="figure"
            color="onSummary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(sales.revenueCents)}
          </Text>
          <WeekBars days={sales.days} />
        </Row>
        {goal && (
          <ProgressBar
            color="onSummary"
            progress={goal.progressPct / 100}
            label={t('home.goal', { month })}
          />
        )}
        <Row justify="space-between" isWrapping>
          <Text variant="secondary" color="onSummary">
            {goal
              ? t('home.goalProgress', { percent: goal.progressPct, month })
              : t('home.monthSoFar')}
          </Text>
          <Text variant="action" color="onSummary">
            {goal
              ? t('home.goalAmounts', {
                  achieved: formatMoney(goal.achievedCents),
                  target: formatMoney(goal.targetCents),
                })
              : formatMoney(sales.monthRevenueCents)}
          </Text>
        </Row>
      </SummaryCard>
    </Touchable>
  );
}

function WeekBars({ days }: { days: DayRevenue[] }): ReactNode {
  const maxCents = Math.max(...days.map(day => day.revenueCents), 1);
  return (
    <Row gap="xs" align="flex-end" aria-hidden>
      {days.map(({ date, revenueCents }, index) => (
        <Bar
          key={date}
          $isToday={index === days.length - 1}
          style={{
            height: Math.max(
              (revenueCents / maxCents) * MAX_BAR_HEIGHT,
              MIN_BAR_HEIGHT,
            ),
          }}
        />
      ))}
    </Row>
  );
}

const Bar = styled.View<{ $isToday: boolean }>`
  width: 8px;
  border-radius: 3px;
  background-color: ${({ theme, $isToday }) =>
    theme.colors[$isToday ? 'onSummary' : 'summaryTrack']};
`;
