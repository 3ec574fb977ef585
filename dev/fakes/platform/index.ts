import type { TemporaryImage } from '../../../src/platform/files';
import type { PlatformServices } from '../../../src/platform/services';
import type { Sockets } from '../../../src/platform/sockets';
import { createCamera } from './camera';
import { DatePickerDialog } from './DatePickerDialog';
import { createShareSheet, pdfGenerator } from './sharing';
import { StandInControls, type Switches } from './StandInControls';
import {
  createFileStore,
  createKeychain,
  createKeyValueStorage,
} from './storage';
import {
  createMemoryStorage,
  createNamespace,
  type SyncStorage,
} from './syncStorage';
import {
  createBiometrics,
  createCrashReporter,
  createNetworkMonitor,
  createNotifications,
  createPermissions,
} from './system';

export interface StandInOptions {
  /** The initial switches. Ignored if `controls` is given. */
  switches?: Partial<Switches>;
  controls?: StandInControls;
  /** Holds the app's storage, keychain and files. The default is memory. */
  storage?: SyncStorage;
  /** Returns the JPEG `data:` URI that the camera or the gallery gives next. */
  createJpegUri?: () => string;
  /** The default never connects. */
  sockets?: Sockets;
}

export interface StandIns {
  services: PlatformServices;
  controls: StandInControls;
}

/** 8 × 6 pixels of one colour. */
const MINIMAL_JPEG_URI =
  'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/2wBDAQkJCQwLDBgNDRgyIRwhMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjL/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAgX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCCAJCf/9k=';

const SILENT_SOCKETS: Sockets = { open: () => ({ send() {}, close() {} }) };

/** To restart the app in a test, render it again with the same `services`. */
export function createStandIns({
  switches,
  storage = createMemoryStorage(),
  controls = new StandInControls(storage, storage, switches),
  sockets = SILENT_SOCKETS,
  createJpegUri = () => MINIMAL_JPEG_URI,
}: StandInOptions = {}): StandIns {
  const permissions = createPermissions(controls);
  const createImage = (): TemporaryImage => ({
    uri: createJpegUri(),
    mimeType: 'image/jpeg',
  });

  const services: PlatformServices = {
    biometrics: createBiometrics(controls),
    camera: createCamera(controls, createImage),
    crashReporter: createCrashReporter(controls),
    datePicker: { Dialog: DatePickerDialog },
    deviceInfo: {
      getLabel: async () => 'Preview phone',
      getPlatform: () => 'android',
      getAppVersion: () => '0.0.0-dev',
    },
    files: createFileStore(createNamespace(storage, 'files/')),
    gallery: {
      pickImages: async () =>
        controls.getSwitches().galleryResult === 'picked'
          ? [createImage()]
          : [],
    },
    keychain: createKeychain(createNamespace(storage, 'keychain/')),
    locale: { getLanguageTag: () => controls.getSwitches().languageTag },
    location: {
      getCoordinates: async () =>
        (await permissions.request('location'))
          ? controls.getSwitches().coordinates
          : null,
    },
    network: createNetworkMonitor(controls),
    notifications: createNotifications(controls),
    pdf: pdfGenerator,
    permissions,
    share: createShareSheet(controls),
    sockets,
    storage: createKeyValueStorage(createNamespace(storage, 'app/')),
  };
  return { services, controls };
}
