import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../runtime/RuntimeContext';
import { getApplication } from '../../applications/api/applicationsApi';
import { useApplication } from '../../applications/hooks/useApplication';
import { startReview } from '../api/leaseApi';
import { releaseUnusedLease } from '../utils/releaseUnusedLease';

const LEASED_APPLICATION_STALE_TIME_MS = 5000;

/**
 * A query whose first request both loads and leases the application; a refetch only reads it.
 * `leasedApplication` is the response of Review next, which replaces that first request.
 */
export function useLeasedApplication(applicationId, leasedApplication) {
  const api = useApi();
  const queryClient = useQueryClient();

  async function fetchApplication({ queryKey }) {
    const isRefetch = queryClient.getQueryData(queryKey) !== undefined;
    if (isRefetch) return getApplication(api, applicationId);

    const application = await startReview(api, applicationId);
    releaseUnusedLease(api, queryClient, application);
    return application;
  }

  return useApplication(applicationId, {
    queryFn: fetchApplication,
    ...(leasedApplication && {
      initialData: leasedApplication,
      staleTime: LEASED_APPLICATION_STALE_TIME_MS,
    }),
  });
}
