import { useForm } from 'react-hook-form';
import { applyFieldErrors } from '../../../utils/errors';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';

/**
 * The form and the request of one decision. Its field names are those of the request body.
 * @param {'approve' | 'return' | 'reject'} action
 */
export function useDecision(
  action,
  defaultValues,
  { applicationId, expectedVersion, onDecided },
) {
  const form = useForm({ defaultValues });
  const mutation = useApplicationAction(applicationId, action);

  const submitDecision = form.handleSubmit(values =>
    mutation.mutate(
      { ...values, expectedVersion },
      {
        onSuccess: () => {
          form.reset();
          onDecided(action);
        },
        onError: error => applyFieldErrors(form, error),
      },
    ),
  );

  return { form, mutation, isDirty: form.formState.isDirty, submitDecision };
}
