import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, NoticeCard, Text } from '../../../components';
import { getErrorMessage } from '../../../utils/errors';

/** Explains why the office cannot take a draft, and links to where that can be resolved. */
export function RefusalCard({ refusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applicationId = refusal.params?.applicationId;
  const action = applicationId
    ? {
        label: t('apply.openApplication.open'),
        onPress: () =>
          navigation.navigate('ApplicationDetail', { applicationId }),
      }
    : {
        label: t('apply.wizard.manageDrafts'),
        onPress: () => navigation.navigate('Drafts'),
      };

  return (
    <NoticeCard tone="warning" title={t('apply.wizard.draftKept')}>
      <Text role="alert">{getErrorMessage(refusal)}</Text>
      <Button isCompact variant="secondary" {...action} />
    </NoticeCard>
  );
}
