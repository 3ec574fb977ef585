import { Platform } from 'react-native';
import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getDeviceName: async () => 'Galaxy S23',
  getModel: () => 'iPhone 15',
}));

it.each([
  ['ios', 'iPhone 15'],
  ['android', 'Galaxy S23'],
] as const)('labels an %s phone "%s"', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await deviceInfo.getLabel()).toBe(expected);
});
