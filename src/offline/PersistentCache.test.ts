import { createApiError, createTestStorage } from '../../dev/testing/queue';
import { ApiError } from '../http/ApiError';
import type { KeyValueStorage } from '../platform/storage';
import { createEvictingStorage, PersistentCache } from './PersistentCache';

const QUERY_KEY = ['store-1', 'orders', 'detail', 'order-1'];

async function openCache(storage: KeyValueStorage, userId = 'user-1') {
  const cache = new PersistentCache(storage, userId);
  await cache.restore();
  cache.startPersisting();
  return cache;
}

async function createFilledCache(data = 'cached order') {
  const storage = createTestStorage();
  const cache = await openCache(storage);
  cache.queryClient.setQueryData(QUERY_KEY, data);
  await cache.waitForWrites();
  return { storage, cache };
}

async function failRefetch(cache: PersistentCache, error: Error) {
  await cache.queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Promise.reject(error),
    staleTime: 0,
  });
  await cache.waitForWrites();
}

async function readAfterRestart(storage: KeyValueStorage, userId?: string) {
  return (await openCache(storage, userId)).queryClient.getQueryData(QUERY_KEY);
}

it('restores a response after a restart', async () => {
  const { storage } = await createFilledCache();

  expect(await readAfterRestart(storage)).toBe('cached order');
});

it("does not restore another user's responses", async () => {
  const { storage } = await createFilledCache();

  expect(await readAfterRestart(storage, 'user-2')).toBeUndefined();
});

it.each([403, 404])('evicts a record that answers %i', async status => {
  const { storage, cache } = await createFilledCache();

  await failRefetch(cache, createApiError(status));

  expect(cache.queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(await storage.getAllKeys()).toEqual([]);
});

it.each([new ApiError(null), createApiError(500)])(
  'keeps a record after "%s"',
  async error => {
    const { storage, cache } = await createFilledCache();

    await failRefetch(cache, error);

    expect(await readAfterRestart(storage)).toBe('cached order');
  },
);

it('does not store an entry that Android could not read back', async () => {
  const { storage } = await createFilledCache('x'.repeat(2_000_000));

  expect(await storage.getAllKeys()).toEqual([]);
});

it('starts empty when the stored cache is unreadable', async () => {
  const { storage } = await createFilledCache();
  storage.getMany = () => Promise.reject(new Error('The row is too big.'));

  await openCache(storage);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('trims to the 1,000 newest queries', async () => {
  const storage = createTestStorage();
  const cache = await openCache(storage);
  for (let updatedAt = 1; updatedAt <= 1001; updatedAt++) {
    cache.queryClient.setQueryData([updatedAt], 'order', { updatedAt });
  }
  await cache.waitForWrites();

  cache.trimQueries();

  expect(cache.queryClient.getQueryData([1])).toBeUndefined();
  expect(await storage.getAllKeys()).toHaveLength(1000);
});

describe('a full storage', () => {
  /** Returns a storage that has room for `keys` and nothing else. */
  async function createFullStorage(keys: string[]) {
    const disk = createTestStorage();
    await Promise.all(keys.map(key => disk.setItem(key, 'value')));
    return createEvictingStorage({
      ...disk,
      async setItem(key, value) {
        if ((await disk.getAllKeys()).length >= keys.length) {
          throw new Error('The disk is full.');
        }
        await disk.setItem(key, value);
      },
    });
  }

  it('evicts the cache for a new mutation', async () => {
    const storage = await createFullStorage(['queue:1', 'draft:1', 'cache:1']);

    await storage.setItem('queue:2', 'value');

    expect(await storage.getAllKeys()).toEqual([
      'queue:1',
      'draft:1',
      'queue:2',
    ]);
  });

  it('refuses a new mutation rather than evict the queue', async () => {
    const storage = await createFullStorage(['queue:1']);

    await expect(storage.setItem('queue:2', 'value')).rejects.toThrow();

    expect(await storage.getAllKeys()).toEqual(['queue:1']);
  });
});
