import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

/** An EmptyState that leads to the Apply tab. Props replace its text. */
export function NoApplications(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('applications.empty.title')}
      message={t('applications.empty.message')}
      action={{
        icon: 'add',
        label: t('applications.empty.action'),
        onPress: () => navigation.navigate('Apply'),
      }}
      {...props}
    />
  );
}
