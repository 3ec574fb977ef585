import Geolocation from '@react-native-community/geolocation';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { location } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const COORDINATES = { latitude: -23.55, longitude: -46.63 };
const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

afterEach(() => {
  getCurrentPosition.mockReset();
  jest.useRealTimers();
});

it('returns the coordinates of a fix', async () => {
  getCurrentPosition.mockImplementation(onFix =>
    onFix({ coords: { ...COORDINATES, accuracy: 5 } }),
  );

  expect(await location.getCoordinates()).toEqual(COORDINATES);
});

it('falls back to an approximate fix', async () => {
  getCurrentPosition.mockImplementation((onFix, onError, options) =>
    options.enableHighAccuracy
      ? onError({ code: 2 })
      : onFix({ coords: COORDINATES }),
  );

  expect(await location.getCoordinates()).toEqual(COORDINATES);
});

it('returns null after 10 s without a fix', async () => {
  jest.useFakeTimers({ now: 0 });
  getCurrentPosition.mockImplementation((_onFix, onError, { timeout }) =>
    setTimeout(onError, timeout),
  );

  const result = location.getCoordinates();
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
  expect(Date.now()).toBe(10_000);
});

it('returns null without reading the position when permission is denied', async () => {
  (checkMultiple as jest.Mock).mockResolvedValueOnce({ location: 'denied' });
  (requestMultiple as jest.Mock).mockResolvedValueOnce({ location: 'blocked' });

  expect(await location.getCoordinates()).toBeNull();
  expect(getCurrentPosition).not.toHaveBeenCalled();
});
