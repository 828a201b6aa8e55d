import { useInfiniteQuery } from '@tanstack/react-query';
import { pagedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listAccessLog } from '../api/privacyApi';

export function useAccessLog() {
  const api = useApi();
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: ['accessLog'],
    queryFn: ({ pageParam }) => listAccessLog(api, { cursor: pageParam }),
    // A staff read sends no live update, so each visit refetches.
    staleTime: 0,
  });
}
