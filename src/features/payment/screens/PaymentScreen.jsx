import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  NumberedSteps,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import { useApplication } from '../../applications/hooks/useApplication';
import { InvoiceCard } from '../components/InvoiceCard';
import { InvoiceSkeleton } from '../components/InvoiceSkeleton';
import { PayButton } from '../components/PayButton';
import { useCheckout } from '../hooks/useCheckout';
import { findPayment } from '../utils/paymentResults';

export function PaymentScreen({ navigation, route }) {
  const { applicationId } = route.params;
  const { t } = useTranslation();
  const query = useApplication(applicationId);
  const checkout = useCheckout(applicationId);
  const application = query.data;
  // A live update can report the payment while the checkout is still closing.
  const isCheckingOut = checkout.isPending || checkout.isSuccess;
  const returnToDetail = () =>
    navigation.popTo('ApplicationDetail', { applicationId });

  if (!application?.allowedActions.includes('pay') && !isCheckingOut) {
    return (
      <Screen
        header={
          <ScreenHeader
            title={localizeText(application?.documentType.name)}
            subtitle={application?.reference}
          />
        }
      >
        {!application && <ScreenTitle title={t('payment.title')} />}
        <QueryContent query={query} skeleton={<InvoiceSkeleton />}>
          {() => (
            <NothingToPay
              application={application}
              onViewApplication={returnToDetail}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={checkout.error} />
      <PayButton
        icon="lock-closed"
        application={application}
        isBusy={isCheckingOut}
        onPress={() =>
          checkout.mutate(undefined, { onSuccess: returnToDetail })
        }
      />
      <Button
        variant="secondary"
        label={t('payment.notNow')}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t('payment.title')}
        subtitle={joinWithDots(
          localizeText(application.documentType.name),
          application.reference,
        )}
      />
      {findPayment(application, 'pending') && !isCheckingOut && (
        <Notice
          icon="time-outline"
          title={t('payment.reopenTitle')}
          message={t('payment.reopenMessage')}
        />
      )}
      <InvoiceCard application={application} />
      <Notice
        tone="success"
        icon="shield-checkmark-outline"
        message={t('payment.safety')}
      />
      <SectionLabel>{t('payment.nextSteps.title')}</SectionLabel>
      <NumberedSteps
        steps={[
          t('payment.nextSteps.checkout'),
          t('payment.nextSteps.fulfilment'),
          t('payment.nextSteps.printing'),
        ]}
      />
    </Screen>
  );
}

function NothingToPay({ application, onViewApplication }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wallet-outline"
      tone="success"
      title={t('payment.notDueTitle')}
      message={t(
        findPayment(application, 'paid')
          ? 'payment.alreadyPaidMessage'
          : 'payment.notDueMessage',
      )}
      action={{
        label: t('applications.viewApplication'),
        onPress: onViewApplication,
      }}
    />
  );
}
