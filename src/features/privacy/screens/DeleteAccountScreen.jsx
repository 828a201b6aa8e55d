import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FooterHint,
  OnlineButton,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
  SkeletonCards,
  TextButton,
} from '../../../components';
import { DataCategoryCard } from '../components/DataCategoryCard';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { DeletionBlockers } from '../components/DeletionBlockers';
import { useDeletionBlockers } from '../hooks/useDeletionBlockers';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const blockersQuery = useDeletionBlockers();
  const blockerCount = blockersQuery.data?.length;
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      {blockerCount === undefined && !blockersQuery.isPaused && (
        <FooterHint>{t('privacy.deletion.needsCheck')}</FooterHint>
      )}
      {blockerCount > 0 && (
        <FooterHint>{t('errors.codes.account_deletion_blocked')}</FooterHint>
      )}
      <OnlineButton
        variant="danger"
        icon="trash-outline"
        label={t('privacy.deletion.action')}
        disabled={blockerCount !== 0}
        onPress={() => setIsConfirming(true)}
      />
    </>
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
      <QueryContent
        query={blockersQuery}
        skeleton={<SkeletonCards count={1} />}
      >
        {blockers => <DeletionBlockers blockers={blockers} />}
      </QueryContent>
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
