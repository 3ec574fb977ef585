import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../crashReporter';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Reports nothing in a build without Firebase's files: see react-native.config.js. */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return { setUserId() {}, recordError() {} };
  }
  // A static import would throw where the native module is not linked.
  const sdk: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  // Also installs the SDK's handler for unhandled errors.
  const crashlytics = sdk.getCrashlytics();
  return {
    setUserId(userId) {
      sdk.setUserId(crashlytics, userId ?? '');
    },
    recordError: error => sdk.recordError(crashlytics, error),
  };
}
