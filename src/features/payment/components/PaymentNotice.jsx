import { useTranslation } from 'react-i18next';
import { Notice, useAnnouncement } from '../../../components';
import { formatDateTime, formatShortDate } from '../../../utils/dates';
import { formatRupiah } from '../../../utils/format';
import { getPaymentResult, resultAppearances } from '../utils/paymentResults';

export function PaymentNotice({ payment }) {
  const { t } = useTranslation();
  const result = getPaymentResult(payment);
  const title = t(`payment.results.${result}.title`);
  const message = t(`payment.results.${result}.message`, {
    amount: formatRupiah(payment.amount),
    expiresAt: formatDateTime(payment.expiresAt),
    refundedAt: payment.refundedAt && formatShortDate(payment.refundedAt),
  });
  useAnnouncement(title);
  return (
    <Notice
      {...resultAppearances[result]}
      title={title}
      message={
        payment.refundNote ? `${message} “${payment.refundNote}”` : message
      }
    />
  );
}
