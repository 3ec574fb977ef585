import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalls } from '../../api/calls/hooks';
import { AppScreen } from '../../components/AppScreen';
import { renderCallListItem } from '../../components/calls/CallListItem';
import { FilterBar, useSearch } from '../../components/FilterBar';
import { PagedList } from '../../components/PagedList';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { Chip } from '../../components/ui/Chip';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import type { CallStatus } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';

const STATUS_FILTERS = [undefined, 'open', 'converted', 'closed'] as const;

export function CallsScreen({ navigation }: ScreenProps<'Calls'>): ReactNode {
  const { t } = useTranslation();
  const runInStore = useRunInStore();
  const search = useSearch();
  const [status, setStatus] = useState<CallStatus>();
  const calls = useCalls({
    status: status && [status],
    search: search.text || undefined,
  });
  const registerCall = (): void =>
    runInStore(() => navigation.navigate('NewCall'));

  function clearFilters(): void {
    search.clear();
    setStatus(undefined);
  }

  return (
    <AppScreen title={t('modules.Calls')}>
      <FilterBar search={search} placeholder={t('calls.searchPlaceholder')}>
        {STATUS_FILTERS.map(value => (
          <Chip
            key={value ?? 'all'}
            label={t(`calls.filters.${value ?? 'all'}`)}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </FilterBar>
      <PagedList
        list={calls}
        renderItem={renderCallListItem}
        onClearFilters={search.text || status ? clearFilters : undefined}
        emptyState={{
          icon: Phone,
          title: t('calls.emptyTitle'),
          guidance: t('calls.emptyGuidance'),
          action: { label: t('calls.register'), onPress: registerCall },
        }}
      />
      <FloatingActionButton label={t('calls.new')} onPress={registerCall} />
    </AppScreen>
  );
}
