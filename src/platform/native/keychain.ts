import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

const service = 'app.fixlane.refreshToken';

export const keychain: Keychain = {
  async getRefreshToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setRefreshToken(token) {
    const result = await setGenericPassword('refreshToken', token, {
      service,
      // Writable when the screen locks during a rotation, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error('The keychain did not store the refresh token.');
    }
  },

  async clearRefreshToken() {
    await resetGenericPassword({ service });
  },
};
