import { createContext } from 'react';
import { useRequiredContext } from '../state/useRequiredContext';
import type { DatePicker } from './datePicker';
import type { DeviceInfo } from './deviceInfo';
import type { Keychain } from './keychain';
import type { DeviceLocale } from './locale';
import type { NetworkMonitor } from './network';
import type { KeyValueStorage } from './storage';

/** The device capabilities. The entry point passes them to `App`. */
export interface PlatformServices {
  datePicker: DatePicker;
  deviceInfo: DeviceInfo;
  keychain: Keychain;
  locale: DeviceLocale;
  network: NetworkMonitor;
  storage: KeyValueStorage;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
