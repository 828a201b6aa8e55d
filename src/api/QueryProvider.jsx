import { QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { queryKeys } from './queryKeys';
import { createPersistOptions } from './queryPersistence';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/**
 * Owns one user's cache, and renders `children` once it has loaded the stored copy.
 * Mount it with `key={uid}` so that no response outlives a sign-out.
 */
export function QueryProvider({ uid, children }) {
  const { userStorage } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(queryClient, uid && userStorage.openStorage(uid)),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      <RestoredContent>{children}</RestoredContent>
    </PersistQueryClientProvider>
  );
}

function RestoredContent({ children }) {
  return useIsRestoring() ? null : children;
}

function createQueryClient() {
  // No query refetches by age while the startup request, which replaces or invalidates its data, is pending.
  const getStaleTime = () =>
    queryClient.getQueryState(queryKeys.startup)?.status === 'pending'
      ? Infinity
      : STALE_TIME_MS;

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: getStaleTime,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          error.status === 0 && failureCount < MAX_RETRY_COUNT,
      },
      // A mutation fails at once when offline; the default would run it later, unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
