import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getPagedItems } from '../../../api/queryOptions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useApi } from '../../../runtime/RuntimeContext';
import { buildSectionRows } from '../../../utils/sectionRows';
import { markNotificationsRead } from '../api/notificationsApi';
import { storeReadMarker } from '../utils/notificationCache';
import { useNotifications } from './useNotifications';

/** Marks the inbox as read while it is on screen. Its rows stay unread until the resident leaves. */
export function useInbox() {
  const query = useNotifications();
  const serverItems = getPagedItems(query);
  const [unreadIds, setUnreadIds] = useState([]);
  useReadMarker(serverItems.find(({ read }) => !read)?.id);

  const arrivedIds = serverItems
    .filter(({ id, read }) => !read && !unreadIds.includes(id))
    .map(({ id }) => id);
  if (arrivedIds.length > 0) setUnreadIds([...unreadIds, ...arrivedIds]);

  const notifications = serverItems.map(notification => ({
    ...notification,
    read: !unreadIds.includes(notification.id),
  }));
  const rows = buildSectionRows({
    unread: notifications.filter(({ read }) => !read),
    read: notifications.filter(({ read }) => read),
  });
  return { query, rows };
}

// After a failure the notifications stay unread, and the next visit marks them.
function useReadMarker(latestUnreadId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: lastId => markNotificationsRead(api, lastId),
    onSuccess: (_result, lastId) => storeReadMarker(queryClient, lastId),
  });

  useEffect(() => {
    if (latestUnreadId && isFocused && isOnline) markRead(latestUnreadId);
  }, [latestUnreadId, isFocused, isOnline, markRead]);
}
