import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuthenticator, useSession } from '../../auth/session';
import { useIsOnline } from '../../offline/contexts';
import { usePlatform } from '../../platform/services';
import { useIsForeground } from '../../state/useIsForeground';
import type { Resource } from '../definitions';
import { ASSIGNED_WORK_FEATURES } from '../features';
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
  const cache = useStoreCache();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    const changedResources = new Set<Resource>();
    let batchTimer: ReturnType<typeof setTimeout> | undefined;
    let prefetchTimer: ReturnType<typeof setTimeout> | undefined;

    function invalidateBatch(): void {
      cache.invalidate([...changedResources, 'reports']);
      changedResources.clear();
      batchTimer = undefined;
    }

    // Work that is assigned during the day must be on the phone before the signal drops.
    function prefetchAssignedWork(): void {
      Promise.allSettled(
        ASSIGNED_WORK_FEATURES.map(feature =>
          feature.prefetch?.(cache, account),
        ),
      );
    }

    function handleEvent(kind: string): void {
      if (kind === 'refetch') {
        queryClient.invalidateQueries();
      } else if (kind !== 'heartbeat') {
        const resource = kind as Resource;
        [resource, ...(DEPENDENT_RESOURCES[resource] ?? [])].forEach(changed =>
          changedResources.add(changed),
        );
        batchTimer ??= setTimeout(invalidateBatch, BATCH_DELAY_MS);
      }
      if (
        account.role === 'technician' &&
        (kind === 'orders' || kind === 'appointments')
      ) {
        clearTimeout(prefetchTimer);
        prefetchTimer = setTimeout(prefetchAssignedWork, PREFETCH_DELAY_MS);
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
    cache,
  ]);
}
