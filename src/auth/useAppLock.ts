import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { usePlatform } from '../platform/services';
import { usePreferences } from './Preferences';
import { useSession } from './session';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

export interface AppLock {
  isLocked: boolean;
  promptBiometrics(): Promise<void>;
  unlock(): void;
}

export function useIsLockEnabled(): boolean {
  const [{ lockDisabledUserIds }] = usePreferences();
  return !lockDisabledUserIds.includes(useSession().account.id);
}

/** Shows the system's prompt and resolves with whether the user passed it. */
export function useBiometricPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  const prompt = {
    message: t('lock.prompt'),
    cancelLabel: t('actions.cancel'),
    passcodeLabel: t('lock.passcode'),
  };
  return async () => (await biometrics.authenticate(prompt)) === 'success';
}

/** Locks on launch and after 5 minutes in the background. */
export function useAppLock(): AppLock {
  const authenticate = useBiometricPrompt();
  const { biometrics } = usePlatform();
  const { isRestored } = useSession();
  const isEnabled = useIsLockEnabled();
  const [isLocked, setIsLocked] = useState(isEnabled && isRestored);

  async function promptBiometrics(): Promise<void> {
    // A phone with no screen lock has nothing that could unlock the app offline.
    if (!(await biometrics.isAvailable()) || (await authenticate())) {
      setIsLocked(false);
    }
  }

  const handleLock = useEffectEvent(() => {
    Keyboard.dismiss();
    promptBiometrics();
  });

  useEffect(() => {
    if (isLocked) {
      handleLock();
    }
  }, [isLocked]);

  useEffect(() => {
    let backgroundedAt: number | undefined;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        backgroundedAt ??= Date.now();
      } else if (state === 'active' && backgroundedAt !== undefined) {
        const elapsedMs = Date.now() - backgroundedAt;
        backgroundedAt = undefined;
        // A negative time means that the clock was set back.
        if (
          isEnabled &&
          (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0)
        ) {
          setIsLocked(true);
        }
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked, promptBiometrics, unlock: () => setIsLocked(false) };
}
