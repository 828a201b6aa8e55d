import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OnlineButton,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
} from '../../../components';
import { DataCategoryCard } from '../components/DataCategoryCard';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';

/** Deletes an account that has no profile. It can have submitted nothing, so nothing blocks the deletion. */
export function DeleteNewAccountScreen() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <OnlineButton
      variant="danger"
      icon="trash-outline"
      label={t('privacy.deletion.action')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t('privacy.deletion.heading')}
        subtitle={t('privacy.deletion.newAccountSubtitle')}
      />
      <SectionLabel>{t('privacy.deletion.erased')}</SectionLabel>
      <DataCategoryCard tone="danger" categories={['signIn', 'setup']} />
      <SectionLabel>{t('privacy.deletion.kept')}</SectionLabel>
      <DataCategoryCard tone="neutral" categories={['registry']} />
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}
