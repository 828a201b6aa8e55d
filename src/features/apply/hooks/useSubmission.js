import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { playErrorHaptic, playSuccessHaptic } from '../../../utils/haptics';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';
import {
  invalidateApplication,
  invalidateApplicationLists,
} from '../../applications/utils/applicationCache';
import { discardLocalChanges } from '../utils/draftThunks';
import { useDraftSync } from './useDraftSync';

/**
 * A mutation that sends the pending edits and then performs `action`.
 * @param {'submit' | 'resubmit'} action
 */
export function useSubmission(applicationId, action, { onSuccess } = {}) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const draftSync = useDraftSync();
  const transition = useApplicationAction(applicationId, action, { onSuccess });

  return useMutation({
    async mutationFn(body) {
      await draftSync.flushDraft(applicationId);
      return transition.mutateAsync(body);
    },
    onSuccess() {
      playSuccessHaptic();
      dispatch(discardLocalChanges(applicationId));
    },
    onError(error) {
      playErrorHaptic();
      // A refusal means that the screen was out of date, as after an edit of the document type.
      if (!error.isTransient) {
        invalidateApplication(queryClient, applicationId);
        invalidateApplicationLists(queryClient);
      }
    },
  });
}
