import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    async getMany(keys: string[]) {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, 'value']));
    },
  }),
}));

it('reads more keys than SQLite binds in one statement', async () => {
  const keys = Array.from({ length: 1201 }, (_, index) => `key-${index}`);

  expect(Object.keys(await storage.getMany(keys))).toEqual(keys);
});
