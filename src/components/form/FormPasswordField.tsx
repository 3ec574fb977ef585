import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { IconButton } from '../ui/IconButton';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export const currentPasswordSchema = z
  .string()
  .min(1, 'required')
  .max(200, 'tooLong');
export const newPasswordSchema = z
  .string()
  .min(10, 'passwordLength')
  .max(200, 'tooLong');

export function FormPasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('validation.passwordLength') : undefined}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
