import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useSignIn } from '../../api/auth/signIn';
import { useAuthenticator } from '../../auth/session';
import { FormError } from '../../components/form/FormError';
import {
  currentPasswordSchema,
  FormPasswordField,
} from '../../components/form/FormPasswordField';
import { FormTextField } from '../../components/form/FormTextField';
import { useSubmission, useZodForm } from '../../components/form/useZodForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { requiredEmail } from '../../domain/validation';
import { getProblem } from '../../http/ApiError';
import { useObservable } from '../../state/Observable';
import type { ScreenProps } from '../../types/routes';
import { AuthHeading } from './components/AuthHeading';
import { EMAIL_INPUT_PROPS } from './emailInput';

const credentialsSchema = z.object({
  email: requiredEmail,
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { submitCredentials } = useSignIn();
  const authState = useObservable(useAuthenticator().state);
  const form = useZodForm(credentialsSchema, { email: '', password: '' });

  const { submit } = useSubmission(form, async credentials => {
    try {
      const challengeId = await submitCredentials(credentials);
      navigation.navigate('VerifyCode', {
        challengeId,
        email: credentials.email,
      });
    } catch (error) {
      if (getProblem(error)?.code !== 'invalid_credentials') {
        throw error;
      }
      form.setError('password', { message: 'invalid_credentials' });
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
              {...EMAIL_INPUT_PROPS}
            />
            <FormPasswordField
              form={form}
              name="password"
              label={t('auth.password')}
              returnKeyType="go"
              onSubmitEditing={submit}
            />
            <FormError form={form} />
            <Row justify="flex-end">
              <Button
                variant="link"
                label={t('reset.forgot')}
                onPress={() =>
                  navigation.navigate('ForgotPassword', {
                    email: form.getValues('email'),
                  })
                }
              />
            </Row>
          </Card>
          <Button
            label={t('auth.signIn')}
            onPress={submit}
            isBusy={form.formState.isSubmitting}
          />
          <Text variant="secondary" align="center">
            {t('auth.noAccount')}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
