import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '../../../components';
import { getItemLabel } from '../utils/returnedItems';

export function ReturnedItemsCard({ application }) {
  const { t } = useTranslation();
  return (
    <Card variant="warning" gap="sm">
      <Text role="heading" variant="overline" color="warning">
        {t('applications.detail.toFix')}
      </Text>
      {application.returnedItems.map(item => (
        <Row key={item} gap="sm">
          <Icon name="flag" size={16} color="warning" />
          <Text fill variant="subheading">
            {getItemLabel(application.documentType, item)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function RejectReasonCard({ application }) {
  const { t } = useTranslation();
  return (
    <Card variant="danger" gap="sm">
      <Text role="heading" variant="overline" color="danger">
        {t('applications.detail.rejectReason')}
      </Text>
      <Text variant="bodyLarge">{application.rejectReason}</Text>
    </Card>
  );
}
