import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  FooterHint,
  SheetContent,
  SuccessMark,
  Text,
  useAnnouncement,
} from '../../../components';
import { localizeText } from '../../../i18n';

export function CollectedResult({ application, wasScanned, onClose }) {
  const { t } = useTranslation();
  const { applicant, collectedBy, documentType, reference } = application;
  useAnnouncement(t('handover.collected'));

  const footer = (
    <>
      {wasScanned && (
        <FooterHint icon="scan-outline">
          {t('handover.nextCodeHint')}
        </FooterHint>
      )}
      <Button label={t('handover.scanAnother')} onPress={onClose} />
    </>
  );
  return (
    <SheetContent
      title={t('handover.collected')}
      footer={footer}
      onClose={onClose}
    >
      <Card>
        <SuccessMark size={56} />
        <Column gap="xs">
          <Text variant="subheading" align="center">
            {t('applications.timeline.collectedBy', {
              name: collectedBy ?? applicant.fullName,
            })}
          </Text>
          <Text color="textSecondary" align="center">
            {localizeText(documentType.name)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {reference}
          </Text>
        </Column>
      </Card>
    </SheetContent>
  );
}
