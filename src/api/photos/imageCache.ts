/** Photos as `data:` URIs, for offline use. The oldest are evicted first. */

import type { PhotoSize } from '../../http/generated';
import { readJson, type KeyValueStorage } from '../../platform/storage';

// Under `cache:`, so that sign-out and a full storage clear them with the cached responses.
const KEY_PREFIX = 'cache:images:v1:';
const INDEX_KEY = `${KEY_PREFIX}index`;
// Android cannot read back a storage entry of about 2 MB.
const MAX_IMAGE_LENGTH = 1_800_000;
export const MAX_TOTAL_LENGTH = 60_000_000;

interface IndexEntry {
  key: string;
  length: number;
}

let lastWrite: Promise<void> = Promise.resolve();

function getImageKey(photoId: string, size: PhotoSize): string {
  return `${KEY_PREFIX}${photoId}:${size}`;
}

export function readCachedImage(
  storage: KeyValueStorage,
  photoId: string,
  size: PhotoSize,
): Promise<string | null> {
  return storage.getItem(getImageKey(photoId, size));
}

/** Never rejects: an image that cannot be stored is only downloaded again. */
export function cacheImage(
  storage: KeyValueStorage,
  photoId: string,
  size: PhotoSize,
  dataUri: string,
): Promise<void> {
  if (dataUri.length <= MAX_IMAGE_LENGTH) {
    // Writes run one at a time, since each rewrites the index.
    lastWrite = lastWrite
      .then(() => writeImage(storage, getImageKey(photoId, size), dataUri))
      .catch(() => {});
  }
  return lastWrite;
}

async function writeImage(
  storage: KeyValueStorage,
  key: string,
  dataUri: string,
): Promise<void> {
  const storedIndex = (await readJson<IndexEntry[]>(storage, INDEX_KEY)) ?? [];
  const keptEntries = [{ key, length: dataUri.length }];
  const evictedKeys: string[] = [];
  let totalLength = dataUri.length;
  for (const entry of storedIndex.filter(other => other.key !== key)) {
    totalLength += entry.length;
    if (totalLength <= MAX_TOTAL_LENGTH) {
      keptEntries.push(entry);
    } else {
      evictedKeys.push(entry.key);
    }
  }
  await storage.removeMany(evictedKeys);
  await storage.setItem(INDEX_KEY, JSON.stringify(keptEntries));
  await storage.setItem(key, dataUri);
}
