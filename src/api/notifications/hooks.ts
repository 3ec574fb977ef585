import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  type NotificationRead,
  type UnreadCount,
} from '../../http/generated';
import type {
  ListDefinition,
  ListFilter,
  Page,
  StoreQuery,
} from '../definitions';
import { useOnlineWrite, type OnlineWrite } from '../useOnlineWrite';
import { usePagedList, type PagedListState } from '../usePagedList';
import { useStoreQuery } from '../useStoreQuery';

const MAX_ANNOUNCED_COUNT = 20;

const notificationList: ListDefinition<NotificationRead, ListFilter> = {
  key: ['notifications', 'list'],
  fetchPage: (request, query) => listNotifications({ ...request, query }),
  createPredicate: () => () => true,
  compareItems: (first, second) =>
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
};

const unreadCountQuery: StoreQuery<UnreadCount> = {
  key: ['notifications', 'unreadCount'],
  fetch: request => countUnreadNotifications(request),
};

const unreadQuery: StoreQuery<Page<NotificationRead>> = {
  key: ['notifications', 'unread'],
  fetch: request =>
    listNotifications({
      ...request,
      query: { unread: true, limit: MAX_ANNOUNCED_COUNT },
    }),
  isTransient: true,
};

const markReadWrite: OnlineWrite<string[] | null, UnreadCount> = {
  invalidates: ['notifications'],
  send: (ids, request) => markNotificationsRead({ ...request, body: { ids } }),
};

export function useNotifications(): PagedListState<NotificationRead> {
  return usePagedList(notificationList, {});
}

export function useUnreadCount(): number {
  return useStoreQuery(unreadCountQuery).data?.count ?? 0;
}

/** The newest unread notifications. */
export function useUnreadNotifications(): NotificationRead[] | undefined {
  return useStoreQuery(unreadQuery).data?.items;
}

/** Null marks all of them. */
export function useMarkNotificationsRead(): (
  ids: string[] | null,
) => Promise<unknown> {
  return useOnlineWrite(markReadWrite);
}
