import { useCallback, useMemo } from 'react';
import { useStoreSelection } from '../auth/session';
import { ApiError } from '../http/ApiError';
import {
  useConnection,
  useOfflineStore,
  useQueueEntries,
} from '../offline/contexts';
import type { QueueEntry } from '../offline/mutation';
import type { MutationQueue } from '../offline/MutationQueue';
import type { Observable } from '../state/Observable';
import type { MutationDefinition } from './definitions';

const RESULT_TIMEOUT_MS = 3000;

export type SubmitOutcome = 'synced' | 'queued';

export type SubmitMutation = <Payload, Result, Current>(
  definition: MutationDefinition<Payload, Result, Current>,
  payload: NoInfer<Payload>,
) => Promise<SubmitOutcome>;

/**
 * Stores a write in the queue. Online, it waits up to 3 s for the result. A refusal within that
 * time leaves the queue and rejects with `ApiError`, since the form still holds the input.
 */
export function useSubmitMutation(): SubmitMutation {
  const { queue } = useOfflineStore();
  const { clock, connectivity } = useConnection();
  const { storeId } = useStoreSelection();

  return useCallback(
    async (definition, payload) => {
      const id = await queue.enqueue({
        storeId,
        type: definition.type,
        lane: definition.lane ?? 'default',
        payload,
        occurredAt: clock.getCurrentTime().toISOString(),
        ...definition.getDependencies(payload),
      });
      if (definition.lane === 'upload') {
        return 'queued';
      }
      const entry = await waitForResult(queue, connectivity.isOnline, id);
      if (entry?.state === 'conflict' || entry?.state === 'rejected') {
        await queue.remove(id);
        throw new ApiError(entry.problem);
      }
      return entry ? 'queued' : 'synced';
    },
    [queue, clock, connectivity, storeId],
  );
}

/** The mutations that screens apply over the cache: a failed one keeps the server's version. */
export function usePendingMutations(): QueueEntry[] {
  const entries = useQueueEntries();
  const { storeId, isConsolidated } = useStoreSelection();
  return useMemo(
    () =>
      entries.filter(
        entry =>
          entry.state === 'pending' &&
          (isConsolidated || entry.storeId === storeId),
      ),
    [entries, storeId, isConsolidated],
  );
}

export function isMutationOf<Payload, Result, Current>(
  entry: QueueEntry,
  definition: MutationDefinition<Payload, Result, Current>,
): entry is QueueEntry<Payload> {
  return entry.type === definition.type;
}

/** Resolves with the mutation's entry, or with undefined once it has synced. */
function waitForResult(
  queue: MutationQueue,
  isOnline: Observable<boolean>,
  id: string,
): Promise<QueueEntry | undefined> {
  return new Promise(resolve => {
    const findEntry = (): QueueEntry | undefined =>
      queue.entries.getValue().find(entry => entry.id === id);
    const timer = setTimeout(finishWaiting, RESULT_TIMEOUT_MS);
    const subscriptions = [
      queue.entries.subscribe(checkEntry),
      isOnline.subscribe(checkEntry),
    ];
    checkEntry();

    function checkEntry(): void {
      if (findEntry()?.state !== 'pending' || !isOnline.getValue()) {
        finishWaiting();
      }
    }

    function finishWaiting(): void {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      resolve(findEntry());
    }
  });
}
