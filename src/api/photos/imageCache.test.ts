import { createKeyValueStorage } from '../../../dev/fakes/platform/storage';
import { createMemoryStorage } from '../../../dev/fakes/platform/syncStorage';
import { clearStoredCache } from '../../offline/PersistentCache';
import { cacheImage, MAX_TOTAL_LENGTH, readCachedImage } from './imageCache';

const createStorage = () => createKeyValueStorage(createMemoryStorage());

it('evicts only the oldest image when one more exceeds the limit', async () => {
  const storage = createStorage();
  const dataUri = 'x'.repeat(MAX_TOTAL_LENGTH / 40);

  await Promise.all(
    Array.from({ length: 41 }, (_image, index) =>
      cacheImage(storage, `photo-${index}`, 'full', dataUri),
    ),
  );

  expect(await readCachedImage(storage, 'photo-0', 'full')).toBeNull();
  expect(await readCachedImage(storage, 'photo-1', 'full')).not.toBeNull();
});

it('is cleared with the cached responses', async () => {
  const storage = createStorage();
  await cacheImage(storage, 'photo-1', 'thumbnail', 'data:,');

  await clearStoredCache(storage);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('resolves when the storage is full', async () => {
  const storage = {
    ...createStorage(),
    setItem: () => Promise.reject(new Error('full')),
  };

  await expect(
    cacheImage(storage, 'photo-1', 'full', 'data:,'),
  ).resolves.toBeUndefined();
});
