import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationData, Notifications } from '../notifications';
import { permissions } from './permissions';

type PressListener = (data: NotificationData) => void;

/** Call once, outside any component: Android delivers background presses before the app mounts. */
export function createNotifications(): Notifications {
  const listeners = new Set<PressListener>();
  const pressedIds = new Set<string | undefined>();
  let pendingPress: NotificationData | null = null;

  function deliverPendingPress(): void {
    const data = pendingPress;
    if (data && listeners.size > 0) {
      pendingPress = null;
      listeners.forEach(listener => listener(data));
    }
  }

  function handlePress({ id, data }: Notification): void {
    // A press that launches the app arrives both as an event and as the initial notification.
    if (!pressedIds.has(id)) {
      pressedIds.add(id);
      pendingPress = (data ?? {}) as NotificationData;
      deliverPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => {
    if (initial) {
      handlePress(initial.notification);
    }
  });

  return {
    async show({ id, title, body, channelName, data }) {
      if (!(await permissions.isGranted('notifications'))) {
        return;
      }
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      pressedIds.delete(id);
      await notifee.displayNotification({
        id,
        title: escapeAndroidHtml(title),
        body: escapeAndroidHtml(body),
        data,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          // Without it, a press does not open the app.
          pressAction: { id: 'default' },
        },
      });
    },

    clearAll: () => notifee.cancelAllNotifications(),

    subscribeToPresses(listener) {
      listeners.add(listener);
      deliverPendingPress();
      return () => listeners.delete(listener);
    },
  };
}

/** On Android, notifee parses the title and the body as HTML. */
function escapeAndroidHtml(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
