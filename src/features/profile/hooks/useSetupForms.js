import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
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
  const identityForm = useForm({
    defaultValues: getProfileValues(profile, IDENTITY_FIELDS),
  });
  const residenceForm = useForm({
    defaultValues: {
      ...getProfileValues(profile, RESIDENCE_FIELDS),
      deliveryOption: 'none',
      homePostalCode: '',
      deliveryAddress: getAddressValues(),
    },
  });

  const { control, setValue } = residenceForm;
  const [district, village] = useWatch({
    control,
    name: ['district', 'village'],
  });
  const postalCode = findPostalCode(districts, { district, village });
  useEffect(() => {
    setValue('homePostalCode', postalCode, {
      shouldValidate: postalCode !== '',
    });
  }, [postalCode, setValue]);

  return { identityForm, residenceForm };
}
