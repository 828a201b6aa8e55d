import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, Text } from '../../../components';
import { ApplicationCard } from '../../applications/components/ApplicationCard';
import { DraftOverview } from './DraftOverview';

/** Offers to resume a draft, or explains that an open application blocks a new one. */
export function ExistingApplicationSheet({
  application,
  onResume,
  onStartNew,
  onClose,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDraft = application.state === 'Draft';
  const textKey = isDraft ? 'apply.existingDraft' : 'apply.openApplication';

  function openExisting() {
    onClose();
    if (isDraft) {
      onResume();
    } else {
      navigation.navigate('ApplicationDetail', {
        applicationId: application.id,
      });
    }
  }

  function startNewDraft() {
    onClose();
    onStartNew();
  }

  const footer = (
    <>
      <Button label={t(`${textKey}.open`)} onPress={openExisting} />
      {isDraft && (
        <Button
          variant="secondary"
          label={t('apply.existingDraft.startNew')}
          onPress={startNewDraft}
        />
      )}
    </>
  );
  return (
    <Sheet title={t(`${textKey}.title`)} footer={footer} onClose={onClose}>
      <Text variant="bodyLarge" color="textSecondary">
        {isDraft
          ? t('apply.existingDraft.message')
          : t('errors.codes.open_application_exists')}
      </Text>
      {isDraft ? (
        <Card>
          <DraftOverview draft={application} />
        </Card>
      ) : (
        <ApplicationCard application={application} />
      )}
    </Sheet>
  );
}
