import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

it('returns null when no token is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychain.getRefreshToken()).toBeNull();
});

it('stores the token for this device only', async () => {
  await keychain.setRefreshToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    'token',
    expect.objectContaining({ accessible: 'thisDeviceOnly' }),
  );
});

it('rejects when the token was not stored', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.setRefreshToken('token')).rejects.toThrow(
    'did not store',
  );
});
