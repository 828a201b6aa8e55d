import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../runtime/RuntimeContext';
import { getStartupData } from '../api/startupApi';
import {
  invalidatePersistedQueries,
  storeStartupData,
} from '../utils/startupCache';

/**
 * Fills the cache for the first screen with one request, once for each app start or sign-in.
 * The query succeeds even if the request fails; its data then has no `changeCursor`.
 */
export function useStartup() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.startup,
    queryFn: () => loadStartupData(api, queryClient),
    staleTime: 'static',
  });
}

async function loadStartupData(api, queryClient) {
  const requestedAt = Date.now();
  const startupData = await getStartupData(api).catch(() => null);
  if (!startupData) {
    // Each query then uses its own, smaller route, with its own retries and error state.
    invalidatePersistedQueries(queryClient);
    return {};
  }
  storeStartupData(queryClient, startupData, requestedAt);
  return { changeCursor: startupData.changeCursor };
}
