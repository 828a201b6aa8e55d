import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sharedQueryOptions } from '../../../api/queryOptions';
import {
  DiscardGuard,
  Notice,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
} from '../../../components';
import { applyFieldErrors } from '../../../utils/errors';
import { playSuccessHaptic } from '../../../utils/haptics';
import { AddressFields } from '../components/AddressFields';
import { HomeAddressButton } from '../components/HomeAddressButton';
import { useAddresses } from '../hooks/useAddresses';
import { useSaveAddress } from '../hooks/useSaveAddress';
import { getAddressValues } from '../utils/addressValues';

/** Opened from a loaded address list. Without the `addressId` parameter it adds an address. */
export function EditAddressScreen({ route }) {
  const { t } = useTranslation();
  const addressId = route.params?.addressId;
  const address = useAddresses(sharedQueryOptions).data.find(
    ({ id }) => id === addressId,
  );
  const form = useForm({ defaultValues: getAddressValues(address) });
  const save = useSaveAddress(addressId, {
    onSuccess: () => {
      playSuccessHaptic();
      showToast(t('profile.address.saved'));
    },
    onError: error => applyFieldErrors(form, error),
  });

  const title = t(
    addressId ? 'profile.address.editTitle' : 'profile.address.newTitle',
  );
  const footer = (
    <SubmitButton
      error={save.error}
      label={t('profile.address.save')}
      isBusy={save.isPending}
      onPress={form.handleSubmit(values => save.mutate(values))}
    />
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      {addressId ? (
        <Notice message={t('profile.address.editNote')} />
      ) : (
        <HomeAddressButton form={form} />
      )}
      <AddressFields form={form} />
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSaved={save.isSuccess}
      />
    </Screen>
  );
}
