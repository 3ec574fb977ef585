import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTheme } from 'styled-components/native/core';
import { OfflineStoreProvider } from '../api/OfflineStoreProvider';
import { SessionContext, useAuthenticator } from '../auth/session';
import { ModalLayer } from '../components/ui/AppModal';
import { ConfirmationProvider } from '../components/ui/Confirmation';
import { ToastProvider } from '../components/ui/Toast';
import { StorePickerScreen } from '../screens/auth/StorePickerScreen';
import { useObservable } from '../state/Observable';
import { LockGate } from './LockGate';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactNode {
  const state = useObservable(useAuthenticator().state);
  if (state.status === 'restoring') {
    return null;
  }
  if (state.status === 'signedOut') {
    return (
      <NavigationRoot>
        <SignedOutNavigator />
      </NavigationRoot>
    );
  }
  return (
    <SessionContext value={state.session}>
      <OfflineStoreProvider>
        <LockGate>
          <NavigationRoot>
            {state.session.storeId === null ? (
              <StorePickerScreen />
            ) : (
              <SignedInNavigator />
            )}
          </NavigationRoot>
        </LockGate>
      </OfflineStoreProvider>
    </SessionContext>
  );
}

/** Mounted anew on sign-in and sign-out, so no screen, dialog or toast outlives its user. */
function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.page },
      }}
    >
      <ToastProvider>
        <ModalLayer>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </ModalLayer>
      </ToastProvider>
    </NavigationContainer>
  );
}
