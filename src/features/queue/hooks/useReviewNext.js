import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../../components';
import { useApi } from '../../../runtime/RuntimeContext';
import { releaseUnusedLease } from '../../review/utils/releaseUnusedLease';
import { leaseNextApplication } from '../api/queueApi';

/**
 * A mutation that takes a NextReviewInput and leases the oldest available application that matches it.
 * Neither callback runs once the officer has left the screen, where it would replace what they opened instead.
 */
export function useReviewNext({ onLeased, onQueueEmpty }) {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => leaseNextApplication(api, input),
    onSuccess: (application, input) => {
      if (navigation.isFocused()) {
        if (application) onLeased(application, input);
        else onQueueEmpty(input);
      } else if (application) {
        releaseUnusedLease(api, queryClient, application);
      }
    },
    onError: showErrorToast,
  });
}
