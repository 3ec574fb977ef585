import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WithPending } from '../../../api/orders/hooks';
import { PendingBadge } from '../../../components/StatusBadge';
import { useConsolidatedStoreName } from '../../../components/stores/ReadOnlyNotice';
import { Avatar } from '../../../components/ui/Avatar';
import { RowCard } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Column, Row } from '../../../components/ui/Stack';
import { createPhoneUrl, useOpenUrl } from '../../../components/useOpenUrl';
import type { ClientRead } from '../../../http/generated';

export function renderClientListItem(
  client: WithPending<ClientRead>,
): ReactElement {
  return <ClientListItem client={client} />;
}

const ClientListItem = memo(function ClientCard({
  client,
}: {
  client: WithPending<ClientRead>;
}): ReactNode {
  const { id, name, phone, email } = client;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const storeName = useConsolidatedStoreName(client.storeId);
  const contact = phone ?? email ?? t('clients.noPhone');
  return (
    <RowCard>
      <Row>
        <Column isFlexible>
          <ListRow
            title={name}
            subtitle={storeName ? `${storeName} · ${contact}` : contact}
            leading={<Avatar name={name} />}
            trailing={client.isPending ? <PendingBadge /> : null}
            onPress={() =>
              navigation.navigate('ClientRecord', { clientId: id })
            }
          />
        </Column>
        {phone && !client.isPending && (
          <IconButton
            icon={Phone}
            variant="info"
            label={t('clients.call', { name })}
            onPress={() => openUrl(createPhoneUrl('tel', phone))}
          />
        )}
      </Row>
    </RowCard>
  );
});
