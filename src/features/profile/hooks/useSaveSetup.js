import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../components';
import { clearSetupValues } from '../../../store/slices/profileSetupSlice';
import { applyFieldErrors } from '../../../utils/errors';
import { playSuccessHaptic } from '../../../utils/haptics';
import { buildSetupInput } from '../utils/buildSetupInput';
import { IDENTITY_FIELDS } from '../utils/profileValues';
import { useUpdateProfile } from './useUpdateProfile';

/** Saves both steps from the second one, and returns to the first when the server refuses a field of it. */
export function useSaveSetup({ identityForm, residenceForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function showFieldErrors(error) {
    applyFieldErrors(residenceForm, error);
    if (IDENTITY_FIELDS.some(name => error.fields?.[name])) {
      navigation.popTo('SetupIdentity');
      applyFieldErrors(identityForm, error);
    }
  }

  const update = useUpdateProfile({
    onSuccess: () => {
      dispatch(clearSetupValues());
      playSuccessHaptic();
      showToast(t('profile.saved'));
    },
    onError: showFieldErrors,
  });

  const saveProfile = residenceForm.handleSubmit(residenceValues =>
    update.mutate(
      buildSetupInput({ ...identityForm.getValues(), ...residenceValues }),
    ),
  );
  return { saveProfile, isSaving: update.isPending, error: update.error };
}
