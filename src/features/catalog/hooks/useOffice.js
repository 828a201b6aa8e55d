import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import {
  persistedQueryOptions,
  sharedQueryOptions,
} from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { getOffice } from '../api/catalogApi';

export function useOffice(queryOptions) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    ...sharedQueryOptions,
    queryKey: queryKeys.office,
    queryFn: () => getOffice(api),
    ...queryOptions,
  });
}
