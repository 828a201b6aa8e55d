import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../../components';
import { useApi } from '../../../runtime/RuntimeContext';
import { leaseNextApplication } from '../api/queueApi';

/** `leaseNext` leases the oldest available application that matches `filters`. */
export function useReviewNext(filters, { onLeased, onQueueEmpty }) {
  const api = useApi();
  const mutation = useMutation({
    mutationFn: () => leaseNextApplication(api, filters),
    onError: showErrorToast,
  });

  function leaseNext() {
    // A callback given to mutate does not run after unmount, so a screen that was left cannot navigate.
    mutation.mutate(undefined, {
      onSuccess: application =>
        application ? onLeased(application.id) : onQueueEmpty(),
    });
  }

  return { leaseNext, isPending: mutation.isPending };
}
