import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'styled-components/native/core';
import { PreferencesContext } from './auth/Preferences';
import { AuthenticatorContext } from './auth/session';
import { ErrorBoundary } from './components/ErrorBoundary';
import { createRuntime, type AppOptions } from './createRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { ConnectionContext } from './offline/contexts';
import { PlatformContext } from './platform/services';
import { darkTheme, lightTheme } from './theme/themes';

/** Needs a safe-area provider above it. */
export function App(options: AppOptions): ReactNode {
  const [runtime] = useState(() => createRuntime(options));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(() => runtime.start(), [runtime]);

  const rootStyle = { flex: 1, backgroundColor: theme.colors.page };
  return (
    <GestureHandlerRootView style={rootStyle}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PlatformContext value={runtime.platform}>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemeProvider theme={theme}>
            <ConnectionContext value={runtime.connection}>
              <AuthenticatorContext value={runtime.authenticator}>
                <PreferencesContext value={runtime.preferences}>
                  <ErrorBoundary
                    onError={error =>
                      runtime.platform.crashReporter.recordError(error)
                    }
                  >
                    <RootNavigator />
                  </ErrorBoundary>
                </PreferencesContext>
              </AuthenticatorContext>
            </ConnectionContext>
          </ThemeProvider>
        </I18nextProvider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
