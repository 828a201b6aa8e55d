import { hashKey } from '@tanstack/react-query';
import {
  getApplicationKey,
  getApplicationListKey,
  getQueueKey,
  queryKeys,
} from '../../../api/queryKeys';
import { persistedQueryOptions } from '../../../api/queryOptions';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * Caches each part of `startupData` under the key of its own route, and invalidates the other stored queries.
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {Schemas['StartupData']} startupData
 * @param {number} requestedAt When the request for `startupData` was sent.
 */
export function storeStartupData(queryClient, startupData, requestedAt) {
  const entries = listCacheEntries(startupData);
  // A newer list can mean a deleted draft, whose detail must not return to the cache.
  if (!canBeNewer(queryClient, getApplicationListKey(), requestedAt))
    entries.push(...listDetailEntries(startupData));

  const storedHashes = [];
  for (const [queryKey, data] of entries) {
    if (canBeNewer(queryClient, queryKey, requestedAt)) continue;
    // The persister reads the options during the write, before a screen's hook has set them.
    if (startupData.home)
      queryClient.setQueryDefaults(queryKey, persistedQueryOptions);
    queryClient.setQueryData(queryKey, data);
    storedHashes.push(hashKey(queryKey));
  }
  invalidatePersistedQueries(queryClient, storedHashes);
}

/** However recent a persisted query is, it missed the changes made while the app was closed. */
export function invalidatePersistedQueries(queryClient, excludedHashes = []) {
  queryClient.invalidateQueries({
    predicate: ({ meta, queryHash }) =>
      Boolean(meta?.isPersisted) && !excludedHashes.includes(queryHash),
  });
}

// The user can act on cached content, and drafts can sync, while the startup request is in flight.
function canBeNewer(queryClient, queryKey, requestedAt) {
  const queryState = queryClient.getQueryState(queryKey);
  if (queryState?.data === undefined) return false;
  return (
    queryState.dataUpdatedAt >= requestedAt || queryState.fetchStatus !== 'idle'
  );
}

function listCacheEntries({ profile, office, documentTypes, home, queue }) {
  const commonEntries = [
    [queryKeys.profile, profile],
    [queryKeys.office, office],
    [queryKeys.documentTypes, documentTypes.items],
  ];
  if (queue)
    return [...commonEntries, [getQueueKey('review'), buildPagedData(queue)]];
  return [
    ...commonEntries,
    [getApplicationListKey(), buildPagedData(home.applications)],
    [queryKeys.notifications, buildPagedData(home.notifications)],
  ];
}

function listDetailEntries({ home }) {
  const applications = home?.applicationDetails ?? [];
  return applications.map(application => [
    getApplicationKey(application.id),
    application,
  ]);
}

function buildPagedData(firstPage) {
  return { pages: [firstPage], pageParams: [null] };
}
