/** The dev entry point: the app with stand-ins for the device, against the real server. */

import './declareNativeVersion';

import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createBrowserStandIns } from '../fakes/platform/browser';

const PHONE_INSETS = { top: 44, bottom: 28, left: 0, right: 0 };

const { services, httpAdapter } = createBrowserStandIns();

createRoot(document.getElementById('root')!).render(
  <SafeAreaInsetsContext value={PHONE_INSETS}>
    <App
      services={services}
      httpAdapter={httpAdapter}
      apiUrl={`${location.origin}/api`}
    />
  </SafeAreaInsetsContext>,
);
