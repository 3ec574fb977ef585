import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';
import { DuplicateWarning, type ClientFormProps } from './DuplicateWarning';

export function ClientFields(props: ClientFormProps): ReactNode {
  const { form } = props;
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextField="phone"
        label={t('clients.fields.name')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="phone"
        nextField="taxId"
        label={t('clients.fields.phone')}
        inputMode="tel"
      />
      <DuplicateWarning {...props} field="phone" />
      <FormTextField
        form={form}
        name="taxId"
        nextField="email"
        label={t('clients.fields.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DuplicateWarning {...props} field="taxId" />
      <FormTextField
        form={form}
        name="email"
        nextField="address"
        label={t('clients.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="address"
        label={t('clients.fields.address')}
        autoCapitalize="words"
      />
    </>
  );
}
