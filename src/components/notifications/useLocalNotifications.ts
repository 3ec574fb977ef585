import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotifications } from '../../api/notifications/hooks';
import { useFormatter } from '../../auth/useFormatter';
import type { NotificationRead } from '../../http/generated';
import { useDraft } from '../../offline/useDraft';
import { usePlatform } from '../../platform/services';
import { describeNotification } from './describeNotification';
import {
  useOpenNotification,
  type NotificationTarget,
} from './useOpenNotification';

const MAX_REMEMBERED_COUNT = 200;

/** Raises each unread notification once on this phone, and opens the one that is tapped. */
export function useLocalNotifications(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { notifications, permissions } = usePlatform();
  const unread = useUnreadNotifications();
  const shownIds = useDraft<string[]>('shown-notifications');
  const openNotification = useEffectEvent(useOpenNotification());

  const showNewNotifications = useEffectEvent(
    async (candidates: NotificationRead[]) => {
      const knownIds = shownIds.value ?? [];
      const unseen = candidates.filter(({ id }) => !knownIds.includes(id));
      if (unseen.length === 0) {
        return;
      }
      await shownIds.setValue(
        [...unseen.map(({ id }) => id), ...knownIds].slice(
          0,
          MAX_REMEMBERED_COUNT,
        ),
      );
      await permissions.request('notifications');
      for (const notification of unseen.reverse()) {
        const { id, kind, storeId, recordId } = notification;
        await notifications.show({
          id,
          ...describeNotification(notification, t, formatter),
          channelName: t('inbox.title'),
          data: { id, kind, storeId, recordId },
        });
      }
    },
  );

  useEffect(() => {
    if (unread && shownIds.isLoaded) {
      showNewNotifications(unread);
    }
  }, [unread, shownIds.isLoaded]);

  useEffect(
    () =>
      notifications.subscribeToPresses(data =>
        openNotification(data as NotificationTarget),
      ),
    [notifications],
  );
}
