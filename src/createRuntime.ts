import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';
import { Authenticator } from './auth/Authenticator';
import { Preferences } from './auth/Preferences';
import { createFailureReport } from './http/createFailureReport';
import { getHealth } from './http/generated';
import { createI18n, resolveLanguage } from './i18n/createI18n';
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
  preferences: Preferences;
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
  const preferences = new Preferences(storage);
  const connectivity = new Connectivity();
  const clock = new ServerClock(storage);
  const authenticator = new Authenticator(
    {
      apiUrl,
      adapter: httpAdapter,
      getLanguage: () => i18n.language,
      onAttempt(response, durationMs) {
        connectivity.recordAttempt(response !== undefined);
        if (response && response.status >= 500) {
          services.crashReporter.recordError(createFailureReport(response));
        }
        if (response) {
          clock.recordResponse(response.headers, durationMs);
        }
      },
    },
    storage,
    services.keychain,
  );

  function handleAuthChange(): void {
    const state = authenticator.state.getValue();
    services.crashReporter.setUserId(
      state.status === 'signedIn' ? state.session.account.id : null,
    );
    if (state.status === 'signedOut') {
      // After a failure, the next launch without a session clears them again.
      Promise.allSettled([
        clearStoredCache(storage),
        services.notifications.clearAll(),
      ]);
    }
  }

  function applyLanguage(): void {
    const { language } = preferences.values.getValue();
    const systemTag = services.locale.getLanguageTag();
    // Choosing the phone's own language keeps its regional formats.
    i18n.changeLanguage(
      resolveLanguage(
        language === 'system' || systemTag.startsWith(language)
          ? systemTag
          : language,
      ),
    );
  }

  function start(): () => void {
    const subscriptions = [
      connectivity.startMonitoring(services.network, () =>
        getHealth({ client: authenticator.publicClient }),
      ),
      authenticator.state.subscribe(handleAuthChange),
      preferences.values.subscribe(applyLanguage),
    ];
    Promise.allSettled([clock.restoreOffset(), preferences.restore()]).then(
      () => authenticator.restoreSession(),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    platform: { ...services, storage },
    i18n,
    connection: { connectivity, clock },
    authenticator,
    preferences,
    start,
  };
}
