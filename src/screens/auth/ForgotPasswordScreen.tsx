import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { usePasswordReset } from '../../api/auth/password';
import { FormError } from '../../components/form/FormError';
import { FormTextField } from '../../components/form/FormTextField';
import { useSubmission, useZodForm } from '../../components/form/useZodForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { requiredEmail } from '../../domain/validation';
import type { ScreenProps } from '../../types/routes';
import { EMAIL_INPUT_PROPS } from './emailInput';

const emailSchema = z.object({ email: requiredEmail });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { requestCode } = usePasswordReset();
  const form = useZodForm(emailSchema, route.params);
  const { submit } = useSubmission(form, async ({ email }) => {
    navigation.navigate('ResetPassword', {
      challengeId: await requestCode(email),
      email,
    });
  });
  return (
    <Screen>
      <TopBar title={t('reset.title')} />
      <ScrollContent>
        <Card>
          <Text color="secondaryText">{t('reset.intro')}</Text>
          <FormTextField
            form={form}
            name="email"
            label={t('auth.email')}
            {...EMAIL_INPUT_PROPS}
            returnKeyType="send"
            onSubmitEditing={submit}
          />
          <FormError form={form} />
        </Card>
        <Button label={t('reset.sendCode')} onPress={submit} />
      </ScrollContent>
    </Screen>
  );
}
