import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClients } from '../../api/clients/hooks';
import {
  createClientMutation,
  type NewClient,
} from '../../api/clients/mutations';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useNewId } from '../../state/useNewId';
import { FilterBar, useSearch } from '../FilterBar';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { PagedList } from '../PagedList';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { ClientFields } from './ClientFields';
import { clientSchema, createInitialValues } from './clientForm';

export type ChosenClient = NewClient;

interface ChoiceProps {
  onChoose(client: ChosenClient): void;
}

/** Finds a client, or creates one on the spot. Both work offline. */
export function ClientPicker({
  isOpen,
  onClose,
  onChoose,
}: SheetControl & ChoiceProps): ReactNode {
  const { t } = useTranslation();
  // The search text that a new client starts from; undefined while searching.
  const [newClientText, setNewClientText] = useState<string>();
  const isCreating = newClientText !== undefined;

  const chooseClient = useCallback(
    (client: ChosenClient) => {
      onClose();
      onChoose(client);
    },
    [onClose, onChoose],
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setNewClientText(undefined)}
      isTall={!isCreating}
      title={t(isCreating ? 'clients.new' : 'clients.choose')}
    >
      {isCreating ? (
        <QuickCreateForm searchText={newClientText} onChoose={chooseClient} />
      ) : (
        <ClientSearch onChoose={chooseClient} onCreate={setNewClientText} />
      )}
    </Sheet>
  );
}

function ClientSearch({
  onChoose,
  onCreate,
}: ChoiceProps & { onCreate(searchText: string): void }): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const renderClient = useCallback(
    (client: ChosenClient) => (
      <ListRow
        title={client.name}
        subtitle={client.phone ?? client.email}
        leading={<Avatar name={client.name} />}
        trailing={null}
        onPress={() => onChoose(client)}
      />
    ),
    [onChoose],
  );
  return (
    <>
      <FilterBar
        search={search}
        placeholder={t('clients.searchPlaceholder')}
        isOnSheet
      />
      <PagedList
        hasDividers
        list={useClients({ search: search.text || undefined })}
        renderItem={renderClient}
        header={
          <ListRow
            title={t('clients.new')}
            titleColor="primary"
            leading={<IconTile icon={UserPlus} tone="info" />}
            onPress={() => onCreate(search.text)}
          />
        }
        emptyState={{
          icon: Users,
          title: t('clients.noneFound'),
          guidance: t('clients.noneFoundGuidance'),
        }}
      />
    </>
  );
}

function QuickCreateForm({
  searchText,
  onChoose,
}: ChoiceProps & { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const submitMutation = useSubmitMutation();
  const id = useNewId();
  const form = useZodForm(clientSchema, createInitialValues(searchText));
  return (
    <SheetForm
      form={form}
      submitLabel={t('clients.save')}
      onSubmit={async values => {
        const client = { id, ...values };
        await submitMutation(createClientMutation, client);
        onChoose(client);
      }}
    >
      <ClientFields
        form={form}
        clientId={id}
        duplicateAction={{ label: t('clients.useExisting'), onPress: onChoose }}
      />
    </SheetForm>
  );
}
