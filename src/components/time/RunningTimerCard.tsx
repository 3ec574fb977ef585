import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunningEntry } from '../../api/timeEntries/hooks';
import type { TimeEntry } from '../../api/timeEntries/queries';
import { useAuthenticator, useStoreSelection } from '../../auth/session';
import { describeEntryOrder } from './describeEntryOrder';
import { EndTimeSheet } from './EndTimeSheet';
import { StopwatchCard } from './StopwatchCard';
import { useStopwatch } from './useStopwatch';

/** The user's running stopwatch, on Home. It renders nothing while none runs. */
export function RunningTimerCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const authenticator = useAuthenticator();
  const selection = useStoreSelection();
  const entry = useRunningEntry();
  const stopwatch = useStopwatch(entry);

  async function openOrder({ orderId, storeId }: TimeEntry): Promise<void> {
    if (!selection.isConsolidated && storeId !== selection.storeId) {
      await authenticator.selectStore(storeId);
    }
    navigation.navigate('OrderDetail', { orderId, tab: 'time' });
  }

  return (
    <>
      {entry && (
        <StopwatchCard
          entry={entry}
          onStop={stopwatch.stop}
          orderLink={
            entry.order
              ? {
                  label: describeEntryOrder(entry, t),
                  onPress: () => openOrder(entry),
                }
              : undefined
          }
        />
      )}
      <EndTimeSheet {...stopwatch.endTimeSheet} />
    </>
  );
}
