import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePaymentCheck } from '../hooks/usePaymentCheck';
import { listRefunds } from '../utils/paymentResults';
import { PayButton } from './PayButton';
import { PaymentNotice } from './PaymentNotice';

/** The footer of an application that awaits payment: the latest attempt's result, and Pay. */
export function PaymentActions({ application, onPay }) {
  const isOnline = useIsOnline();
  const latestPayment = application.payments.at(-1);
  const isRefund = listRefunds(application).includes(latestPayment);
  return (
    <>
      {latestPayment && !isRefund && <PaymentNotice payment={latestPayment} />}
      {/* A paid Payment is cached before the application's new state is. */}
      {latestPayment?.status !== 'paid' && (
        <PayButton application={application} onPress={onPay} />
      )}
      {latestPayment?.status === 'pending' && isOnline && (
        <CheckStatusButton paymentId={latestPayment.id} />
      )}
    </>
  );
}

function CheckStatusButton({ paymentId }) {
  const { t } = useTranslation();
  const paymentCheck = usePaymentCheck(paymentId);
  return (
    <Button
      isCompact
      variant="secondary"
      icon="refresh"
      label={t(
        paymentCheck.isSuccess ? 'payment.checkAgain' : 'payment.checkStatus',
      )}
      isBusy={paymentCheck.isPending}
      onPress={() => paymentCheck.mutate()}
    />
  );
}
