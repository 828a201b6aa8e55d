import { useQuery } from '@tanstack/react-query';
import {
  persistedQueryOptions,
  sharedQueryOptions,
} from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listRegions } from '../api/profileApi';

/** The districts with their villages. The list is empty until the operator imports it. */
export function useRegions() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    ...sharedQueryOptions,
    queryKey: ['regions'],
    queryFn: () => listRegions(api),
  });
}
