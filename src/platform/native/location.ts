import NativeGeolocation from '@react-native-community/geolocation';
import type { Coordinates, Geolocation } from '../location';
import { permissions } from './permissions';

// 10 s in all.
const PRECISE_TIMEOUT_MS = 7000;
const APPROXIMATE_TIMEOUT_MS = 3000;
const MAX_FIX_AGE_MS = 60_000;

export const location: Geolocation = {
  async getCoordinates() {
    if (!(await permissions.request('location'))) {
      return null;
    }
    NativeGeolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    // On Android, high accuracy means GPS alone: it fails indoors, and with the coarse permission.
    return (
      (await requestFix(true, PRECISE_TIMEOUT_MS)) ??
      requestFix(false, APPROXIMATE_TIMEOUT_MS)
    );
  },
};

function requestFix(
  enableHighAccuracy: boolean,
  timeout: number,
): Promise<Coordinates | null> {
  return new Promise(resolve => {
    NativeGeolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }),
      () => resolve(null),
      { enableHighAccuracy, timeout, maximumAge: MAX_FIX_AGE_MS },
    );
  });
}
