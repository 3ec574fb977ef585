import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';
import type { Form } from '../form/useZodForm';
import type { ClientOutput, ClientValues } from './clientForm';

export function ClientFields({
  form,
}: {
  form: Form<ClientValues, ClientOutput>;
}): ReactNode {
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
      <FormTextField
        form={form}
        name="taxId"
        nextField="email"
        label={t('clients.fields.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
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
