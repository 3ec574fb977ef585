import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import type { TimeEntry } from '../../api/timeEntries/queries';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { getLocalDay } from '../../domain/dates';
import { Button } from '../ui/Button';
import { SummaryCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ElapsedTime } from './ElapsedTime';

interface StopwatchCardProps {
  entry: TimeEntry;
  onStop(): unknown;
  /** Names the entry's order and opens it. */
  orderLink?: { label: string; onPress(): void };
}

export function StopwatchCard({
  entry,
  onStop,
  orderLink,
}: StopwatchCardProps): ReactNode {
  const { t } = useTranslation();
  const { isConsolidated } = useStoreSelection();
  const { formatTime, formatDateTime, getToday, timeZone } = useFormatter(
    entry.storeId,
  );
  const isFromToday = getLocalDay(entry.startedAt, timeZone) === getToday();
  const time = (isFromToday ? formatTime : formatDateTime)(entry.startedAt);

  const caption = (
    <Row>
      <Icon icon={Timer} color="onSummary" isSmall />
      <Text variant="secondary" color="onSummary" numberOfLines={2}>
        {orderLink
          ? t('fieldWork.time.orderSince', { order: orderLink.label, time })
          : t('fieldWork.time.runningSince', { time })}
      </Text>
    </Row>
  );

  return (
    <SummaryCard>
      <Row justify="space-between" isWrapping>
        <ElapsedTime startedAt={entry.startedAt} />
        {!isConsolidated && (
          <Button
            variant="onSummary"
            isCompact
            icon={Square}
            label={t('fieldWork.time.stop')}
            accessibilityLabel={t('fieldWork.time.stopStopwatch')}
            onPress={onStop}
          />
        )}
      </Row>
      {orderLink ? (
        <LinkTarget onPress={orderLink.onPress}>{caption}</LinkTarget>
      ) : (
        caption
      )}
    </SummaryCard>
  );
}

// The negative margins keep the 44-point target from making the card taller.
const LinkTarget = styled(Touchable)`
  min-height: ${({ theme }) => theme.size.target}px;
  margin-top: -${({ theme }) => theme.spacing.sm}px;
  margin-bottom: -${({ theme }) => theme.spacing.md}px;
  justify-content: center;
`;
