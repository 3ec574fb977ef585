import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderCount, useOrders } from '../../api/orders/hooks';
import {
  ACTIVE_ORDERS_FILTER,
  type OrderFilter,
} from '../../api/orders/queries';
import { usePermission } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { FilterBar, FilterChip, useSearch } from '../../components/FilterBar';
import { useMemberOptions } from '../../components/form/FormMemberField';
import { renderOrderListItem } from '../../components/orders/OrderListItem';
import { PagedList } from '../../components/PagedList';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { PRIORITIES } from '../../domain/orders';
import { ORDER_STATUSES } from '../../domain/orderStatus';
import type { OrderStatus, Priority } from '../../http/generated';
import type { TabScreenProps } from '../../types/routes';

const ATTENTION_VIEWS = ['late', 'stalled', 'unassigned'] as const;

type StatusView = 'active' | OrderStatus | (typeof ATTENTION_VIEWS)[number];

interface Selection {
  view?: StatusView;
  priority?: Priority;
  technicianId?: string;
}

function createStatusFilter(view: StatusView | undefined): OrderFilter {
  switch (view) {
    case undefined:
      return {};
    case 'active':
      return ACTIVE_ORDERS_FILTER;
    case 'late':
    case 'stalled':
    case 'unassigned':
      return { attention: view };
    default:
      return { status: [view] };
  }
}

export function OrdersScreen({ route }: TabScreenProps<'Orders'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runInStore = useRunInStore();
  const seesAllOrders = usePermission('orders.viewAll');
  const memberOptions = useMemberOptions();
  const search = useSearch();
  const [{ view, priority, technicianId }, setSelection] = useState<Selection>({
    view: route.params?.attention ?? 'active',
  });
  const updateSelection = (changes: Selection): void =>
    setSelection(selection => ({ ...selection, ...changes }));

  useEffect(() => {
    if (route.params?.attention) {
      setSelection({ view: route.params.attention });
    }
  }, [route.params]);

  // A search in the default view also finds delivered and cancelled orders.
  const shownView = search.text && view === 'active' ? undefined : view;
  const orders = useOrders({
    ...createStatusFilter(shownView),
    priority: priority && [priority],
    technicianId,
    search: search.text || undefined,
  });
  const activeCount = useOrderCount(ACTIVE_ORDERS_FILTER);
  const isFiltered = Boolean(
    search.text || priority || technicianId || (view && view !== 'active'),
  );
  const createOrder = (): void =>
    runInStore(() => navigation.navigate('NewOrder'));

  function clearFilters(): void {
    search.clear();
    setSelection({ view: 'active' });
  }

  return (
    <AppScreen
      kind="tab"
      title={t('orders.title')}
      trailing={
        activeCount !== undefined && (
          <Text variant="secondary">
            {t('orders.activeCount', { count: activeCount })}
          </Text>
        )
      }
    >
      <FilterBar
        search={search}
        placeholder={t('orders.searchPlaceholder')}
        trailing={
          <IconButton
            icon={ScanLine}
            label={t('equipment.scanLabel')}
            onPress={() => navigation.navigate('Scan')}
          />
        }
      >
        <FilterChip<StatusView>
          label={t('orders.fields.status')}
          anyLabel={t('orders.anyStatus')}
          options={[
            { value: 'active', label: t('orders.views.active') },
            ...ORDER_STATUSES.map(status => ({
              value: status,
              label: t(`orders.status.${status}`),
            })),
            ...ATTENTION_VIEWS.filter(
              name => seesAllOrders || name !== 'unassigned',
            ).map(name => ({ value: name, label: t(`orders.views.${name}`) })),
          ]}
          value={shownView}
          onChange={value => updateSelection({ view: value })}
        />
        <FilterChip
          label={t('orders.fields.priority')}
          anyLabel={t('orders.anyPriority')}
          options={PRIORITIES.map(value => ({
            value,
            label: t(`orders.priority.${value}`),
          }))}
          value={priority}
          onChange={value => updateSelection({ priority: value })}
        />
        {seesAllOrders && (
          <FilterChip
            label={t('orders.fields.technicianId')}
            anyLabel={t('orders.anyTechnician')}
            options={memberOptions}
            value={technicianId}
            onChange={value => updateSelection({ technicianId: value })}
          />
        )}
      </FilterBar>
      <PagedList
        list={orders}
        renderItem={renderOrderListItem}
        onClearFilters={isFiltered ? clearFilters : undefined}
        emptyState={{
          icon: Wrench,
          title: t('orders.emptyTitle'),
          guidance: t('orders.emptyGuidance'),
          action: { label: t('orders.openFirst'), onPress: createOrder },
        }}
      />
      <FloatingActionButton label={t('orders.new')} onPress={createOrder} />
    </AppScreen>
  );
}
