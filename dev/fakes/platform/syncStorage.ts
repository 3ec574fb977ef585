/** What the stand-ins keep their state in: memory in Jest, Web Storage in the preview. */
export interface SyncStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}

export function createMemoryStorage(): SyncStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function wrapWebStorage(storage: Storage): SyncStorage {
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => Object.keys(storage),
  };
}

export function createNamespace(
  storage: SyncStorage,
  prefix: string,
): SyncStorage {
  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: key => storage.removeItem(prefix + key),
    getAllKeys: () =>
      storage
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
