import { queryKeys } from '../../../api/queryKeys';

/** Marks the cached notifications as read. Refetches them instead when one may be newer than `lastId`. */
export function storeReadMarker(queryClient, lastId) {
  const queryKey = queryKeys.notifications;
  const { data: inbox, fetchStatus } = queryClient.getQueryState(queryKey);
  if (fetchStatus !== 'idle' || inbox.pages[0].items[0].id !== lastId) {
    queryClient.invalidateQueries({ queryKey });
    return;
  }
  const pages = inbox.pages.map(page => ({
    ...page,
    items: page.items.map(item => ({ ...item, read: true })),
    unreadCount: 0,
  }));
  queryClient.setQueryData(queryKey, { ...inbox, pages });
}
