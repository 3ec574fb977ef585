import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editClientWrite } from '../../api/clients/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import {
  clientSchema,
  type ClientOutput,
} from '../../components/clients/clientForm';
import { FormScreen } from '../../components/form/FormScreen';
import { useSaveEdit } from '../../components/form/useSaveEdit';
import { useZodForm } from '../../components/form/useZodForm';
import type { ScreenProps } from '../../types/routes';
import { ClientFieldsCard } from './components/ClientFieldsCard';
import { describeChangedFields } from './describeChangedFields';

export function EditClientScreen({
  navigation,
  route,
}: ScreenProps<'EditClient'>): ReactNode {
  const { client } = route.params;
  const { t } = useTranslation();
  const editClient = useOnlineWrite(editClientWrite);
  const form = useZodForm(clientSchema, {
    name: client.name,
    phone: client.phone ?? '',
    taxId: client.taxId ?? '',
    email: client.email ?? '',
    address: client.address ?? '',
  });
  const saveEdit = useSaveEdit<ClientOutput>({
    original: client,
    send: edit => editClient({ clientId: client.id, edit }),
    describeConflict: (current, edit) =>
      describeChangedFields(current, edit, field =>
        t(`clients.fields.${field}`),
      ),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen
      form={form}
      title={t('clients.edit')}
      subtitle={client.name}
      submitLabel={t('actions.saveChanges')}
      onSubmit={saveEdit}
    >
      <ClientFieldsCard form={form} clientId={client.id} />
    </FormScreen>
  );
}
