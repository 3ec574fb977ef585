import { Platform } from 'react-native';
import type { PlatformServices } from '../services';
import { webSockets } from '../sockets';
import { AndroidDateDialog } from './AndroidDateDialog';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { files } from './files';
import { gallery } from './gallery';
import { IosDateDialog } from './IosDateDialog';
import { keychain } from './keychain';
import { locale } from './locale';
import { location } from './location';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications';
import { pdf } from './pdf';
import { permissions } from './permissions';
import { share } from './share';
import { storage } from './storage';

export function createNativeServices(): PlatformServices {
  return {
    biometrics,
    camera,
    crashReporter: createCrashReporter(),
    datePicker: {
      Dialog: Platform.OS === 'ios' ? IosDateDialog : AndroidDateDialog,
    },
    deviceInfo,
    files,
    gallery,
    keychain,
    locale,
    location,
    network: createNetworkMonitor(),
    notifications: createNotifications(),
    pdf,
    permissions,
    share,
    sockets: webSockets,
    storage,
  };
}
