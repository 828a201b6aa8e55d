import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getApplicationKey } from '../../../api/queryKeys';
import { showErrorToast } from '../../../components';
import { useApi } from '../../../runtime/RuntimeContext';
import { releaseLease } from '../../review/api/leaseApi';
import { leaseNextApplication } from '../api/queueApi';

/**
 * `leaseNext` leases the oldest available application that matches `filters`.
 * Neither callback runs once the officer has left the screen, where it would replace what they opened instead.
 */
export function useReviewNext(filters, { onLeased, onQueueEmpty }) {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function releaseUnusedLease(applicationId) {
    const isOnScreen = queryClient
      .getQueryCache()
      .find({ queryKey: getApplicationKey(applicationId) })
      ?.isActive();
    // A lease that fails to release expires by itself.
    if (!isOnScreen) releaseLease(api, applicationId).catch(() => {});
  }

  const mutation = useMutation({
    mutationFn: () => leaseNextApplication(api, filters),
    onSuccess: application => {
      if (navigation.isFocused()) {
        if (application) onLeased(application);
        else onQueueEmpty();
      } else if (application) {
        releaseUnusedLease(application.id);
      }
    },
    onError: showErrorToast,
  });

  return { leaseNext: () => mutation.mutate(), isPending: mutation.isPending };
}
