import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native/core';
import { usePreferences } from '../../../auth/Preferences';
import { useAccount } from '../../../auth/session';
import { useBiometricPrompt, useIsLockEnabled } from '../../../auth/useAppLock';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { usePlatform } from '../../../platform/services';

export function BiometricLockRow(): ReactNode {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const { biometrics } = usePlatform();
  const { id } = useAccount();
  const [{ lockDisabledUserIds }, updatePreferences] = usePreferences();
  const isEnabled = useIsLockEnabled();
  const authenticate = useBiometricPrompt();
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable);
  }, [biometrics]);

  // Somebody who borrows the unlocked phone must not be able to turn the lock off.
  async function changeLock(shouldEnable: boolean): Promise<void> {
    if (shouldEnable || (await authenticate())) {
      const otherIds = lockDisabledUserIds.filter(userId => userId !== id);
      await updatePreferences({
        lockDisabledUserIds: shouldEnable ? otherIds : [...otherIds, id],
      });
    }
  }

  // React Native for Web reads `activeThumbColor` while the switch is on.
  const thumbColors = {
    thumbColor: colors.onSummary,
    activeThumbColor: colors.onSummary,
  };
  return (
    <ListRow
      leading={<IconTile icon={Fingerprint} tone="info" />}
      title={t('settings.biometricLock')}
      subtitle={t(
        isAvailable
          ? 'settings.biometricLockDetail'
          : 'settings.biometricLockUnavailable',
      )}
      trailing={
        <Switch
          aria-label={t('settings.biometricLock')}
          value={isEnabled && isAvailable}
          disabled={!isAvailable}
          onValueChange={changeLock}
          hitSlop={spacing.sm}
          trackColor={{ true: colors.primary, false: colors.outline }}
          {...thumbColors}
        />
      }
    />
  );
}
