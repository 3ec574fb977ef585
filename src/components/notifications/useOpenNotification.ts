import { useNavigation } from '@react-navigation/native';
import { useMarkNotificationsRead } from '../../api/notifications/hooks';
import { useAuthenticator, useSession } from '../../auth/session';
import type { NotificationRead } from '../../http/generated';

export type NotificationTarget = Pick<
  NotificationRead,
  'id' | 'kind' | 'storeId' | 'recordId'
>;

/** Switches to the notification's store and opens its record. */
export function useOpenNotification(): (
  target: NotificationTarget,
) => Promise<void> {
  const navigation = useNavigation();
  const authenticator = useAuthenticator();
  const { account } = useSession();
  const markRead = useMarkNotificationsRead();

  return async ({ id, kind, storeId, recordId }) => {
    // Offline it stays unread, and the record opens all the same.
    markRead([id]).catch(() => {});
    if (account.storeIds.includes(storeId)) {
      await authenticator.selectStore(storeId);
    }
    if (kind === 'low_stock') {
      navigation.navigate('ProductDetail', { productId: recordId });
    } else if (kind === 'order_assigned') {
      navigation.navigate('OrderDetail', { orderId: recordId });
    } else {
      navigation.navigate('QuoteDetail', { quoteId: recordId });
    }
  };
}
