// Hermes has neither `crypto.getRandomValues` (for uuid) nor `Intl.PluralRules` (for i18next).
import 'react-native-get-random-values';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';

import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native';
import { getDevelopmentApiUrl } from './src/platform/native/developmentApiUrl';

// Inlined at build time. metro.config.js refuses a release bundle without it.
const apiUrl = process.env.FIXLANE_API_URL || getDevelopmentApiUrl();
const services = createNativeServices();

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} apiUrl={apiUrl} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
