import { useInfiniteQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import {
  pagedQueryOptions,
  persistedQueryOptions,
  sharedQueryOptions,
} from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listNotifications } from '../api/notificationsApi';

export function useNotifications() {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    ...sharedQueryOptions,
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) => listNotifications(api, pageParam),
  });
}
