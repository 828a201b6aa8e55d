import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components';
import { formatRupiah } from '../../../utils/format';
import { findPayment } from '../utils/paymentResults';

export function PayButton({ application, isBusy, ...props }) {
  const { t } = useTranslation();
  const idleLabel = t(
    findPayment(application, 'pending') ? 'payment.resume' : 'payment.pay',
    { amount: formatRupiah(application.fee) },
  );
  return (
    <OnlineButton
      label={isBusy ? t('payment.inProgress') : idleLabel}
      offlineHint={t('payment.offline')}
      isBusy={isBusy}
      {...props}
    />
  );
}
