import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getQueueKey, queryKeys } from '../../../api/queryKeys';
import { pagedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listQueue } from '../api/queueApi';

/** `counts` cover the whole office, so they keep their values while another segment or filter loads. */
export function useQueue(segment, filters) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: getQueueKey(segment, filters),
    queryFn: ({ pageParam }) =>
      listQueue(api, { segment, ...filters, cursor: pageParam }),
    // Each change in the office refetches every loaded page, so a covered list waits until it is shown.
    enabled: isFocused,
  });

  // The cached rows and counts of another segment would be out of date within seconds.
  // A `gcTime` of 0 would not apply to the page that the startup response cached.
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: queryKeys.queue,
      predicate: cachedQuery => cachedQuery.getObserversCount() === 0,
    });
  }, [queryClient, segment, filters]);

  const loadedCounts = query.data?.pages[0].counts;
  const [counts, setCounts] = useState(loadedCounts);
  if (loadedCounts && loadedCounts !== counts) setCounts(loadedCounts);
  return { query, counts };
}
