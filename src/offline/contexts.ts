import { notifyManager } from '@tanstack/react-query';
import { createContext, useCallback, useSyncExternalStore } from 'react';
import { useObservable, type Observable } from '../state/Observable';
import { useRequiredContext } from '../state/useRequiredContext';
import type { Connectivity } from './Connectivity';
import type { QueueEntry } from './mutation';
import type { MutationQueue } from './MutationQueue';
import type { PersistentCache } from './PersistentCache';
import type { ServerClock } from './ServerClock';

export interface Connection {
  connectivity: Connectivity;
  clock: ServerClock;
}

/** The signed-in user's local data. */
export interface OfflineStore {
  cache: PersistentCache;
  queue: MutationQueue;
  /** The response of the latest successful write, queued or not. */
  lastWriteResult: Observable<unknown>;
}

export const ConnectionContext = createContext<Connection | null>(null);
export const OfflineStoreContext = createContext<OfflineStore | null>(null);

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionContext');
}

export function useOfflineStore(): OfflineStore {
  return useRequiredContext(OfflineStoreContext, 'OfflineStoreContext');
}

export function useIsOnline(): boolean {
  return useObservable(useConnection().connectivity.isOnline);
}

export function useQueueEntries(): QueueEntry[] {
  const { entries } = useOfflineStore().queue;
  // Screens render on react-query's next tick, so a replay sends its next request first.
  const subscribe = useCallback(
    (listener: () => void) =>
      entries.subscribe(notifyManager.batchCalls(listener)),
    [entries],
  );
  return useSyncExternalStore(subscribe, entries.getValue);
}
