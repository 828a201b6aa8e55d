import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, ScreenHeader } from '../../../components';
import { useApplication } from '../../applications/hooks/useApplication';
import { DeliverySkeleton } from '../components/DeliverySkeleton';
import { DeliveryStatus } from '../components/DeliveryStatus';
import { TrackingForm } from '../components/TrackingForm';

export function DeliveryScreen({ route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.applicationId);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const application = query.data;

  if (!application) {
    return (
      <Screen header={<ScreenHeader title={t('production.deliveryTitle')} />}>
        <QueryContent query={query} skeleton={<DeliverySkeleton />} />
      </Screen>
    );
  }

  const formAction = isCorrecting ? 'tracking' : 'dispatch';
  if (application.allowedActions.includes(formAction)) {
    return (
      <TrackingForm
        application={application}
        action={formAction}
        onDone={() => setIsCorrecting(false)}
      />
    );
  }
  return (
    <DeliveryStatus
      application={application}
      onCorrect={() => setIsCorrecting(true)}
      onRefresh={query.refetch}
    />
  );
}
