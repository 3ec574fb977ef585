import { useQuery } from '@tanstack/react-query';
import type { StoreQuery } from './definitions';
import { useStoreCache } from './StoreCache';

export interface QueryState<Data> {
  /** Cached data stays here when a refetch fails. */
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/** With `isEnabled` false it reads the cache and sends no request. */
export function useStoreQuery<Data>(
  query: StoreQuery<Data>,
  isEnabled = true,
): QueryState<Data> {
  const { data, error, refetch } = useQuery({
    ...useStoreCache().getQueryOptions(query),
    enabled: isEnabled,
  });
  return { data, error, refetch };
}
