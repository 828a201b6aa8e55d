import { playErrorHaptic } from '../../../utils/haptics';
import { useDraftForm } from './useDraftForm';
import { useProfileCorrections } from './useProfileCorrections';
import { useSubmission } from './useSubmission';

/** The two forms of a Returned application, and the action that saves both and resubmits it. */
export function useCorrections(application, onResubmitted) {
  const fieldsForm = useDraftForm(application);
  const profile = useProfileCorrections(application.id);
  const submission = useSubmission(application.id, 'resubmit', {
    onSuccess: onResubmitted,
  });

  function sendCorrections() {
    if (profile.changes) {
      submission.reset();
      profile.update.mutate(profile.changes, {
        onSuccess: () => submission.mutate(),
      });
    } else {
      submission.mutate();
    }
  }

  return {
    fieldsForm,
    profileForm: profile.form,
    error: profile.update.error ?? submission.error,
    isSending: profile.update.isPending || submission.isPending,
    resubmitApplication: fieldsForm.handleSubmit(
      () => profile.form.handleSubmit(sendCorrections, playErrorHaptic)(),
      playErrorHaptic,
    ),
  };
}
