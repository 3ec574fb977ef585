import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useSession } from '../auth/session';
import { OfflineStoreContext, useConnection } from '../offline/contexts';
import { startRenderBatching } from '../offline/renderBatching';
import { usePlatform } from '../platform/services';
import { createOfflineStore } from './createOfflineStore';

/** Renders `children` once the user's queue and cache are read. Mount it anew for each sign-in. */
export function OfflineStoreProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { account, client } = useSession();
  const platform = usePlatform();
  const connection = useConnection();
  const [store] = useState(() =>
    createOfflineStore(account.id, client, platform, connection),
  );
  const [isRestored, setIsRestored] = useState(false);
  const [restoreError, setRestoreError] = useState<unknown>();

  useEffect(() => {
    Promise.all([store.cache.restore(), store.queue.restore()]).then(
      () => setIsRestored(true),
      setRestoreError,
    );
  }, [store]);

  useEffect(
    () => (isRestored ? store.cache.startPersisting() : undefined),
    [store, isRestored],
  );
  useEffect(
    () => (isRestored ? startRenderBatching(store.queue) : undefined),
    [store, isRestored],
  );
  useEffect(
    () => (isRestored ? store.queue.startReplay() : undefined),
    [store, isRestored],
  );

  if (restoreError) {
    throw restoreError;
  }
  return (
    <OfflineStoreContext value={store}>
      <QueryClientProvider client={store.cache.queryClient}>
        {isRestored && children}
      </QueryClientProvider>
    </OfflineStoreContext>
  );
}
