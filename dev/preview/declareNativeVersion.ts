import { Platform } from 'react-native';

// gifted-charts reads this on import, and react-native-web does not define it.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
});
