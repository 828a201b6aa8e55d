import { getApplicationKey, queryKeys } from '../../../api/queryKeys';
import { isResidentCache } from '../../../api/queryPersistence';

const listKeys = [
  queryKeys.applicationLists,
  queryKeys.queue,
  queryKeys.notifications,
];

export function invalidateApplicationLists(queryClient) {
  listKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
}

export function invalidateApplication(queryClient, applicationId) {
  return queryClient.invalidateQueries({
    queryKey: getApplicationKey(applicationId),
  });
}

/** Caches an application that a mutation returned and refreshes the lists that show it. */
export function storeApplication(queryClient, application) {
  const queryKey = getApplicationKey(application.id);
  queryClient.setQueryData(queryKey, application);
  // Staff hold an application only while it is on screen.
  if (!isResidentCache(queryClient))
    queryClient.removeQueries({ queryKey, type: 'inactive' });
  invalidateApplicationLists(queryClient);
}
