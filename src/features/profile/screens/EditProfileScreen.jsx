import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  Notice,
  Screen,
  ScreenHeader,
  SectionLabel,
  showToast,
  SubmitButton,
} from '../../../components';
import { applyFieldErrors } from '../../../utils/errors';
import { playSuccessHaptic } from '../../../utils/haptics';
import { ProfileFields } from '../components/ProfileFields';
import { useProfile } from '../hooks/useProfile';
import { useUpdateProfile } from '../hooks/useUpdateProfile';
import {
  getProfileValues,
  IDENTITY_FIELDS,
  RESIDENCE_FIELDS,
} from '../utils/profileValues';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const form = useForm({ defaultValues: getProfileValues(profile) });
  const update = useUpdateProfile({
    onSuccess: () => {
      playSuccessHaptic();
      showToast(t('profile.saved'));
    },
    onError: error => applyFieldErrors(form, error),
  });

  const footer = (
    <SubmitButton
      error={update.error}
      label={t('profile.save')}
      isBusy={update.isPending}
      onPress={form.handleSubmit(values => update.mutate(values))}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('profile.edit.title')} />}
      footer={footer}
    >
      <Notice message={t('profile.edit.note')} />
      <SectionLabel>{t('profile.edit.identity')}</SectionLabel>
      <ProfileFields form={form} names={IDENTITY_FIELDS} />
      <SectionLabel>{t('profile.edit.residence')}</SectionLabel>
      <ProfileFields form={form} names={RESIDENCE_FIELDS} />
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSaved={update.isSuccess}
      />
    </Screen>
  );
}
