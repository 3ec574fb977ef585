import Wrench from 'lucide-react-native/icons/wrench';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../api/services/queries';
import { usePermission } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { FilterBar, useSearch } from '../../../components/FilterBar';
import { PagedList } from '../../../components/PagedList';
import { useRunInStore } from '../../../components/stores/StorePrompt';
import { RowCard } from '../../../components/ui/Card';
import { FloatingActionButton } from '../../../components/ui/FloatingActionButton';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import type { ServicePriceRead } from '../../../http/generated';
import { EditServiceForm, NewServiceForm } from './ServiceForms';

export function ServiceList(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const runInStore = useRunInStore();
  const canEdit = usePermission('products.edit');
  const search = useSearch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedService, setEditedService] = useState<ServicePriceRead>();
  const closeSheet = (): void => setIsSheetOpen(false);

  const openSheet = useCallback(
    (service?: ServicePriceRead) =>
      runInStore(() => {
        setEditedService(service);
        setIsSheetOpen(true);
      }),
    [runInStore],
  );

  const renderService = useCallback(
    (service: ServicePriceRead) => (
      <RowCard>
        <ListRow
          title={service.name}
          leading={<IconTile icon={Wrench} tone="info" />}
          trailing={
            <Text variant="value">{formatMoney(service.priceCents)}</Text>
          }
          onPress={canEdit ? () => openSheet(service) : undefined}
        />
      </RowCard>
    ),
    [canEdit, formatMoney, openSheet],
  );

  return (
    <>
      <FilterBar
        search={search}
        placeholder={t('services.searchPlaceholder')}
      />
      <PagedList
        list={useServices(search.text)}
        renderItem={renderService}
        onClearFilters={search.text ? search.clear : undefined}
        emptyState={{
          icon: Wrench,
          title: t('services.emptyTitle'),
          guidance: t(
            canEdit ? 'services.emptyGuidance' : 'stock.emptyReadOnly',
          ),
          action: canEdit
            ? { label: t('services.addFirst'), onPress: () => openSheet() }
            : undefined,
        }}
      />
      {canEdit && (
        <FloatingActionButton
          label={t('items.newService')}
          onPress={() => openSheet()}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t(editedService ? 'services.edit' : 'items.newService')}
        subtitle={t('services.sheetSubtitle')}
      >
        {editedService ? (
          <EditServiceForm service={editedService} onDone={closeSheet} />
        ) : (
          <NewServiceForm onDone={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
