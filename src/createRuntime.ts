import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';
import { Authenticator } from './auth/Authenticator';
import { getHealth } from './http/generated';
import { createI18n } from './i18n/createI18n';
import { Connectivity } from './offline/Connectivity';
import type { Connection } from './offline/contexts';
import {
  clearStoredCache,
  createEvictingStorage,
} from './offline/PersistentCache';
import { ServerClock } from './offline/ServerClock';
import type { PlatformServices } from './platform/services';

export interface AppOptions {
  services: PlatformServices;
  apiUrl: string;
  /** The HTTP transport. The default is axios's own. */
  httpAdapter?: AxiosAdapter;
}

/** The objects that live as long as the app. */
export interface Runtime {
  platform: PlatformServices;
  i18n: I18n;
  connection: Connection;
  authenticator: Authenticator;
  /** Restores the session and starts monitoring. Returns the function that stops. */
  start(): () => void;
}

export function createRuntime({
  services,
  apiUrl,
  httpAdapter,
}: AppOptions): Runtime {
  const storage = createEvictingStorage(services.storage);
  const i18n = createI18n(services.locale.getLanguageTag());
  const connectivity = new Connectivity();
  const clock = new ServerClock(storage);
  const authenticator = new Authenticator(
    {
      apiUrl,
      adapter: httpAdapter,
      getLanguage: () => i18n.language,
      onAttempt(response) {
        connectivity.recordAttempt(response !== undefined);
        if (response?.headers.date) {
          clock.recordServerTime(response.headers.date);
        }
      },
    },
    storage,
    services.keychain,
  );

  function start(): () => void {
    const stopMonitoring = connectivity.startMonitoring(services.network, () =>
      getHealth({ client: authenticator.publicClient }),
    );
    const unsubscribe = authenticator.state.subscribe(() => {
      if (authenticator.state.getValue().status === 'signedOut') {
        clearStoredCache(storage);
      }
    });
    clock.restoreOffset().finally(() => authenticator.restoreSession());
    return () => {
      stopMonitoring();
      unsubscribe();
    };
  }

  return {
    platform: { ...services, storage },
    i18n,
    connection: { connectivity, clock },
    authenticator,
    start,
  };
}
