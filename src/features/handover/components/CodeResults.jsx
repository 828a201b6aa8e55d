import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  IconTile,
  Row,
  SheetContent,
  Text,
  useAnnouncement,
} from '../../../components';
import { formatDateTime } from '../../../utils/dates';

export function UsedCodeResult({ error, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicationId, collectedAt, officerName } = error.params;

  function openApplication() {
    onClose();
    navigation.navigate('Review', { applicationId });
  }

  return (
    <CodeResult
      name="used"
      icon="hand-left-outline"
      tone="danger"
      messageValues={{ time: formatDateTime(collectedAt), officerName }}
      action={{
        label: t('applications.viewApplication'),
        onPress: openApplication,
      }}
      onClose={onClose}
    />
  );
}

export function UnknownCodeResult(props) {
  return <CodeResult name="unknown" icon="help" tone="warning" {...props} />;
}

export function ForeignCodeResult(props) {
  return (
    <CodeResult name="foreign" icon="qr-code-outline" tone="info" {...props} />
  );
}

/** `action` holds the props of the second Button. */
function CodeResult({ name, icon, tone, messageValues, action, onClose }) {
  const { t } = useTranslation();
  const title = t(`handover.results.${name}.title`);
  useAnnouncement(title);

  const footer = (
    <>
      <Button label={t('handover.scanAnother')} onPress={onClose} />
      <Button variant="secondary" {...action} />
    </>
  );
  return (
    <SheetContent title={title} footer={footer} onClose={onClose}>
      <Card>
        <Row align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column fill gap="xs">
            <Text variant="subheading">
              {t(`handover.results.${name}.message`, messageValues)}
            </Text>
            <Text color="textSecondary">
              {t(`handover.results.${name}.advice`)}
            </Text>
          </Column>
        </Row>
      </Card>
    </SheetContent>
  );
}
