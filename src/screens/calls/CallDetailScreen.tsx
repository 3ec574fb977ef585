import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall, type CallRecord } from '../../api/calls/hooks';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { ContactCard } from '../../components/clients/ContactCard';
import { QueryView } from '../../components/QueryView';
import { PendingBadge, StatusBadge } from '../../components/StatusBadge';
import { ReadOnlyNotice } from '../../components/stores/ReadOnlyNotice';
import { Card, RowCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/Screen';
import { Detail, DetailGrid } from '../../components/ui/Section';
import { Divider, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../types/routes';
import { CallFooter, CloseCallButton } from './components/CallActions';
import { ContactLog } from './components/ContactLog';

export function CallDetailScreen({
  navigation,
  route,
}: ScreenProps<'CallDetail'>): ReactNode {
  const { t } = useTranslation();
  const { isConsolidated } = useStoreSelection();
  const query = useCall(route.params.callId);
  const isEditable = query.data?.status === 'open' && !isConsolidated;
  return (
    <AppScreen
      title={t('calls.call')}
      subtitle={query.data?.client.name}
      trailing={query.data?.isPending && <PendingBadge />}
    >
      <QueryView query={query}>
        {call => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ReadOnlyNotice storeId={call.storeId} />
              <SubjectCard call={call} />
              <ContactCard
                name={call.client.name}
                phone={call.client.phone}
                onPress={() =>
                  navigation.navigate('ClientRecord', {
                    clientId: call.clientId,
                  })
                }
              />
              <LinkedRecords call={call} />
              <ContactLog
                call={call}
                query={{ ...query, data: call.contacts }}
              />
              {isEditable && <CloseCallButton callId={call.id} />}
            </ScrollContent>
            {isEditable && <CallFooter call={call} />}
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}

function SubjectCard({ call }: { call: CallRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(call.storeId);
  return (
    <Card>
      <Row align="flex-start">
        <Text variant="barTitle" isFlexible selectable>
          {call.subject}
        </Text>
        <StatusBadge
          status={call.status}
          label={t(`calls.status.${call.status}`)}
        />
      </Row>
      <Divider />
      <DetailGrid>
        <Detail label={t('calls.fields.channel')}>
          {t(`calls.channels.${call.channel}`)}
        </Detail>
        <Detail label={t('calls.fields.createdAt')}>
          {formatDateTime(call.createdAt)}
        </Detail>
      </DetailGrid>
    </Card>
  );
}

function LinkedRecords({ call }: { call: CallRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { orderId, orderNumber, quotes = [] } = call;
  if (!orderId && quotes.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {orderId && (
        <ListRow
          title={
            call.isPending
              ? t('orders.new')
              : t('orders.numbered', { number: orderNumber })
          }
          subtitle={t('calls.linkedOrder')}
          leading={<IconTile icon={Wrench} tone="success" />}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      {quotes.map(quote => (
        <ListRow
          key={quote.id}
          title={t('calls.linkedQuote', { number: quote.number })}
          subtitle={formatMoney(quote.totalCents)}
          leading={<IconTile icon={FileText} tone="warning" />}
          onPress={() =>
            navigation.navigate('QuoteDetail', { quoteId: quote.id })
          }
        />
      ))}
    </RowCard>
  );
}
