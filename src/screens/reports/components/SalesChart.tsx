import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-gifted-charts';
import styled, { useTheme } from 'styled-components/native/core';
import { useFormatter } from '../../../auth/useFormatter';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Divider, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { PeriodFigures } from '../../../http/generated';
import { formatDayRange } from '../reportTexts';

const CHART_HEIGHT = 120;
const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.68;
// A period with no revenue, or a negative one, keeps a visible stub.
const MIN_BAR_RATIO = 0.03;

/** Revenue per period. The arrows reach the same figures as the bars, which are too narrow for a thumb. */
export function SalesChart({
  periods,
}: {
  periods: PeriodFigures[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const revenues = periods.map(period => period.revenueCents);
  const bestIndex = revenues.indexOf(Math.max(...revenues));
  const [chosenIndex, setChosenIndex] = useState<number>();
  const [width, setWidth] = useState(0);
  const selectedIndex = chosenIndex ?? bestIndex;
  const selected = periods[selectedIndex];
  const maxValue = Math.max(...revenues, 1);
  const slotWidth = width / periods.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const barGap = slotWidth - barWidth;
  const moveSelection = (step: number): void =>
    setChosenIndex((selectedIndex + step + periods.length) % periods.length);
  const axisDays = new Set([periods[0]?.dateFrom, periods.at(-1)?.dateTo]);

  function getBarColor(revenueCents: number, index: number): string {
    if (revenueCents < 0) {
      return colors.error;
    }
    if (index === selectedIndex) {
      return colors.primary;
    }
    return revenueCents === 0 ? colors.skeleton : colors.selectedBorder;
  }

  return (
    <Card>
      {selected && (
        <Row gap="xs">
          <Column isFlexible accessible aria-live="polite">
            <Text variant="label">
              {[
                formatDayRange(formatter, selected),
                selected.saleCount > 0 &&
                  t('reports.saleCount', { count: selected.saleCount }),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="barTitle">
              {formatter.formatMoney(selected.revenueCents)}
            </Text>
          </Column>
          <IconButton
            icon={ChevronLeft}
            variant="neutral"
            label={t('reports.previousBar')}
            onPress={() => moveSelection(-1)}
          />
          <IconButton
            icon={ChevronRight}
            variant="neutral"
            label={t('reports.nextBar')}
            onPress={() => moveSelection(1)}
          />
        </Row>
      )}
      <Column aria-hidden>
        <Plot
          style={{ paddingLeft: barGap / 2 }}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <BarChart
              data={revenues.map((revenueCents, index) => ({
                value: Math.max(revenueCents, maxValue * MIN_BAR_RATIO),
                frontColor: getBarColor(revenueCents, index),
                onPress: () => setChosenIndex(index),
              }))}
              width={width}
              height={CHART_HEIGHT}
              maxValue={maxValue}
              noOfSections={3}
              barWidth={barWidth}
              spacing={barGap}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={4}
              barBorderTopRightRadius={4}
              rulesType="solid"
              rulesColor={colors.divider}
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisThickness={0}
              disableScroll
            />
          )}
        </Plot>
        <Divider />
        <Axis justify="space-between">
          {[...axisDays].map(
            day =>
              day && (
                <Text key={day} variant="label">
                  {formatter.formatDay(day, { month: 'short', day: 'numeric' })}
                </Text>
              ),
          )}
        </Axis>
      </Column>
    </Card>
  );
}

// Clips the space that the library reserves for its own axis labels.
const Plot = styled.View`
  height: ${CHART_HEIGHT}px;
  overflow: hidden;
`;

const Axis = styled(Row)`
  padding-top: ${({ theme }) => theme.spacing.xs}px;
`;
