/** Durable key-value storage. `setItem` rejects when the storage is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : JSON.parse(text);
}

export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function readEntries(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Array<[string, string]>> {
  const values = await storage.getMany(await listKeys(storage, prefix));
  return Object.entries(values).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
}
