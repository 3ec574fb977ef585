import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClients } from '../../api/clients/hooks';
import { AppScreen } from '../../components/AppScreen';
import { FilterBar, useSearch } from '../../components/FilterBar';
import { PagedList } from '../../components/PagedList';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import { renderClientListItem } from './components/ClientListItem';

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runInStore = useRunInStore();
  const search = useSearch();
  const clients = useClients({ search: search.text || undefined });
  const createClient = (): void =>
    runInStore(() =>
      navigation.navigate('NewClient', { searchText: search.text }),
    );
  return (
    <AppScreen kind="tab" title={t('tabs.Clients')}>
      <FilterBar search={search} placeholder={t('clients.searchPlaceholder')} />
      <PagedList
        list={clients}
        renderItem={renderClientListItem}
        onClearFilters={search.text ? search.clear : undefined}
        emptyState={{
          icon: Users,
          title: t('clients.emptyTitle'),
          guidance: t('clients.emptyGuidance'),
          action: { label: t('clients.addFirst'), onPress: createClient },
        }}
      />
      <FloatingActionButton label={t('clients.new')} onPress={createClient} />
    </AppScreen>
  );
}
