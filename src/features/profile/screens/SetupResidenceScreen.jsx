import { useTranslation } from 'react-i18next';
import { Column, Screen, ScreenTitle, SubmitButton } from '../../../components';
import { DeliveryAddressSection } from '../components/DeliveryAddressSection';
import { ProfileFields } from '../components/ProfileFields';
import { SetupHeader } from '../components/SetupHeader';
import { useRegions } from '../hooks/useRegions';
import { useSaveSetup } from '../hooks/useSaveSetup';
import { RESIDENCE_FIELDS } from '../utils/profileValues';

export function SetupResidenceScreen({ identityForm, residenceForm }) {
  const { t } = useTranslation();
  const hasRegions = useRegions().data?.length > 0;
  const { saveProfile, isSaving, error } = useSaveSetup({
    identityForm,
    residenceForm,
  });

  const footer = (
    <SubmitButton
      label={t('profile.save')}
      blockedHint={!hasRegions && t('profile.setup.needsRegions')}
      error={error}
      isBusy={isSaving}
      onPress={saveProfile}
    />
  );
  return (
    <Screen header={<SetupHeader step={2} />} footer={footer}>
      <Column gap="lg">
        <ScreenTitle
          title={t('profile.setup.residenceTitle')}
          subtitle={t('profile.setup.residenceSubtitle')}
        />
        <ProfileFields form={residenceForm} names={RESIDENCE_FIELDS} />
      </Column>
      <DeliveryAddressSection form={residenceForm} />
    </Screen>
  );
}
