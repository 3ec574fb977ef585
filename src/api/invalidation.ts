import type { Query, QueryClient } from '@tanstack/react-query';
import type { Resource } from './definitions';

/**
 * Marks the queries that match `predicate` stale, and refetches the ones on screen.
 *
 * A running fetch may hold data from before the change, so it is repeated once it ends. By default
 * react-query would keep a first fetch's result as fresh, and would restart a refetch, which then
 * never ends on a connection that is slower than the changes.
 */
export async function invalidateQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean = () => true,
): Promise<void> {
  const invalidateMatches = (isMatch: typeof predicate): Promise<void> =>
    queryClient.invalidateQueries(
      { predicate: isMatch },
      { cancelRefetch: false },
    );
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' });

  await Promise.all([
    invalidateMatches(predicate),
    ...runningQueries.map(async runningQuery => {
      await runningQuery.promise?.catch(() => {});
      await invalidateMatches(query => query === runningQuery);
    }),
  ]);
}

/** Invalidates the queries of `resources` in every store. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  return invalidateQueries(queryClient, query =>
    resources.includes(query.queryKey[1] as Resource),
  );
}
