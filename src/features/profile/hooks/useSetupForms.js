import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { useFormSubscription } from '../../../hooks/useFormSubscription';
import {
  saveSetupValues,
  selectSetupValues,
} from '../../../store/slices/profileSetupSlice';
import { findPostalCode, getAddressValues } from '../utils/addressValues';
import {
  getProfileValues,
  IDENTITY_FIELDS,
  RESIDENCE_FIELDS,
} from '../utils/profileValues';
import { useProfile } from './useProfile';
import { useRegions } from './useRegions';

/** The form of each setup step. Choosing a village prefills the home's postal code. */
export function useSetupForms() {
  const profile = useProfile().data;
  const districts = useRegions().data;
  const identityForm = useStepForm(
    'identity',
    getProfileValues(profile, IDENTITY_FIELDS),
  );
  const residenceForm = useStepForm('residence', {
    ...getProfileValues(profile, RESIDENCE_FIELDS),
    deliveryOption: 'none',
    homePostalCode: '',
    deliveryAddress: getAddressValues(),
  });

  useFormSubscription(residenceForm, ({ name, type, values }) => {
    if (name !== 'village' || type !== 'change') return;
    const postalCode = findPostalCode(districts, values);
    residenceForm.setValue('homePostalCode', postalCode, {
      shouldValidate: postalCode !== '',
    });
  });

  return { identityForm, residenceForm };
}

// The values are stored, because Android may end the process while the resident reads their family card in another app.
function useStepForm(step, initialValues) {
  const store = useStore();
  const form = useForm({
    defaultValues: selectSetupValues(store.getState(), step) ?? initialValues,
  });
  useFormSubscription(form, () => {
    // The store freezes what it receives, and react-hook-form mutates its values.
    const values = structuredClone(form.getValues());
    store.dispatch(saveSetupValues({ step, values }));
  });
  return form;
}
