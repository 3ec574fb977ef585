import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import type { ScreenMap } from '../../types/routes';

export const accountScreens: ScreenMap = {
  Settings: SettingsScreen,
  Devices: DevicesScreen,
  Sync: SyncScreen,
};
