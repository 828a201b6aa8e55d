import { useQuery } from '@tanstack/react-query';
import { persistedQueryOptions } from '../../../api/queryOptions';
import { useApi } from '../../../runtime/RuntimeContext';
import { listAddresses } from '../api/addressesApi';

export const addressesKey = ['addresses'];

export function useAddresses(queryOptions) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: addressesKey,
    queryFn: () => listAddresses(api),
    ...queryOptions,
  });
}
