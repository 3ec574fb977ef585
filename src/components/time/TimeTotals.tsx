import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderTime } from '../../api/timeEntries/hooks';
import { formatDuration } from '../../i18n/formatDuration';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function TimeTotals({ time }: { time: OrderTime }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="section" role="heading">
          {t('fieldWork.time.total')}
        </Text>
        <Text variant="barTitle">{formatDuration(time.totalMinutes, t)}</Text>
      </Row>
      <Divider />
      {time.totals.map(({ userId, userName, minutes }) => (
        <Row key={userId}>
          <Avatar name={userName} size={26} />
          <Text isFlexible>{userName}</Text>
          <Text variant="value">{formatDuration(minutes, t)}</Text>
        </Row>
      ))}
    </Card>
  );
}
