import { getApplicationKey } from '../../../api/queryKeys';
import { releaseLease } from '../api/leaseApi';

/** Releases the lease of an `application` that arrived after the officer left, unless a screen shows it. */
export function releaseUnusedLease(api, queryClient, application) {
  const isOnScreen = queryClient
    .getQueryCache()
    .find({ queryKey: getApplicationKey(application.id) })
    ?.isActive();
  if (isOnScreen) return;
  // A lease that fails to release expires by itself.
  releaseLease(api, application.id).catch(() => {});
}
