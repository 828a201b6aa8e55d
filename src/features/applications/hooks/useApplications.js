import { useInfiniteQuery } from '@tanstack/react-query';
import { getApplicationListKey } from '../../../api/queryKeys';
import {
  pagedQueryOptions,
  persistedQueryOptions,
} from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listApplications } from '../api/applicationsApi';

// The first page must hold every unfinished application: at most 20 drafts, and one open per type.
const PAGE_SIZE = 100;

/** Pages of the resident's applications, unfinished first. Empty `states` means every state. */
export function useApplications({ states = [], ...queryOptions } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    queryKey: getApplicationListKey(states),
    queryFn: ({ pageParam }) =>
      listApplications(api, {
        state: states,
        cursor: pageParam,
        limit: PAGE_SIZE,
      }),
    ...queryOptions,
  });
}
