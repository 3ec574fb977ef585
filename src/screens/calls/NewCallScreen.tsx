import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { createCallWrite } from '../../api/calls/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useStoreSelection } from '../../auth/session';
import type { ChosenClient } from '../../components/clients/ClientPicker';
import { FormClientRow } from '../../components/clients/FormClientRow';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Card, RowCard } from '../../components/ui/Card';
import { useToast } from '../../components/ui/Toast';
import {
  createChoiceSchema,
  optionalLongText,
  requiredText,
} from '../../domain/validation';
import type { ContactChannel } from '../../http/generated';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { FormChannelField } from './components/FormChannelField';

const callSchema = z.object({
  client: createChoiceSchema<ChosenClient>(),
  subject: requiredText,
  channel: z.custom<ContactChannel>(),
  note: optionalLongText.transform(text => text || null),
});

export function NewCallScreen({
  navigation,
  route,
}: ScreenProps<'NewCall'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const createCall = useOnlineWrite(createCallWrite);
  const showToast = useToast();
  const callId = useNewId();
  const form = useZodForm(callSchema, {
    client: route.params?.client ?? null,
    subject: '',
    channel: 'phone',
    note: '',
  });

  async function saveCall({
    client,
    ...fields
  }: z.output<typeof callSchema>): Promise<void> {
    await createCall({ id: callId, clientId: client.id, ...fields });
    showToast({ text: t('calls.registered') });
    navigation.replace('CallDetail', { callId });
  }

  return (
    <FormScreen
      form={form}
      title={t('calls.new')}
      subtitle={store?.name}
      submitLabel={t('calls.save')}
      onSubmit={saveCall}
    >
      <RowCard>
        <FormClientRow form={form} name="client" />
      </RowCard>
      <Card>
        <FormTextField
          form={form}
          name="subject"
          nextField="note"
          label={t('calls.fields.subject')}
          placeholder={t('calls.subjectPlaceholder')}
        />
        <FormChannelField form={form} name="channel" />
        <FormTextField
          form={form}
          name="note"
          label={t('calls.fields.note')}
          placeholder={t('calls.optionalNotePlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
