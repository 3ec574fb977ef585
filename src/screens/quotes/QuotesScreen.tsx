import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { quoteList } from '../../api/quotes/queries';
import { usePagedList } from '../../api/usePagedList';
import { usePermission } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { FilterBar, useSearch } from '../../components/FilterBar';
import { PagedList } from '../../components/PagedList';
import { renderQuoteListItem } from '../../components/quotes/QuoteListItem';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { Chip } from '../../components/ui/Chip';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import { QUOTE_STATUSES } from '../../domain/quotes';
import type { QuoteStatus } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';

export function QuotesScreen({
  navigation,
  route,
}: ScreenProps<'Quotes'>): ReactNode {
  const { t } = useTranslation();
  const runInStore = useRunInStore();
  const canCreate = usePermission('quotes.edit');
  const search = useSearch();
  const [status, setStatus] = useState<QuoteStatus | undefined>(
    route.params?.status,
  );
  useEffect(() => setStatus(route.params?.status), [route.params]);
  const quotes = usePagedList(quoteList, {
    status: status && [status],
    search: search.text || undefined,
  });
  const createQuote = (): void =>
    runInStore(() => navigation.navigate('NewQuote'));

  function clearFilters(): void {
    search.clear();
    setStatus(undefined);
  }

  return (
    <AppScreen title={t('modules.Quotes')}>
      <FilterBar search={search} placeholder={t('quotes.searchPlaceholder')}>
        {[undefined, ...QUOTE_STATUSES].map(value => (
          <Chip
            key={value ?? 'all'}
            label={value ? t(`quotes.status.${value}`) : t('quotes.all')}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </FilterBar>
      <PagedList
        list={quotes}
        renderItem={renderQuoteListItem}
        onClearFilters={search.text || status ? clearFilters : undefined}
        emptyState={{
          icon: FileText,
          title: t('quotes.emptyTitle'),
          guidance: t(
            canCreate ? 'quotes.emptyGuidance' : 'quotes.emptyReadOnly',
          ),
          action: canCreate
            ? { label: t('quotes.createFirst'), onPress: createQuote }
            : undefined,
        }}
      />
      {canCreate && (
        <FloatingActionButton label={t('quotes.new')} onPress={createQuote} />
      )}
    </AppScreen>
  );
}
