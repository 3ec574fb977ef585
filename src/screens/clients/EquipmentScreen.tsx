import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useClientEquipment } from '../../api/clients/hooks';
import { useStoreCache } from '../../api/StoreCache';
import { useEquipmentHistory } from '../../api/warranty/hooks';
import { usePermission, useStoreSelection } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { RepairRow } from '../../components/clients/RepairRow';
import { useWarrantyText } from '../../components/clients/useWarrantyText';
import { QueryView } from '../../components/QueryView';
import { ReadOnlyNotice } from '../../components/stores/ReadOnlyNotice';
import { Button } from '../../components/ui/Button';
import { Card, RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Footer, ScrollContent } from '../../components/ui/Screen';
import { Detail, DetailGrid, Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { Skeleton } from '../../components/ui/Skeleton';
import { getEquipmentName } from '../../domain/orders';
import type { OrderEquipment } from '../../http/generated';
import { useToggle } from '../../state/useToggle';
import type { ScreenProps } from '../../types/routes';
import { EditEquipmentForm } from './components/equipmentForms';

const DETAIL_FIELDS = ['type', 'serial', 'brand', 'model'] as const;

/** One piece of a client's equipment, with its warranty and repairs. */
export function EquipmentScreen({
  navigation,
  route,
}: ScreenProps<'Equipment'>): ReactNode {
  const { clientId, equipmentId } = route.params;
  const { t } = useTranslation();
  const cache = useStoreCache();
  const { isConsolidated } = useStoreSelection();
  const canEdit = usePermission('clients.edit') && !isConsolidated;
  const editSheet = useToggle();
  const clientQuery = useClient(clientId);
  const client = clientQuery.data;
  const equipment = useClientEquipment(clientId).find(
    ({ id }) => id === equipmentId,
  );
  return (
    <AppScreen
      title={equipment ? getEquipmentName(equipment) : t('equipment.title')}
      subtitle={client?.name}
      trailing={
        equipment &&
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t('equipment.edit')}
            onPress={editSheet.open}
          />
        )
      }
    >
      <QueryView
        query={{
          ...clientQuery,
          data: client && equipment && { client, equipment },
        }}
      >
        {record => (
          <>
            <ScrollContent
              onRefresh={() => cache.invalidate(['clients', 'orders'])}
            >
              <ReadOnlyNotice storeId={record.client.storeId} />
              <Card>
                <DetailGrid>
                  {DETAIL_FIELDS.map(field => (
                    <Detail key={field} label={t(`equipment.${field}`)}>
                      {record.equipment[field] || '—'}
                    </Detail>
                  ))}
                </DetailGrid>
              </Card>
              <RepairHistory
                equipment={record.equipment}
                storeId={record.client.storeId}
              />
            </ScrollContent>
            {!isConsolidated && (
              <Footer>
                <Button
                  isFlexible
                  label={t('orders.new')}
                  onPress={() => navigation.navigate('NewOrder', record)}
                />
              </Footer>
            )}
            <Sheet
              isOpen={editSheet.isOpen}
              onClose={editSheet.close}
              title={t('equipment.edit')}
            >
              <EditEquipmentForm
                clientId={clientId}
                equipment={record.equipment}
                onSaved={editSheet.close}
              />
            </Sheet>
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}

function RepairHistory({
  equipment,
  storeId,
}: {
  equipment: OrderEquipment;
  storeId: string;
}): ReactNode {
  const { t } = useTranslation();
  const getWarrantyText = useWarrantyText(storeId);
  const history = useEquipmentHistory(equipment);
  const warrantyUntil = history?.data?.coveringRepair?.warrantyUntil;
  return (
    history && (
      <>
        {warrantyUntil && (
          <Notice
            tone="success"
            icon={ShieldCheck}
            text={getWarrantyText(warrantyUntil)}
          />
        )}
        <Section title={t('warranty.repairs')}>
          <QueryView query={history} skeleton={<Skeleton cardCount={1} />}>
            {({ repairs }) =>
              repairs.length > 0 ? (
                <RowCard>
                  {repairs.map(repair => (
                    <RepairRow key={repair.id} repair={repair} />
                  ))}
                </RowCard>
              ) : (
                <EmptyState
                  icon={History}
                  title={t('warranty.noRepairs')}
                  guidance={t('warranty.noRepairsGuidance')}
                />
              )
            }
          </QueryView>
        </Section>
      </>
    )
  );
}
