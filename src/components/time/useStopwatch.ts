import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  startStopwatchMutation,
  stopStopwatchMutation,
} from '../../api/timeEntries/mutations';
import type { TimeEntry } from '../../api/timeEntries/queries';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useAccount } from '../../auth/session';
import { getOrderLabel } from '../../domain/orders';
import { calculateMinutes, exceedsLimit } from '../../domain/stopwatch';
import type { OrderSummary } from '../../http/generated';
import { formatDuration } from '../../i18n/formatDuration';
import { useConnection } from '../../offline/contexts';
import { useToggle } from '../../state/useToggle';
import { useRunAction } from '../errors';
import { useToast } from '../ui/Toast';
import { describeEntryOrder } from './describeEntryOrder';
import type { EndTimeSheetProps } from './EndTimeSheet';

interface Stopwatch {
  start(order: OrderSummary): Promise<void>;
  stop(): Promise<void>;
  /** Both actions first ask, in this sheet, for the real end of an entry over the limit. */
  endTimeSheet: EndTimeSheetProps;
}

export function useStopwatch(runningEntry: TimeEntry | undefined): Stopwatch {
  const { t } = useTranslation();
  const account = useAccount();
  const { clock } = useConnection();
  const submitMutation = useSubmitMutation();
  const runAction = useRunAction();
  const showToast = useToast();
  const sheet = useToggle();
  const [overrun, setOverrun] = useState<{
    entry: TimeEntry;
    nextOrder?: OrderSummary;
  }>();
  const getCurrentInstant = (): string => clock.getCurrentTime().toISOString();

  async function submitStart(order: OrderSummary): Promise<void> {
    const { id, number, status, fault, totalCents, equipment } = order;
    await submitMutation(startStopwatchMutation, {
      orderLabel: getOrderLabel(order),
      entry: {
        id: createUuid(),
        orderId: id,
        order: { id, number, status, fault, totalCents, equipment },
        storeId: order.storeId,
        userId: account.id,
        userName: account.name,
        source: 'stopwatch',
        startedAt: getCurrentInstant(),
        endedAt: null,
        minutes: 0,
        needsReview: false,
      },
    });
  }

  async function submitStop(entry: TimeEntry, endedAt: string): Promise<void> {
    await submitMutation(stopStopwatchMutation, {
      entry,
      endedAt,
      orderLabel: describeEntryOrder(entry, t),
    });
    const duration = formatDuration(
      calculateMinutes(entry.startedAt, endedAt),
      t,
    );
    showToast({ text: t('fieldWork.time.logged', { duration }) });
  }

  function askForEndTime(entry: TimeEntry, nextOrder?: OrderSummary): void {
    setOverrun({ entry, nextOrder });
    sheet.open();
  }

  return {
    async start(order) {
      if (
        runningEntry &&
        exceedsLimit(runningEntry.startedAt, getCurrentInstant())
      ) {
        askForEndTime(runningEntry, order);
      } else {
        await runAction(() => submitStart(order));
      }
    },
    async stop() {
      if (!runningEntry) {
        return;
      }
      // The clock may have been set back since the start.
      const endedAt = new Date(
        Math.max(
          clock.getCurrentTime().getTime(),
          Date.parse(runningEntry.startedAt),
        ),
      ).toISOString();
      if (exceedsLimit(runningEntry.startedAt, endedAt)) {
        askForEndTime(runningEntry);
      } else {
        await runAction(() => submitStop(runningEntry, endedAt));
      }
    },
    endTimeSheet: {
      isOpen: sheet.isOpen,
      onClose: sheet.close,
      entry: overrun?.entry,
      async onSubmit(entry, endedAt) {
        await submitStop(entry, endedAt);
        sheet.close();
        const nextOrder = overrun?.nextOrder;
        if (nextOrder) {
          await runAction(() => submitStart(nextOrder));
        }
      },
    },
  };
}
