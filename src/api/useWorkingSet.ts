import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  useAccount,
  useAuthenticator,
  useStoreSelection,
} from '../auth/session';
import { useIsOnline, useOfflineStore } from '../offline/contexts';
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

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }

    async function refreshWorkingSet(): Promise<void> {
      queue.retryNow();
      cache.queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      // The consolidated view is read-only, so it has no field work to prepare for.
      const features = isConsolidated ? [] : OFFLINE_FEATURES;
      const results = await Promise.allSettled([
        authenticator.refreshAccount(),
        ...features.map(feature => feature.prefetch?.(storeCache, account)),
      ]);
      if (
        !isConsolidated &&
        results.every(result => result.status === 'fulfilled')
      ) {
        cache.trimQueries();
      }
    }

    refreshWorkingSet();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshWorkingSet();
      }
    });
    return () => subscription.remove();
  }, [
    authenticator,
    account,
    cache,
    queue,
    storeCache,
    isConsolidated,
    isOnline,
  ]);
}
