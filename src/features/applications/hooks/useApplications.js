import { useInfiniteQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import {
  pagedQueryOptions,
  persistedQueryOptions,
} from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listApplications } from '../api/applicationsApi';

/** Pages of the resident's applications, unfinished first. Empty `states` means every state. */
export function useApplications({ states = [], ...queryOptions } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    queryKey: [...queryKeys.applicationLists, { states }],
    queryFn: ({ pageParam }) =>
      listApplications(api, { state: states, cursor: pageParam }),
    ...queryOptions,
  });
}
