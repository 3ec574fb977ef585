import { useEffect } from 'react';
import {
  useAccount,
  useAuthenticator,
  useStoreSelection,
} from '../auth/session';
import { isRetryableError } from '../http/ApiError';
import { useIsOnline, useOfflineStore } from '../offline/contexts';
import { useIsForeground } from '../state/useIsForeground';
import { OFFLINE_FEATURES } from './features';
import { useStoreCache } from './StoreCache';

/** Refreshes the screens and the offline working set on launch, foreground and reconnect. */
export function useWorkingSet(): void {
  const authenticator = useAuthenticator();
  const account = useAccount();
  const { cache, queue } = useOfflineStore();
  const storeCache = useStoreCache();
  const { isConsolidated } = useStoreSelection();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    let isCurrent = true;

    async function refreshWorkingSet(): Promise<void> {
      queue.retryNow();
      cache.queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      await queue.waitForReplay();
      if (!isCurrent) {
        return;
      }
      // The consolidated view is read-only, so it has no field work to prepare for.
      const features = isConsolidated ? [] : OFFLINE_FEATURES;
      const results = await Promise.allSettled([
        authenticator.refreshAccount(),
        ...features.map(feature => feature.prefetch?.(storeCache, account)),
      ]);
      // After an interrupted prefetch, part of the working set is among the oldest queries.
      const wasInterrupted = results.some(
        result =>
          result.status === 'rejected' && isRetryableError(result.reason),
      );
      if (!wasInterrupted) {
        cache.trimQueries();
      }
    }

    if (isOnline && isForeground) {
      refreshWorkingSet();
    }
    return () => {
      isCurrent = false;
    };
  }, [
    authenticator,
    account,
    cache,
    queue,
    storeCache,
    isConsolidated,
    isOnline,
    isForeground,
  ]);
}
