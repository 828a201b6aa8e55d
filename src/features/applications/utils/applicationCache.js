import { getApplicationKey, queryKeys } from '../../../api/queryKeys';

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
  queryClient.setQueryData(getApplicationKey(application.id), application);
  invalidateApplicationLists(queryClient);
}
