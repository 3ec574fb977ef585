import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { addContactWrite } from '../../../api/calls/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormTextField } from '../../../components/form/FormTextField';
import { SheetForm } from '../../../components/form/SheetForm';
import { useZodForm } from '../../../components/form/useZodForm';
import { requiredLongText } from '../../../domain/validation';
import type { CallSummary, ContactChannel } from '../../../http/generated';
import { useNewId } from '../../../state/useNewId';
import { FormChannelField } from './FormChannelField';

const contactSchema = z.object({
  channel: z.custom<ContactChannel>(),
  note: requiredLongText,
  at: z.string().nullable(),
});

export function ContactForm({
  call,
  onSaved,
}: {
  call: CallSummary;
  onSaved(): void;
}): ReactNode {
  const { t } = useTranslation();
  const addContact = useOnlineWrite(addContactWrite);
  const id = useNewId();
  const form = useZodForm(contactSchema, {
    channel: call.channel,
    note: '',
    at: null,
  });

  async function saveContact(
    fields: z.output<typeof contactSchema>,
  ): Promise<void> {
    await addContact({ callId: call.id, contact: { id, ...fields } });
    onSaved();
  }

  return (
    <SheetForm
      form={form}
      submitLabel={t('calls.saveContact')}
      onSubmit={saveContact}
    >
      <FormChannelField form={form} name="channel" />
      <FormTextField
        form={form}
        name="note"
        label={t('calls.fields.note')}
        placeholder={t('calls.notePlaceholder')}
        multiline
      />
      <FormDateField
        form={form}
        name="at"
        mode="datetime"
        label={t('calls.fields.at')}
        emptyLabel={t('calls.now')}
      />
    </SheetForm>
  );
}
