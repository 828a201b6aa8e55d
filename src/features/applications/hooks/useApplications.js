import { useInfiniteQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import {
  pagedQueryOptions,
  persistedQueryOptions,
} from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listApplications } from '../api/applicationsApi';

// Home reads the first page, which must hold 20 drafts and an open application of each type.
const PAGE_SIZE = 50;

/** Pages of the resident's applications, unfinished first. Empty `states` means every state. */
export function useApplications({ states = [] } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    queryKey: [...queryKeys.applicationLists, { states }],
    queryFn: ({ pageParam }) =>
      listApplications(api, {
        state: states,
        cursor: pageParam,
        limit: PAGE_SIZE,
      }),
  });
}
