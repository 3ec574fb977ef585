import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions } from '../permissions';

function getSystemPermissions(name: 'camera' | 'location'): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  // Android 12+ wants both location permissions in one request, and may grant only the coarse one.
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

function isAnyGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export const permissions: Permissions = {
  async isGranted(name) {
    if (name === 'notifications') {
      return (await checkNotifications()).status === RESULTS.GRANTED;
    }
    return isAnyGranted(await checkMultiple(getSystemPermissions(name)));
  },

  async request(name) {
    // Otherwise a user who chose the approximate location is asked again at each check-in.
    if (await permissions.isGranted(name)) {
      return true;
    }
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return status === RESULTS.GRANTED;
    }
    return isAnyGranted(await requestMultiple(getSystemPermissions(name)));
  },

  openSettings: () => openSettings('application'),
};
