import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useProfile } from '../hooks/useProfile';
import { useRegions } from '../hooks/useRegions';
import { buildHomeAddress, findPostalCode } from '../utils/addressValues';

/** Fills an address `form` from the profile. */
export function HomeAddressButton({ form }) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const postalCode = findPostalCode(useRegions().data, profile);

  function fillForm() {
    form.reset(buildHomeAddress(profile, postalCode), {
      keepDefaultValues: true,
    });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      icon="home-outline"
      label={t('profile.address.useHome')}
      onPress={fillForm}
    />
  );
}
