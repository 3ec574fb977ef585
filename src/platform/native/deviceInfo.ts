import { Platform } from 'react-native';
import { getDeviceName, getModel, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../deviceInfo';

export const deviceInfo: DeviceInfo = {
  // The name is always "iPhone" on iOS 16+, and the model is a code such as "SM-S918B" on Android.
  getLabel: async () => (Platform.OS === 'ios' ? getModel() : getDeviceName()),
  getPlatform: () => Platform.OS,
  getAppVersion: () => getVersion(),
};
