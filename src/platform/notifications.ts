export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** The translated name under which Android's settings list the app's notifications. */
  channelName: string;
  /** What the press listener receives. */
  data: NotificationData;
}

export interface Notifications {
  /** Does nothing without the `notifications` permission, and does not request it. */
  show(notification: LocalNotification): Promise<void>;
  /** Removes the app's notifications from the system's list. */
  clearAll(): Promise<void>;
  /**
   * A press that had no listener, such as the one that launched the app, is delivered once on
   * subscription. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (data: NotificationData) => void): () => void;
}
