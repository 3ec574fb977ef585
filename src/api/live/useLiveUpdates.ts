import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuthenticator, useSession } from '../../auth/session';
import { useIsOnline, useOfflineStore } from '../../offline/contexts';
import { usePlatform } from '../../platform/services';
import { useIsForeground } from '../../state/useIsForeground';
import type { Resource } from '../definitions';
import { ASSIGNED_WORK_FEATURES } from '../features';
import { invalidateQueries } from '../invalidation';
import { useStoreCache } from '../StoreCache';
import { connectLiveEvents } from './connectLiveEvents';

const BATCH_DELAY_MS = 100;
const PREFETCH_DELAY_MS = 5000;

/** The other resources whose responses show a changed record. `reports` depends on all of them. */
const DEPENDENT_RESOURCES: Partial<Record<Resource, Resource[]>> = {
  clients: ['orders', 'appointments', 'calls', 'quotes'],
  orders: ['quotes', 'notifications', 'appointments'],
};

/** Refetches what other phones change, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const authenticator = useAuthenticator();
  const { tokens, account } = useSession();
  const { sockets } = usePlatform();
  const queryClient = useQueryClient();
  const { queue } = useOfflineStore();
  const cache = useStoreCache();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    const changedResources = new Set<Resource>();
    const changedIds = new Set<string>();
    let hasSubscribed = false;
    let hasLostEvents = false;
    let batchTimer: ReturnType<typeof setTimeout> | undefined;
    let prefetchTimer: ReturnType<typeof setTimeout> | undefined;

    async function invalidateBatch(): Promise<void> {
      await queue.waitForReplay();
      cache.invalidate([...changedResources, 'reports']);
      changedResources.clear();
      batchTimer = undefined;
    }

    // Work that is assigned during the day must be on the phone before the signal drops.
    async function prefetchAssignedWork(): Promise<void> {
      await queue.waitForReplay();
      const targetCache = hasLostEvents
        ? cache
        : cache.limitPrefetch(changedIds);
      changedIds.clear();
      hasLostEvents = false;
      prefetchTimer = undefined;
      const results = await Promise.allSettled(
        ASSIGNED_WORK_FEATURES.map(feature =>
          feature.prefetch?.(targetCache, account),
        ),
      );
      hasLostEvents ||= results.some(({ status }) => status === 'rejected');
    }

    function schedulePrefetch(): void {
      if (account.role === 'technician') {
        prefetchTimer ??= setTimeout(prefetchAssignedWork, PREFETCH_DELAY_MS);
      }
    }

    function handleRefetch(): void {
      invalidateQueries(queryClient);
      // The first one coincides with the prefetch of `useWorkingSet`.
      if (hasSubscribed) {
        hasLostEvents = true;
        schedulePrefetch();
      }
      hasSubscribed = true;
    }

    function handleChange(resource: Resource, id: string): void {
      [resource, ...(DEPENDENT_RESOURCES[resource] ?? [])].forEach(changed =>
        changedResources.add(changed),
      );
      batchTimer ??= setTimeout(invalidateBatch, BATCH_DELAY_MS);
      if (resource === 'orders' || resource === 'appointments') {
        changedIds.add(id);
        schedulePrefetch();
      }
    }

    function handleEvent(kind: string, id?: string): void {
      if (kind === 'refetch') {
        handleRefetch();
      } else if (id !== undefined) {
        handleChange(kind as Resource, id);
      }
    }

    const disconnect = connectLiveEvents({
      sockets,
      apiUrl: authenticator.httpOptions.apiUrl,
      tokens,
      storeId: cache.storeId,
      onEvent: handleEvent,
      onStoreRefused: () => authenticator.refreshAccount().catch(() => {}),
    });
    return () => {
      disconnect();
      clearTimeout(batchTimer);
      clearTimeout(prefetchTimer);
    };
  }, [
    isOnline,
    isForeground,
    authenticator,
    account,
    tokens,
    sockets,
    queryClient,
    queue,
    cache,
  ]);
}
