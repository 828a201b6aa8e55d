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

/** While the user holds the lease, a live update of the cached `version` reports only that lease. */
export function invalidateUpdatedApplication(
  queryClient,
  { applicationId, version },
) {
  const application = queryClient.getQueryData(
    getApplicationKey(applicationId),
  );
  const isOwnLeaseUpdate =
    application?.version === version &&
    application.lease !== undefined &&
    application.lease.officerUid ===
      queryClient.getQueryData(queryKeys.profile).uid;
  if (!isOwnLeaseUpdate) invalidateApplication(queryClient, applicationId);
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
