import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import {
  QueryClient,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { getProblem } from '../http/ApiError';
import {
  listKeys,
  readEntries,
  type KeyValueStorage,
} from '../platform/storage';

const CACHE_PREFIX = 'cache:';
// Raise it when a cached response changes shape. Entries of another version are fetched again.
const CACHE_FORMAT_VERSION = '1';
const MAX_QUERY_COUNT = 1000;
// Android cannot read back a storage entry of about 2 MB.
const MAX_ENTRY_LENGTH = 1_500_000;
const STALE_TIME_MS = 30_000;

/** Removes every user's cached responses. The queue and drafts stay. */
export async function clearStoredCache(
  storage: KeyValueStorage,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, CACHE_PREFIX));
}

/** Wraps `storage` so that a write to a full storage evicts the cache and is tried again. */
export function createEvictingStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeMany: keys => storage.removeMany(keys),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch (error) {
        if (key.startsWith(CACHE_PREFIX)) {
          throw error;
        }
        await clearStoredCache(storage);
        await storage.setItem(key, value);
      }
    },
  };
}

/** One user's react-query cache, stored query by query. Nothing in it expires by age. */
export class PersistentCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a fetch fails at once and the screen keeps its cached data.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
    },
  });

  private readonly prefix: string;
  private readonly persister: ReturnType<typeof createQueryPersister<string>>;
  private readonly runningWrites = new Set<Promise<void>>();

  constructor(private readonly storage: KeyValueStorage, userId: string) {
    this.prefix = `${CACHE_PREFIX}${userId}`;
    this.persister = createQueryPersister({
      prefix: this.prefix,
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      storage: {
        getItem: key => storage.getItem(key),
        setItem: (key, value) =>
          value.length <= MAX_ENTRY_LENGTH
            ? storage.setItem(key, value)
            : storage.removeMany([key]),
        removeItem: key => storage.removeMany([key]),
        entries: () => readEntries(storage, this.prefix),
      },
    });
  }

  async restore(): Promise<void> {
    // One unreadable entry fails the whole read, and must not keep the user from the queue.
    await this.persister
      .restoreQueries(this.queryClient)
      .catch(() => clearStoredCache(this.storage));
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
  }

  /** Returns the function that stops storing. */
  startPersisting(): () => void {
    return this.queryClient
      .getQueryCache()
      .subscribe(event => this.handleEvent(event));
  }

  async waitForWrites(): Promise<void> {
    await Promise.all(this.runningWrites);
  }

  /** Drops the oldest queries. Call it after a prefetch, which makes the working set the newest. */
  trimQueries(): void {
    const queryCache = this.queryClient.getQueryCache();
    queryCache
      .findAll({ type: 'inactive' })
      .sort(
        (first, second) =>
          second.state.dataUpdatedAt - first.state.dataUpdatedAt,
      )
      .slice(MAX_QUERY_COUNT)
      .forEach(query => queryCache.remove(query));
  }

  private removeStoredQuery(query: Query): Promise<void> {
    return this.storage.removeMany([`${this.prefix}-${query.queryHash}`]);
  }

  private handleEvent(event: QueryCacheNotifyEvent): void {
    const query: Query = event.query;
    const action = event.type === 'updated' ? event.action : undefined;
    if (action?.type === 'success' && !query.meta?.isTransient) {
      this.trackWrite(this.persister.persistQuery(query));
    } else if (action?.type === 'error' && isAccessLost(action.error)) {
      query.setState({ data: undefined });
      this.trackWrite(this.removeStoredQuery(query));
    } else if (event.type === 'removed') {
      this.trackWrite(this.removeStoredQuery(query));
    }
  }

  private trackWrite(write: Promise<void>): void {
    // A cache entry that cannot be stored is only fetched again.
    const tracked: Promise<void> = write
      .catch(() => {})
      .finally(() => this.runningWrites.delete(tracked));
    this.runningWrites.add(tracked);
  }
}

function isAccessLost(error: unknown): boolean {
  const status = getProblem(error)?.status;
  return status === 403 || status === 404;
}
