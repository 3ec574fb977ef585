import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { usePasswordReset } from '../../api/auth/password';
import { useRunAction } from '../../components/errors';
import { FormError } from '../../components/form/FormError';
import {
  FormPasswordField,
  newPasswordSchema,
} from '../../components/form/FormPasswordField';
import {
  useFieldErrorText,
  useSubmission,
  useZodForm,
} from '../../components/form/useZodForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../components/ui/Toast';
import { TopBar } from '../../components/ui/TopBar';
import type { ScreenProps } from '../../types/routes';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';

const answerSchema = z.object({
  code: z.string().length(CODE_LENGTH, 'codeLength'),
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { challengeId, email } = route.params;
  const { t } = useTranslation();
  const { requestCode, submitAnswer } = usePasswordReset();
  const showToast = useToast();
  const runAction = useRunAction();
  const getFieldErrorText = useFieldErrorText();
  const form = useZodForm(answerSchema, { code: '', newPassword: '' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });

  const { submit } = useSubmission(form, async answer => {
    await submitAnswer({ challengeId, ...answer });
    showToast({ text: t('reset.done') });
    navigation.popTo('SignIn');
  });

  async function resendCode(): Promise<void> {
    navigation.setParams({ challengeId: await requestCode(email) });
    showToast({ text: t('auth.codeResent') });
  }

  return (
    <Screen>
      <TopBar title={t('reset.title')} />
      <ScrollContent>
        <Card>
          <Text color="secondaryText">{t('reset.codeSent', { email })}</Text>
          <CodeInput
            value={field.value}
            error={getFieldErrorText(fieldState.error)}
            onChange={field.onChange}
          />
          <FormPasswordField
            form={form}
            name="newPassword"
            isNew
            label={t('auth.newPassword')}
            onSubmitEditing={submit}
          />
          <FormError form={form} />
        </Card>
        <Button label={t('reset.save')} onPress={submit} />
        <Button
          variant="link"
          label={t('auth.resend')}
          onPress={() => runAction(resendCode)}
        />
      </ScrollContent>
    </Screen>
  );
}
