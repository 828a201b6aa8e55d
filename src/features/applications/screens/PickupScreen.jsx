import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  EmptyState,
  ListRow,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { PickupTicket } from '../components/PickupTicket';
import { ReceiptRow } from '../components/ReceiptRow';
import { SaveReceiptButton } from '../components/SaveReceiptButton';
import { PickupSkeleton } from '../components/TicketSkeletons';
import { useApplication } from '../hooks/useApplication';

export function PickupScreen({ navigation, route }) {
  const { applicationId } = route.params;
  const { t } = useTranslation();
  const query = useApplication(applicationId);
  const application = query.data;
  const openDetail = () =>
    navigation.popTo('ApplicationDetail', { applicationId });

  const header = (
    <ScreenHeader
      title={
        localizeText(application?.documentType.name) ??
        t('applications.pickup.title')
      }
      subtitle={application?.reference}
    />
  );
  if (!application?.pickupCode) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<PickupSkeleton />}>
          {({ state }) => (
            <NoPickupCode state={state} onViewApplication={openDetail} />
          )}
        </QueryContent>
      </Screen>
    );
  }

  const footer = (
    <SaveReceiptButton
      application={application}
      variant="secondary"
      label={t('applications.pickup.save')}
      offlineHint={t('applications.pickup.offline')}
    />
  );
  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <PickupTicket pickupCode={application.pickupCode} />
      <Card gap="sm">
        <ReceiptRow application={application} />
        <Divider />
        <ListRow
          icon="git-commit-outline"
          title={t('applications.detail.progress')}
          onPress={openDetail}
        />
      </Card>
    </Screen>
  );
}

function NoPickupCode({ state, onViewApplication }) {
  const { t } = useTranslation();
  const action = {
    label: t('applications.viewApplication'),
    onPress: onViewApplication,
  };
  return state === 'Collected' ? (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title={t('applications.pickup.collectedTitle')}
      message={t('applications.pickup.collectedMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      tone="info"
      title={t('applications.pickup.notReadyTitle')}
      message={t('applications.pickup.notReadyMessage')}
      action={action}
    />
  );
}
