import { useTranslation } from 'react-i18next';
import {
  FooterHint,
  Notice,
  OnlineButton,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
} from '../../../components';
import { useDownload } from '../../../hooks/useDownload';
import { getToday } from '../../../utils/dates';
import { ACCOUNT_EXPORT_PATH } from '../api/privacyApi';
import { DataCategoryCard } from '../components/DataCategoryCard';

export function DownloadDataScreen() {
  const { t } = useTranslation();
  const download = useDownload();

  function downloadArchive() {
    download.mutate({
      path: ACCOUNT_EXPORT_PATH,
      fileName: `lontar-data-${getToday()}.zip`,
    });
  }

  const footer = (
    <>
      {download.isPending && (
        <FooterHint>{t('privacy.download.pending')}</FooterHint>
      )}
      <OnlineButton
        icon="download-outline"
        label={t('privacy.download.action')}
        isBusy={download.isPending}
        onPress={downloadArchive}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t('privacy.download.heading')}
        subtitle={t('privacy.download.subtitle')}
      />
      <SectionLabel>{t('privacy.download.contents')}</SectionLabel>
      <DataCategoryCard
        categories={['profile', 'applications', 'files', 'history']}
      />
      <Notice
        tone="warning"
        icon="lock-open-outline"
        title={t('privacy.download.warningTitle')}
        message={t('privacy.download.warning')}
      />
    </Screen>
  );
}
