import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native/core';
import { useOrderTime } from '../../../api/timeEntries/hooks';
import type { TimeEntry } from '../../../api/timeEntries/queries';
import {
  useAccount,
  usePermission,
  useStoreSelection,
} from '../../../auth/session';
import { QueryView } from '../../../components/QueryView';
import { ReadOnlyNotice } from '../../../components/stores/ReadOnlyNotice';
import { OrderStopwatch } from '../../../components/time/OrderStopwatch';
import { TimeEntryRow } from '../../../components/time/TimeEntryRow';
import { TimeEntrySheet } from '../../../components/time/TimeEntrySheet';
import { TimeTotals } from '../../../components/time/TimeTotals';
import { EmptyState } from '../../../components/ui/EmptyState';
import {
  useContentPadding,
  useRefreshControl,
} from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Column } from '../../../components/ui/Stack';
import type { OrderDetail } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { useCanEditOrder } from '../useCanEditOrder';

export function TimeTab({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const { isConsolidated } = useStoreSelection();
  const canEditAll = usePermission('timeEntries.editAll');
  const canStart = useCanEditOrder(order);
  const query = useOrderTime(order.id);
  const sheet = useToggle();
  const [selectedEntry, setSelectedEntry] = useState<TimeEntry>();
  const time = query.data;

  function openSheet(entry?: TimeEntry): void {
    setSelectedEntry(entry);
    sheet.open();
  }

  function canCorrect(entry: TimeEntry): boolean {
    return (
      !isConsolidated &&
      entry.endedAt !== null &&
      (canEditAll || entry.userId === userId)
    );
  }

  return (
    <>
      <FlatList
        data={time?.items}
        keyExtractor={entry => entry.id}
        refreshControl={useRefreshControl(query.refetch)}
        contentContainerStyle={useContentPadding()}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <TimeEntryRow
            entry={item}
            onPress={canCorrect(item) ? () => openSheet(item) : undefined}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <ReadOnlyNotice storeId={order.storeId} />
            <OrderStopwatch order={order} canStart={canStart} />
            {time && !time.isPartial && time.totalMinutes > 0 && (
              <TimeTotals time={time} />
            )}
            <Section
              title={t('fieldWork.time.entries')}
              action={
                isConsolidated
                  ? undefined
                  : {
                      label: t('fieldWork.time.log'),
                      onPress: () => openSheet(),
                    }
              }
            />
          </Column>
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<Skeleton cardCount={2} lineCount={2} />}
          >
            {() => (
              <EmptyState
                icon={Timer}
                title={t('fieldWork.time.emptyTitle')}
                guidance={t(
                  canStart
                    ? 'fieldWork.time.emptyGuidance'
                    : 'fieldWork.time.emptyReadOnly',
                )}
              />
            )}
          </QueryView>
        }
      />
      <TimeEntrySheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        order={order}
        // After a conflict the list has the server's version, which a second save replaces.
        entry={
          time?.items.find(({ id }) => id === selectedEntry?.id) ??
          selectedEntry
        }
      />
    </>
  );
}

function Separator(): ReactNode {
  return <Gap />;
}

const Gap = styled.View`
  height: ${({ theme }) => theme.spacing.sm}px;
`;
