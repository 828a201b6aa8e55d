import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DetailRow,
  Screen,
  SectionLabel,
  SuccessMark,
  Text,
} from '../../../components';
import { ApplicationHeader } from '../../review/components/ApplicationHeader';
import { ValueCard } from '../../review/components/ValueCard';
import { MarkDeliveredButton } from './MarkDeliveredButton';
import { RecipientSection } from './RecipientSection';

/** Shows an application in Dispatched or Delivered. */
export function DeliveryStatus({ application, onCorrect, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { allowedActions, courier, trackingNo } = application;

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
      {application.state === 'Delivered' && (
        <Card role="status" gap="sm">
          <SuccessMark />
          <Text variant="heading" align="center">
            {t('production.delivered.doneTitle')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('production.delivered.doneMessage')}
          </Text>
        </Card>
      )}
      <SectionLabel>{t('production.tracking.title')}</SectionLabel>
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
      {allowedActions.includes('tracking') && (
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t('production.tracking.correct')}
          onPress={onCorrect}
        />
      )}
      <RecipientSection application={application} />
    </Screen>
  );
}
