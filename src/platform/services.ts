import { createContext } from 'react';
import { useRequiredContext } from '../state/useRequiredContext';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { CrashReporter } from './crashReporter';
import type { DatePicker } from './datePicker';
import type { DeviceInfo } from './deviceInfo';
import type { FileStore } from './files';
import type { Gallery } from './gallery';
import type { Keychain } from './keychain';
import type { DeviceLocale } from './locale';
import type { Geolocation } from './location';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { PdfGenerator } from './pdf';
import type { Permissions } from './permissions';
import type { ShareSheet } from './share';
import type { Sockets } from './sockets';
import type { KeyValueStorage } from './storage';

/** The device capabilities. The entry point passes them to `App`. */
export interface PlatformServices {
  biometrics: Biometrics;
  camera: Camera;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  deviceInfo: DeviceInfo;
  files: FileStore;
  gallery: Gallery;
  keychain: Keychain;
  locale: DeviceLocale;
  location: Geolocation;
  network: NetworkMonitor;
  notifications: Notifications;
  pdf: PdfGenerator;
  permissions: Permissions;
  share: ShareSheet;
  sockets: Sockets;
  storage: KeyValueStorage;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
