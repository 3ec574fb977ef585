import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

// SQLite before 3.32, as in Android 11 and earlier, binds at most 999 values in a statement.
const MAX_BATCH_SIZE = 500;

const database = createAsyncStorage('fixlane');

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_BATCH_SIZE) },
    (_, index) =>
      keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

export const storage: KeyValueStorage = {
  getItem: key => database.getItem(key),
  async getMany(keys) {
    const batches = await Promise.all(
      splitIntoBatches(keys).map(batch => database.getMany(batch)),
    );
    return Object.assign({}, ...batches);
  },
  setItem: (key, value) => database.setItem(key, value),
  async removeMany(keys) {
    await Promise.all(
      splitIntoBatches(keys).map(batch => database.removeMany(batch)),
    );
  },
  getAllKeys: () => database.getAllKeys(),
};
