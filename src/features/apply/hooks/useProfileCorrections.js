import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { useFormSubscription } from '../../../hooks/useFormSubscription';
import {
  saveProfileCorrection,
  selectProfileCorrections,
} from '../../../store/slices/draftsSlice';
import { applyFieldErrors } from '../../../utils/errors';
import { useProfile } from '../../profile/hooks/useProfile';
import { useUpdateProfile } from '../../profile/hooks/useUpdateProfile';
import { getProfileValues } from '../../profile/utils/profileValues';

/** The server takes only a valid profile, so half-typed `changes` wait on the phone until `update` runs. */
export function useProfileCorrections(applicationId) {
  const dispatch = useDispatch();
  const changes = useSelector(state =>
    selectProfileCorrections(state, applicationId),
  );
  const savedValues = { ...getProfileValues(useProfile().data), ...changes };
  const form = useForm({ defaultValues: savedValues });
  const update = useUpdateProfile({
    onError: error => applyFieldErrors(form, error),
  });

  useFormSubscription(form, ({ name, values }) => {
    if (name && values[name] !== savedValues[name]) {
      dispatch(
        saveProfileCorrection({ id: applicationId, name, value: values[name] }),
      );
    }
  });

  return { form, changes, update };
}
