import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useChangePassword } from '../../../api/auth/password';
import {
  currentPasswordSchema,
  FormPasswordField,
  newPasswordSchema,
} from '../../../components/form/FormPasswordField';
import { SheetForm } from '../../../components/form/SheetForm';
import { useZodForm } from '../../../components/form/useZodForm';
import { Sheet, type SheetControl } from '../../../components/ui/Sheet';
import { useToast } from '../../../components/ui/Toast';

const changeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordSheet(sheetProps: SheetControl): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      title={t('settings.changePassword')}
      subtitle={t('settings.changePasswordDetail')}
    >
      <ChangePasswordForm onDone={sheetProps.onClose} />
    </Sheet>
  );
}

function ChangePasswordForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const showToast = useToast();
  const form = useZodForm(changeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  return (
    <SheetForm
      form={form}
      submitLabel={t('reset.save')}
      onSubmit={async change => {
        await changePassword(change);
        onDone();
        showToast({ text: t('settings.passwordChanged') });
      }}
    >
      <FormPasswordField
        form={form}
        name="currentPassword"
        nextField="newPassword"
        label={t('auth.currentPassword')}
      />
      <FormPasswordField
        form={form}
        name="newPassword"
        isNew
        label={t('auth.newPassword')}
      />
    </SheetForm>
  );
}
