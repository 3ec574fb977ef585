import type { Biometrics } from '../../../src/platform/biometrics';
import type { CrashReporter } from '../../../src/platform/crashReporter';
import type { NetworkMonitor } from '../../../src/platform/network';
import type { Notifications } from '../../../src/platform/notifications';
import type { Permissions } from '../../../src/platform/permissions';
import type { StandInControls } from './StandInControls';

export function createBiometrics(controls: StandInControls): Biometrics {
  return {
    isAvailable: async () =>
      controls.getSwitches().biometricResult !== 'unavailable',
    async authenticate() {
      const { biometricResult } = controls.getSwitches();
      return biometricResult === 'unavailable' ? 'failed' : biometricResult;
    },
  };
}

export function createCrashReporter(controls: StandInControls): CrashReporter {
  let currentUserId: string | null = null;
  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    recordError({ message }) {
      controls.updateRecords(({ crashReports }) => ({
        crashReports: [...crashReports, { message, userId: currentUserId }],
      }));
    },
  };
}

export function createNetworkMonitor(
  controls: StandInControls,
): NetworkMonitor {
  return {
    subscribe(listener) {
      let wasOffline: boolean | undefined;
      return controls.subscribe(() => {
        const { isOffline } = controls.getSwitches();
        if (isOffline !== wasOffline) {
          wasOffline = isOffline;
          listener(!isOffline);
        }
      });
    },
  };
}

export function createNotifications(controls: StandInControls): Notifications {
  return {
    async show(notification) {
      if (controls.getSwitches().notificationsPermission === 'granted') {
        controls.updateRecords(({ notifications }) => ({
          notifications: [
            ...notifications.filter(other => other.id !== notification.id),
            notification,
          ],
        }));
      }
    },
    clearAll: async () => controls.updateRecords(() => ({ notifications: [] })),
    subscribeToPresses: listener =>
      controls.subscribe(() => {
        const { pendingPress } = controls.getSwitches();
        if (pendingPress) {
          controls.setSwitches({ pendingPress: null });
          listener(pendingPress);
        }
      }),
  };
}

export function createPermissions(controls: StandInControls): Permissions {
  return {
    isGranted: async name =>
      controls.getSwitches()[`${name}Permission`] === 'granted',
    async request(name) {
      const key = `${name}Permission` as const;
      if (controls.getSwitches()[key] === 'undetermined') {
        controls.setSwitches({ [key]: 'granted' });
      }
      return controls.getSwitches()[key] === 'granted';
    },
    openSettings: async () =>
      controls.updateRecords(({ settingsOpenCount }) => ({
        settingsOpenCount: settingsOpenCount + 1,
      })),
  };
}
