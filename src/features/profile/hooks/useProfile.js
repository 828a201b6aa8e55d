import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import {
  persistedQueryOptions,
  sharedQueryOptions,
} from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { getProfile } from '../api/profileApi';

export function useProfile() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    ...sharedQueryOptions,
    queryKey: queryKeys.profile,
    queryFn: () => getProfile(api),
  });
}
