import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeEntry } from '../../api/timeEntries/queries';
import { useFormatter } from '../../auth/useFormatter';
import { formatDuration } from '../../i18n/formatDuration';
import { PendingBadge } from '../StatusBadge';
import { Badge } from '../ui/Badge';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function TimeEntryRow({
  entry,
  onPress,
}: {
  entry: TimeEntry;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatter(entry.storeId);
  const start = formatDateTime(entry.startedAt);
  return (
    <RowCard>
      <ListRow
        title={
          entry.endedAt ? `${start} – ${formatTime(entry.endedAt)}` : start
        }
        subtitle={`${entry.userName} · ${t(
          `fieldWork.time.source.${entry.source}`,
        )}`}
        onPress={onPress}
        trailing={
          <Column align="flex-end" gap="xs">
            {entry.endedAt ? (
              <Text variant="value">{formatDuration(entry.minutes, t)}</Text>
            ) : (
              <Badge tone="info" label={t('fieldWork.time.running')} />
            )}
            {entry.needsReview && (
              <Badge tone="warning" label={t('fieldWork.time.needsReview')} />
            )}
            {entry.isPending && <PendingBadge />}
          </Column>
        }
      />
    </RowCard>
  );
}
