import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionLabel } from '../../../components';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('privacy.title')}</SectionLabel>
      <Card gap="xs">
        <ListRow
          icon="eye-outline"
          title={t('privacy.accessLog.title')}
          onPress={() => navigation.navigate('AccessLog')}
        />
        <ListRow
          icon="download-outline"
          title={t('privacy.download.title')}
          onPress={() => navigation.navigate('DownloadData')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('auth.notice.link')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('privacy.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
