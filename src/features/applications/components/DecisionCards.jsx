import { useTranslation } from 'react-i18next';
import { Icon, NoticeCard, Row, Text } from '../../../components';
import { getItemLabel } from '../utils/returnedItems';

export function ReturnedItemsCard({ application }) {
  const { t } = useTranslation();
  return (
    <NoticeCard tone="warning" title={t('applications.detail.toFix')}>
      {application.returnedItems.map(item => (
        <Row key={item} gap="sm">
          <Icon name="flag" size={16} color="warning" />
          <Text fill variant="subheading">
            {getItemLabel(application.documentType, item)}
          </Text>
        </Row>
      ))}
      <Text>“{application.events.at(-1).note}”</Text>
    </NoticeCard>
  );
}

export function RejectReasonCard({ application }) {
  const { t } = useTranslation();
  return (
    <NoticeCard tone="danger" title={t('applications.detail.rejectReason')}>
      <Text variant="bodyLarge">{application.rejectReason}</Text>
    </NoticeCard>
  );
}
