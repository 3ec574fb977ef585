import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useClientEquipment,
  type ClientRecord,
} from '../../../api/clients/hooks';
import type { QueryState } from '../../../api/useStoreQuery';
import { useStoreSelection } from '../../../auth/session';
import { EquipmentListRow } from '../../../components/clients/EquipmentListRow';
import { ReadOnlyNotice } from '../../../components/stores/ReadOnlyNotice';
import { Card, RowCard } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useToggle } from '../../../state/useToggle';
import { NewEquipmentForm } from './equipmentForms';
import { ProfileCard } from './ProfileCard';

interface DetailsTabProps {
  client: ClientRecord;
  query: QueryState<unknown>;
}

export function DetailsTab({ client, query }: DetailsTabProps): ReactNode {
  return (
    <ScrollContent onRefresh={client.isPending ? undefined : query.refetch}>
      <ReadOnlyNotice storeId={client.storeId} />
      <ProfileCard client={client} />
      <EquipmentSection client={client} query={query} />
    </ScrollContent>
  );
}

function EquipmentSection({ client, query }: DetailsTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = !useStoreSelection().isConsolidated && !client.isPending;
  const equipmentList = useClientEquipment(client.id);
  const sheet = useToggle();
  const isEmpty = equipmentList.length === 0;
  const hasFailed = Boolean(query.error);
  return (
    <Section
      title={t('equipment.title')}
      action={
        canAdd ? { label: t('equipment.add'), onPress: sheet.open } : undefined
      }
    >
      {!isEmpty && (
        <RowCard>
          {equipmentList.map(equipment => (
            <EquipmentListRow
              key={equipment.id}
              equipment={equipment}
              onPress={() =>
                navigation.navigate('Equipment', {
                  clientId: client.id,
                  equipmentId: equipment.id,
                })
              }
            />
          ))}
        </RowCard>
      )}
      {isEmpty && !client.isPartial && (
        <Card>
          <Text color="secondaryText">{t('equipment.emptyGuidance')}</Text>
        </Card>
      )}
      {isEmpty && client.isPartial && !hasFailed && (
        <Skeleton cardCount={1} lineCount={2} />
      )}
      {client.isPartial && hasFailed && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          text={t('equipment.notLoaded')}
          action={{ label: t('actions.retry'), onPress: query.refetch }}
        />
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('equipment.new')}
        subtitle={client.name}
      >
        <NewEquipmentForm clientId={client.id} onSaved={sheet.close} />
      </Sheet>
    </Section>
  );
}
