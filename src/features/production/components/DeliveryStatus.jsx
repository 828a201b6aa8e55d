import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Screen, SectionLabel } from '../../../components';
import { ApplicationHeader } from '../../review/components/ApplicationHeader';
import { ValueCard } from '../../review/components/ValueCard';
import { DeliveryHero } from './DeliveryHero';
import { DocumentSection } from './DocumentSection';
import { MarkDeliveredButton } from './MarkDeliveredButton';
import { RecipientSection } from './RecipientSection';

/** Shows an application in Dispatched or Delivered. */
export function DeliveryStatus({ application, onCorrect, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { allowedActions, courier, trackingNo } = application;

  const editAction = { label: t('common.edit'), onPress: onCorrect };
  const footer = allowedActions.includes('deliver') ? (
    <MarkDeliveredButton application={application} />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen
      header={<ApplicationHeader application={application} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <DeliveryHero application={application} />
      <SectionLabel
        action={allowedActions.includes('tracking') ? editAction : undefined}
      >
        {t('production.tracking.title')}
      </SectionLabel>
      <ValueCard>
        <DetailRow
          label={t('applications.fulfilment.courier')}
          value={courier}
          copyText={courier}
        />
        <DetailRow
          label={t('applications.fulfilment.trackingNumber')}
          value={trackingNo}
          copyText={trackingNo}
        />
      </ValueCard>
      <RecipientSection application={application} />
      <DocumentSection application={application} />
    </Screen>
  );
}
