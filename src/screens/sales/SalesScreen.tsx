import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saleList } from '../../api/sales/queries';
import { createSaleWrite } from '../../api/sales/writes';
import { usePagedList } from '../../api/usePagedList';
import { usePermission, useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { FilterBar, FilterChip, useSearch } from '../../components/FilterBar';
import { ListHeader } from '../../components/finance/ListHeader';
import { PeriodChip } from '../../components/finance/PeriodChip';
import { renderSaleListItem } from '../../components/finance/SaleListItem';
import { UnconfirmedWriteCard } from '../../components/finance/UnconfirmedWrite';
import { useMemberOptions } from '../../components/form/FormMemberField';
import { PagedList } from '../../components/PagedList';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import { getPeriodRange, type Period } from '../../domain/financeCalendar';
import type { ScreenProps } from '../../types/routes';

const PERIODS: Period[] = ['today', 'thisMonth', 'lastMonth'];

export function SalesScreen({ navigation }: ScreenProps<'Sales'>): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatter();
  const { store } = useStoreSelection();
  const runInStore = useRunInStore();
  const seesAllSales = usePermission('sales.viewAll');
  const canSell = usePermission('sales.create');
  const memberOptions = useMemberOptions();
  const search = useSearch();
  const [period, setPeriod] = useState<Period>();
  const [sellerId, setSellerId] = useState<string>();
  const [dateFrom, dateTo] = period ? getPeriodRange(period, getToday()) : [];
  const sales = usePagedList(saleList, {
    dateFrom,
    dateTo,
    sellerId,
    search: search.text || undefined,
  });
  const createSale = (): void =>
    runInStore(() => navigation.navigate('NewSale'));

  function clearFilters(): void {
    search.clear();
    setPeriod(undefined);
    setSellerId(undefined);
  }

  return (
    <AppScreen
      title={t(seesAllSales ? 'modules.Sales' : 'sales.own')}
      subtitle={store?.name ?? t('stores.consolidated')}
    >
      <FilterBar search={search} placeholder={t('sales.searchPlaceholder')}>
        <PeriodChip
          label={t('finance.fields.date')}
          periods={PERIODS}
          value={period}
          onChange={setPeriod}
        />
        {seesAllSales && (
          <FilterChip
            label={t('sales.seller')}
            anyLabel={t('sales.anySeller')}
            options={memberOptions}
            value={sellerId}
            onChange={setSellerId}
          />
        )}
      </FilterBar>
      <PagedList
        list={sales}
        renderItem={renderSaleListItem}
        header={
          <ListHeader>
            <UnconfirmedWriteCard definition={createSaleWrite} />
          </ListHeader>
        }
        onClearFilters={
          search.text || period || sellerId ? clearFilters : undefined
        }
        emptyState={{
          icon: ShoppingBag,
          title: t('sales.emptyTitle'),
          guidance: t('sales.emptyGuidance'),
          action: canSell
            ? { label: t('sales.makeFirst'), onPress: createSale }
            : undefined,
        }}
      />
      {canSell && (
        <FloatingActionButton label={t('sales.new')} onPress={createSale} />
      )}
    </AppScreen>
  );
}
