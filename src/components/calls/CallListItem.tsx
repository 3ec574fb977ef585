import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WithPending } from '../../api/orders/hooks';
import { useFormatter } from '../../auth/useFormatter';
import type { CallSummary } from '../../http/generated';
import { PendingBadge, StatusBadge } from '../StatusBadge';
import { useConsolidatedStoreName } from '../stores/ReadOnlyNotice';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Column, Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CHANNEL_ICONS } from './channels';

export function renderCallListItem(
  call: WithPending<CallSummary>,
): ReactElement {
  return <CallListItem call={call} />;
}

const CallListItem = memo(function CallCard({
  call,
}: {
  call: WithPending<CallSummary>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter(call.storeId);
  const storeName = useConsolidatedStoreName(call.storeId);
  return (
    <TouchableCard
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
    >
      <Row gap="md">
        <IconTile
          icon={CHANNEL_ICONS[call.channel]}
          tone={call.status === 'open' ? 'info' : 'neutral'}
        />
        <Column isFlexible>
          <Text variant="value" numberOfLines={2}>
            {call.subject}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {storeName
              ? `${storeName} · ${call.client.name}`
              : call.client.name}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row isWrapping justify="space-between">
        <Row>
          <StatusBadge
            status={call.status}
            label={t(`calls.status.${call.status}`)}
          />
          {call.isPending ? (
            <PendingBadge />
          ) : (
            <Text variant="secondary">
              {call.orderNumber === null
                ? t('calls.contactCount', { count: call.contactCount })
                : t('orders.numbered', { number: call.orderNumber })}
            </Text>
          )}
        </Row>
        <Text variant="secondary">{formatDateTime(call.lastContactAt)}</Text>
      </Row>
    </TouchableCard>
  );
});
