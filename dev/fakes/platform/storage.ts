import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../../../src/platform/files';
import type { Keychain } from '../../../src/platform/keychain';
import type { KeyValueStorage } from '../../../src/platform/storage';
import type { SyncStorage } from './syncStorage';

export function createKeyValueStorage(storage: SyncStorage): KeyValueStorage {
  return {
    getItem: async key => storage.getItem(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, storage.getItem(key)])),
    setItem: async (key, value) => {
      storage.setItem(key, value);
    },
    removeMany: async keys => keys.forEach(key => storage.removeItem(key)),
    getAllKeys: async () => storage.getAllKeys(),
  };
}

export function createKeychain(storage: SyncStorage): Keychain {
  return {
    getRefreshToken: async () => storage.getItem('refreshToken'),
    setRefreshToken: async token => {
      storage.setItem('refreshToken', token);
    },
    clearRefreshToken: async () => {
      storage.removeItem('refreshToken');
    },
  };
}

/** Keeps each file as the JPEG `data:` URI that the stand-in camera or gallery gave. */
export function createFileStore(storage: SyncStorage): FileStore {
  async function readDataUri(fileName: string): Promise<string> {
    const dataUri = storage.getItem(fileName);
    if (dataUri === null) {
      throw new Error(`File ${fileName} does not exist.`);
    }
    return dataUri;
  }

  return {
    async saveImage({ uri }) {
      const fileName = `${createUuid()}.jpg`;
      storage.setItem(fileName, uri);
      return fileName;
    },
    getUri: fileName => storage.getItem(fileName) ?? 'data:,',
    async createUploadPart(fileName) {
      const [, base64] = (await readDataUri(fileName)).split(',');
      const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      return new File([bytes], fileName, { type: 'image/jpeg' });
    },
    readDataUri,
    deleteFile: async fileName => {
      storage.removeItem(fileName);
    },
  };
}
