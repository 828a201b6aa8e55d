import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { QUERY_CACHE_ITEM } from '../store/userStorage';
import { queryKeys } from './queryKeys';

/** `storage` is a handle of userStorage, or null while nobody is signed in. */
export function createPersistOptions(queryClient, storage) {
  return {
    persister: createAsyncStoragePersister({ storage, key: QUERY_CACHE_ITEM }),
    maxAge: Infinity,
    dehydrateOptions: {
      // Staff cannot act offline, so their phones store no response.
      shouldDehydrateQuery: query =>
        isResidentCache(queryClient) && isPersistedQuery(query),
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Writes the cache now. The provider's own writes are throttled to one a second. */
export function saveQueryCache(queryClient, storage) {
  return persistQueryClientSave({
    queryClient,
    ...createPersistOptions(queryClient, storage),
  });
}

export function isResidentCache(queryClient) {
  return queryClient.getQueryData(queryKeys.profile)?.role === 'resident';
}

// The default predicate drops a query whose latest refetch failed, which is when its data matters most.
function isPersistedQuery(query) {
  return Boolean(query.meta?.isPersisted) && query.state.data !== undefined;
}
