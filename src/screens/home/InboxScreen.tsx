import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Package from 'lucide-react-native/icons/package';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../api/notifications/hooks';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { useRunAction } from '../../components/errors';
import { describeNotification } from '../../components/notifications/describeNotification';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import { PagedList } from '../../components/PagedList';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { TouchableCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { NotificationRead } from '../../http/generated';

const KIND_TILES = {
  low_stock: { icon: Package, tone: 'accent' },
  order_assigned: { icon: Wrench, tone: 'info' },
  quote_approved: { icon: CircleCheck, tone: 'success' },
  quote_refused: { icon: CircleX, tone: 'danger' },
} as const;

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const markRead = useMarkNotificationsRead();
  const runAction = useRunAction();
  const hasUnread = useUnreadCount() > 0;
  return (
    <AppScreen
      title={t('inbox.title')}
      trailing={
        hasUnread && (
          <Button
            variant="link"
            label={t('inbox.markAllRead')}
            onPress={() => runAction(() => markRead(null))}
          />
        )
      }
    >
      <PagedList
        list={useNotifications()}
        renderItem={renderNotification}
        emptyState={{
          icon: Bell,
          title: t('inbox.emptyTitle'),
          guidance: t('inbox.emptyGuidance'),
        }}
      />
    </AppScreen>
  );
}

function renderNotification(notification: NotificationRead): ReactElement {
  return <NotificationCard notification={notification} />;
}

function NotificationCard({
  notification,
}: {
  notification: NotificationRead;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(notification.storeId);
  const openNotification = useOpenNotification();
  const { title, body } = describeNotification(notification, t, formatter);
  return (
    <TouchableCard onPress={() => openNotification(notification)}>
      <Row gap="md" align="flex-start">
        <IconTile {...KIND_TILES[notification.kind]} />
        <Column isFlexible gap="xs">
          <Text variant="value">{title}</Text>
          <Text variant="secondary" numberOfLines={3}>
            {body}
          </Text>
          <Row justify="space-between">
            <Text variant="label">
              {formatter.formatDateTime(notification.createdAt)}
            </Text>
            {notification.readAt === null && (
              <Badge tone="info" label={t('inbox.unread')} />
            )}
          </Row>
        </Column>
      </Row>
    </TouchableCard>
  );
}
