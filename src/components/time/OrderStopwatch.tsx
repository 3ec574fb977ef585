import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunningEntry } from '../../api/timeEntries/hooks';
import { formatElapsedTime } from '../../domain/stopwatch';
import type { OrderSummary } from '../../http/generated';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeEntryOrder } from './describeEntryOrder';
import { EndTimeSheet } from './EndTimeSheet';
import { StopwatchCard } from './StopwatchCard';
import { useStopwatch } from './useStopwatch';

/** A stopwatch that runs on `order` can be stopped even when `canStart` is false. */
export function OrderStopwatch({
  order,
  canStart,
}: {
  order: OrderSummary;
  canStart: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const entry = useRunningEntry();
  const stopwatch = useStopwatch(entry);
  const isRunningHere = entry?.orderId === order.id;

  return (
    <>
      {isRunningHere && <StopwatchCard entry={entry} onStop={stopwatch.stop} />}
      {!isRunningHere && canStart && (
        <Card>
          <Row justify="space-between" isWrapping>
            <Text
              variant="figure"
              color="secondaryText"
              maxFontSizeMultiplier={1.5}
              aria-hidden
            >
              {formatElapsedTime(0)}
            </Text>
            <Button
              isCompact
              icon={Play}
              label={t('fieldWork.time.start')}
              accessibilityLabel={t('fieldWork.time.startStopwatch')}
              onPress={() => stopwatch.start(order)}
            />
          </Row>
          <Row>
            <Icon
              icon={Timer}
              color={entry ? 'warning' : 'secondaryText'}
              isSmall
            />
            <Text
              variant="secondary"
              color={entry ? 'warning' : 'secondaryText'}
            >
              {entry
                ? t('fieldWork.time.stopsOther', {
                    order: describeEntryOrder(entry, t),
                  })
                : t('fieldWork.time.startHint')}
            </Text>
          </Row>
        </Card>
      )}
      <EndTimeSheet {...stopwatch.endTimeSheet} />
    </>
  );
}
