import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Text } from '../../../components';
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
    <Card variant="warning">
      <Column role="alert" gap="xs">
        <Text variant="overline" color="warning">
          {t('apply.wizard.draftKept')}
        </Text>
        <Text>{getErrorMessage(refusal)}</Text>
      </Column>
      <Button isCompact variant="secondary" {...action} />
    </Card>
  );
}
