import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDuplicateClients } from '../../api/clients/hooks';
import type { IdentifierField } from '../../domain/clients';
import type { ClientRead } from '../../http/generated';
import { useDebouncedValue } from '../../state/useDebouncedValue';
import type { Form } from '../form/useZodForm';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { ClientOutput, ClientValues } from './clientForm';

const LOOKUP_DELAY_MS = 250;
const MAX_WARNING_COUNT = 3;

export interface ClientFormProps {
  form: Form<ClientValues, ClientOutput>;
  /** The client that the form creates or edits. It is not its own duplicate. */
  clientId: string;
  /** What a warning offers to do with the existing client. */
  duplicateAction: { label: string; onPress(client: ClientRead): void };
}

/** Names the other clients that have the value of `field`. It never prevents saving. */
export function DuplicateWarning({
  form,
  clientId,
  duplicateAction,
  field,
}: ClientFormProps & { field: IdentifierField }): ReactNode {
  const { t } = useTranslation();
  const value = useDebouncedValue(
    useWatch({ control: form.control, name: field }),
    LOOKUP_DELAY_MS,
  );
  const duplicates = useDuplicateClients(field, value, clientId);
  const getWarningText = ({ name }: ClientRead): string =>
    t(`clients.duplicate.${field}`, { name });
  useAnnouncement(duplicates[0] && getWarningText(duplicates[0]));
  return duplicates.slice(0, MAX_WARNING_COUNT).map(client => (
    <Notice
      key={client.id}
      icon={Users}
      text={getWarningText(client)}
      action={{
        label: duplicateAction.label,
        onPress: () => duplicateAction.onPress(client),
      }}
    />
  ));
}
