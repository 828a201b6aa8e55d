import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { QUERY_CACHE_ITEM } from '../store/userStorage';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/** Owns one user's cache. Mount it with `key={uid}` so that no response outlives a sign-out. */
export function QueryProvider({ uid, children }) {
  const { userStorage } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({
      storage: uid && userStorage.openStorage(uid),
      key: QUERY_CACHE_ITEM,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery,
      shouldDehydrateMutation: () => false,
    },
  }));

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          error.status === 0 && failureCount < MAX_RETRY_COUNT,
      },
      // A mutation fails at once when offline; the default would run it later, unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

// The default predicate drops a query whose latest refetch failed, which is when its data matters most.
function shouldDehydrateQuery(query) {
  return Boolean(query.meta?.isPersisted) && query.state.data !== undefined;
}
