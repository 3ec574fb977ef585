import { Platform } from 'react-native';
import * as library from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ANDROID, IOS } = library.PERMISSIONS;
const checkMultiple = library.checkMultiple as jest.Mock;
const requestMultiple = library.requestMultiple as jest.Mock;

beforeEach(() => {
  jest.clearAllMocks();
  checkMultiple.mockResolvedValue({ permission: 'denied' });
});

it.each([
  ['ios', 'camera', [IOS.CAMERA]],
  ['ios', 'location', [IOS.LOCATION_WHEN_IN_USE]],
  ['android', 'camera', [ANDROID.CAMERA]],
  [
    'android',
    'location',
    [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  ],
] as const)('on %s, requests %s as %j', async (platform, name, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.request(name);

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

it.each(['denied', 'blocked', 'unavailable'])(
  'treats %s as not granted',
  async status => {
    requestMultiple.mockResolvedValueOnce({ [IOS.CAMERA]: status });

    expect(await permissions.request('camera')).toBe(false);
  },
);

it('does not ask again when the approximate location is granted', async () => {
  checkMultiple.mockResolvedValue({
    [ANDROID.ACCESS_FINE_LOCATION]: 'denied',
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.request('location')).toBe(true);
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('reports blocked notifications as not granted', async () => {
  const response = { status: 'blocked', settings: {} } as const;
  jest.mocked(library.checkNotifications).mockResolvedValueOnce(response);
  jest.mocked(library.requestNotifications).mockResolvedValueOnce(response);

  expect(await permissions.request('notifications')).toBe(false);
});
