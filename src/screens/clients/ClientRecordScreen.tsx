import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, type ClientRecord } from '../../api/clients/hooks';
import type { QueryState } from '../../api/useStoreQuery';
import {
  useAccount,
  usePermission,
  useStoreSelection,
} from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { ClientEntriesList } from '../../components/finance/ClientEntriesList';
import { ClientSalesList } from '../../components/finance/ClientSalesList';
import { QueryView } from '../../components/QueryView';
import { PendingBadge } from '../../components/StatusBadge';
import { IconButton } from '../../components/ui/IconButton';
import { SwipeTabs } from '../../components/ui/SwipeTabs';
import type { Permission } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { ClientFooter } from './components/ClientFooter';
import { DetailsTab } from './components/DetailsTab';
import { CallsTab, OrdersTab } from './components/HistoryTabs';

interface ClientTab {
  name: 'details' | 'orders' | 'calls' | 'sales' | 'financial';
  permission?: Permission;
  render(): ReactNode;
}

export function ClientRecordScreen({
  navigation,
  route,
}: ScreenProps<'ClientRecord'>): ReactNode {
  const { t } = useTranslation();
  const { isConsolidated } = useStoreSelection();
  const canEdit = usePermission('clients.edit') && !isConsolidated;
  const query = useClient(route.params.clientId);
  const client = query.data;
  return (
    <AppScreen
      title={client?.name ?? t('clients.client')}
      trailing={
        client?.isPending ? (
          <PendingBadge />
        ) : (
          client &&
          canEdit && (
            <IconButton
              icon={Pencil}
              label={t('clients.edit')}
              onPress={() => navigation.navigate('EditClient', { client })}
            />
          )
        )
      }
    >
      <QueryView query={query}>
        {data => <ClientTabs client={data} query={query} />}
      </QueryView>
    </AppScreen>
  );
}

function ClientTabs({
  client,
  query,
}: {
  client: ClientRecord;
  query: QueryState<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useAccount();
  const { isConsolidated } = useStoreSelection();
  const tabs: ClientTab[] = [
    {
      name: 'details',
      render: () => <DetailsTab client={client} query={query} />,
    },
    { name: 'orders', render: () => <OrdersTab clientId={client.id} /> },
    {
      name: 'calls',
      permission: 'calls.edit',
      render: () => <CallsTab client={client} />,
    },
    {
      name: 'sales',
      permission: 'sales.create',
      render: () => <ClientSalesList clientId={client.id} />,
    },
    {
      name: 'financial',
      permission: 'receivables.view',
      render: () => <ClientEntriesList clientId={client.id} />,
    },
  ];
  return (
    <SwipeTabs
      tabs={tabs
        .filter(
          ({ permission }) => !permission || permissions.includes(permission),
        )
        .map(tab => ({ ...tab, label: t(`clients.tabs.${tab.name}`) }))}
      renderFooter={() => !isConsolidated && <ClientFooter client={client} />}
    />
  );
}
