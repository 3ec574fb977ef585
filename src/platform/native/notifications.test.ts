import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications } from 'react-native-permissions';
import { createNotifications } from './notifications';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  createChannel: async ({ id }: { id: string }) => id,
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const notification = {
  id: 'alert-1',
  title: 'Low stock',
  body: 'A&B <Peças>',
  channelName: 'Alerts',
  data: { productId: 'product-1' },
};

function emitEvent(type: EventType) {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];
  return handleEvent({ type, detail: { notification } });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', 'A&B <Peças>'],
  ['android', 'A&amp;B &lt;Peças>'],
] as const)('on %s, passes the body as %s', async (platform, body) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifications().show(notification);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ body }),
  );
});

it('shows nothing without the permission', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValueOnce({ status: 'denied', settings: {} });

  await createNotifications().show(notification);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('holds a press until a listener subscribes', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  await emitEvent(EventType.PRESS);

  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[notification.data]]);
});

it('delivers the press that launched the app once', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce({ notification, pressAction: { id: 'default' } });
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  await emitEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a press on a notification that was shown again', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  await emitEvent(EventType.PRESS);
  await notifications.show(notification);

  await emitEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a dismissal', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  await emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
