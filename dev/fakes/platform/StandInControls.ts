import type { BiometricResult } from '../../../src/platform/biometrics';
import type { Coordinates } from '../../../src/platform/location';
import type {
  LocalNotification,
  NotificationData,
} from '../../../src/platform/notifications';
import type { ShareResult } from '../../../src/platform/share';
import type { SyncStorage } from './syncStorage';

/** `undetermined` becomes `granted` when the app requests it. */
export type PermissionSwitch = 'granted' | 'denied' | 'undetermined';

export interface Switches {
  isOffline: boolean;
  cameraPermission: PermissionSwitch;
  locationPermission: PermissionSwitch;
  notificationsPermission: PermissionSwitch;
  biometricResult: BiometricResult | 'unavailable';
  shareResult: ShareResult;
  galleryResult: 'picked' | 'cancelled';
  /** Null stands for no fix. */
  coordinates: Coordinates | null;
  languageTag: string;
  /** Reset once an active scanner has reported it. */
  pendingBarcode: string | null;
  /** Reset once a listener has received it. */
  pendingPress: NotificationData | null;
}

export interface Records {
  notifications: LocalNotification[];
  sharedFiles: Array<{ fileName: string; html: string; result: ShareResult }>;
  sharedTexts: Array<{ text: string; result: ShareResult }>;
  crashReports: Array<{ message: string; userId: string | null }>;
  settingsOpenCount: number;
}

export const DEFAULT_SWITCHES: Switches = {
  isOffline: false,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  notificationsPermission: 'granted',
  biometricResult: 'success',
  shareResult: 'shared',
  galleryResult: 'picked',
  coordinates: { latitude: 40.7128, longitude: -74.006 },
  languageTag: 'en-US',
  pendingBarcode: null,
  pendingPress: null,
};

const EMPTY_RECORDS: Records = {
  notifications: [],
  sharedFiles: [],
  sharedTexts: [],
  crashReports: [],
  settingsOpenCount: 0,
};

const SWITCHES_KEY = 'standIns.switches';
const RECORDS_KEY = 'standIns.records';

/** The switches that decide what the stand-ins do, and the records of what the app asked of them. */
export class StandInControls {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly switchStorage: SyncStorage,
    private readonly recordStorage: SyncStorage,
    private readonly defaultSwitches: Partial<Switches> = {},
  ) {}

  getSwitches(): Switches {
    return {
      ...DEFAULT_SWITCHES,
      ...this.defaultSwitches,
      ...JSON.parse(this.switchStorage.getItem(SWITCHES_KEY) ?? '{}'),
    };
  }

  setSwitches(changes: Partial<Switches>): void {
    const switches = { ...this.getSwitches(), ...changes };
    this.switchStorage.setItem(SWITCHES_KEY, JSON.stringify(switches));
    this.notifyListeners();
  }

  /** Each list is oldest first. */
  getRecords(): Records {
    return {
      ...EMPTY_RECORDS,
      ...JSON.parse(this.recordStorage.getItem(RECORDS_KEY) ?? '{}'),
    };
  }

  updateRecords(getChanges: (records: Records) => Partial<Records>): void {
    const records = this.getRecords();
    this.recordStorage.setItem(
      RECORDS_KEY,
      JSON.stringify({ ...records, ...getChanges(records) }),
    );
    this.notifyListeners();
  }

  clearRecords(): void {
    this.updateRecords(() => EMPTY_RECORDS);
  }

  /** The active scanner reports `value` once; with none open, the next one does. */
  scanBarcode(value: string): void {
    this.setSwitches({ pendingBarcode: value });
  }

  /** Presses the notification with this `id`, or else the latest. */
  pressNotification(id?: string): void {
    const pressed = this.getRecords().notifications.findLast(
      notification => id === undefined || notification.id === id,
    );
    if (!pressed) {
      throw new Error(`No notification is shown (id: ${id ?? 'any'}).`);
    }
    this.updateRecords(({ notifications }) => ({
      notifications: notifications.filter(other => other.id !== pressed.id),
    }));
    this.setSwitches({ pendingPress: pressed.data });
  }

  /** Calls `listener` now and after each change of a switch or a record. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    listener();
    return () => this.listeners.delete(listener);
  }

  notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
