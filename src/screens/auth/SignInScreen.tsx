import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSignIn } from '../../api/auth/signIn';
import { useAuthenticator } from '../../auth/session';
import { FormTextField } from '../../components/form/FormTextField';
import { useSubmission, useZodForm } from '../../components/form/useZodForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { requiredEmail } from '../../domain/validation';
import { getProblem } from '../../http/ApiError';
import { useObservable } from '../../state/Observable';
import type { ScreenProps } from '../../types/routes';
import { AuthHeading } from './components/AuthHeading';
import { getAuthErrorText } from './getAuthErrorText';

const credentialsSchema = z.object({
  email: requiredEmail,
  password: z.string().min(1, 'required'),
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { submitCredentials } = useSignIn();
  const authState = useObservable(useAuthenticator().state);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useZodForm(credentialsSchema, { email: '', password: '' });
  const { errors, isSubmitting } = form.formState;

  const { submit } = useSubmission(form, async credentials => {
    try {
      const challengeId = await submitCredentials(credentials);
      navigation.navigate('VerifyCode', {
        challengeId,
        email: credentials.email,
      });
    } catch (error) {
      if (getProblem(error)?.code === 'invalid_credentials') {
        form.setError('password', { message: 'invalid_credentials' });
      } else {
        form.setError('root', { message: getAuthErrorText(t, error) });
      }
    }
  });

  return (
    <Screen>
      <ScrollContent>
        <AuthHeading title="Fixlane" subtitle={t('auth.tagline')} />
        {authState.status === 'signedOut' && authState.wasRevoked && (
          <Notice tone="info" text={t('auth.revoked')} />
        )}
        <Column gap="xl">
          <Card>
            <FormTextField
              form={form}
              name="email"
              nextField="password"
              label={t('auth.email')}
              icon={Mail}
              inputMode="email"
              autoComplete="username"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormTextField
              form={form}
              name="password"
              label={t('auth.password')}
              icon={Lock}
              secureTextEntry={!isPasswordVisible}
              autoComplete="current-password"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="go"
              onSubmitEditing={submit}
              trailing={
                <IconButton
                  variant="plain"
                  icon={isPasswordVisible ? EyeOff : Eye}
                  label={t(
                    isPasswordVisible
                      ? 'auth.hidePassword'
                      : 'auth.showPassword',
                  )}
                  onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                />
              }
            />
            {errors.root?.message ? (
              <Notice tone="danger" text={errors.root.message} />
            ) : null}
          </Card>
          <Button
            label={t('auth.signIn')}
            onPress={submit}
            isBusy={isSubmitting}
          />
          <Text variant="secondary" align="center">
            {t('auth.noAccount')}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
