import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { z } from 'zod/v3';
import { useVerifyPassword } from '../../api/auth/password';
import { useAccount, useAuthenticator } from '../../auth/session';
import type { AppLock } from '../../auth/useAppLock';
import { FormError } from '../../components/form/FormError';
import {
  currentPasswordSchema,
  FormPasswordField,
} from '../../components/form/FormPasswordField';
import { useSubmission, useZodForm } from '../../components/form/useZodForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useIsOnline, useQueueEntries } from '../../offline/contexts';
import { useToggle } from '../../state/useToggle';
import { AuthHeading } from './components/AuthHeading';

const passwordSchema = z.object({ password: currentPasswordSchema });

export function LockScreen({ lock }: { lock: AppLock }): ReactNode {
  const { t } = useTranslation();
  const passwordForm = useToggle();

  // Android's back button would close the screens behind the lock.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <ScrollContent>
        <AuthHeading title={t('lock.title')} subtitle={useAccount().name} />
        <Button
          icon={Fingerprint}
          label={t('lock.unlock')}
          onPress={lock.promptBiometrics}
        />
        {passwordForm.isOpen ? (
          <PasswordFallback onUnlock={lock.unlock} />
        ) : (
          <Button
            variant="link"
            label={t('lock.usePassword')}
            onPress={passwordForm.open}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function PasswordFallback({ onUnlock }: { onUnlock(): void }): ReactNode {
  const { t } = useTranslation();
  const authenticator = useAuthenticator();
  const verifyPassword = useVerifyPassword();
  const isOnline = useIsOnline();
  const count = useQueueEntries().length;
  const form = useZodForm(passwordSchema, { password: '' });
  const { submit } = useSubmission(form, async ({ password }) => {
    await verifyPassword(password);
    onUnlock();
  });
  return (
    <>
      <Card>
        <FormPasswordField
          form={form}
          name="password"
          label={t('auth.password')}
          hint={isOnline ? undefined : t('lock.offline')}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FormError form={form} />
        <Button
          variant="tinted"
          isCompact
          label={t('lock.unlockWithPassword')}
          onPress={submit}
        />
      </Card>
      <Button
        variant="link"
        label={t('auth.signOut')}
        onPress={() => authenticator.signOut()}
      />
      {count > 0 && (
        <Text variant="secondary" align="center">
          {t('auth.signOutWaiting', { count })}
        </Text>
      )}
    </>
  );
}
