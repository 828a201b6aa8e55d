import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
  SubmitButton,
  TextButton,
} from '../../../components';
import { DataCategoryCard } from '../components/DataCategoryCard';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { DeletionCheck } from '../components/DeletionCheck';
import { useDeletionBlockers } from '../hooks/useDeletionBlockers';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const blockersQuery = useDeletionBlockers();
  const blockers = blockersQuery.data;
  const [isConfirming, setIsConfirming] = useState(false);

  function getBlockedHint() {
    if (!blockers) return t('privacy.deletion.needsCheck');
    return blockers.length > 0 ? t('privacy.deletion.blockedHint') : null;
  }

  const footer = (
    <SubmitButton
      variant="danger"
      icon="trash-outline"
      label={t('privacy.deletion.action')}
      blockedHint={getBlockedHint()}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader />}
      footer={footer}
      onRefresh={blockersQuery.refetch}
    >
      <ScreenTitle
        title={t('privacy.deletion.heading')}
        subtitle={t('privacy.deletion.subtitle')}
      />
      <DeletionCheck blockersQuery={blockersQuery} />
      <SectionLabel>{t('privacy.deletion.erased')}</SectionLabel>
      <DataCategoryCard
        tone="danger"
        categories={['profile', 'applications', 'files']}
      />
      <SectionLabel>{t('privacy.deletion.kept')}</SectionLabel>
      <DataCategoryCard tone="neutral" categories={['books', 'registry']} />
      <TextButton
        label={t('privacy.deletion.downloadFirst')}
        onPress={() => navigation.navigate('DownloadData')}
      />
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}
