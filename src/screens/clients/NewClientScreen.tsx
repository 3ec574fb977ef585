import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createClientMutation } from '../../api/clients/mutations';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useStoreSelection } from '../../auth/session';
import {
  clientSchema,
  createInitialValues,
  type ClientOutput,
} from '../../components/clients/clientForm';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { useToast } from '../../components/ui/Toast';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { ClientFieldsCard } from './components/ClientFieldsCard';

export function NewClientScreen({
  navigation,
  route,
}: ScreenProps<'NewClient'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const submitMutation = useSubmitMutation();
  const showToast = useToast();
  const clientId = useNewId();
  const form = useZodForm(
    clientSchema,
    createInitialValues(route.params?.searchText ?? ''),
  );

  async function saveClient(values: ClientOutput): Promise<void> {
    const outcome = await submitMutation(createClientMutation, {
      id: clientId,
      ...values,
    });
    showToast({
      text: t(outcome === 'synced' ? 'clients.saved' : 'offline.saved'),
    });
    navigation.replace('ClientRecord', { clientId });
  }

  return (
    <FormScreen
      form={form}
      title={t('clients.new')}
      subtitle={store?.name}
      submitLabel={t('clients.save')}
      onSubmit={saveClient}
    >
      <ClientFieldsCard form={form} clientId={clientId} />
    </FormScreen>
  );
}
