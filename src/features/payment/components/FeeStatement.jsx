import { useTranslation } from 'react-i18next';
import { Column, DetailRow, ListRow, Notice } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatInGroups, formatRupiah } from '../../../utils/format';
import {
  getFeeStatus,
  resultAppearances,
  tonesByFeeStatus,
} from '../utils/paymentResults';
import { AmountRow } from './AmountRow';

/** The fee, whether it is owed, and each Payment for which money was taken. */
export function FeeStatement({ application }) {
  const { t } = useTranslation();
  const feeStatus = getFeeStatus(application);
  const settledPayments = application.payments.filter(({ paidAt }) => paidAt);
  return (
    <>
      {feeStatus !== 'void' && (
        <AmountRow
          label={t('payment.fee')}
          text={
            feeStatus === 'free'
              ? t('common.free')
              : formatRupiah(application.fee)
          }
        />
      )}
      {feeStatus !== 'paid' && (
        <Notice
          tone={tonesByFeeStatus[feeStatus]}
          message={t(`payment.feeStatuses.${feeStatus}`)}
        />
      )}
      {settledPayments.map(payment => (
        <Column key={payment.id} gap="sm">
          <ListRow
            {...resultAppearances[payment.status]}
            title={t(`payment.settlements.${payment.status}`)}
            subtitle={formatDateTime(payment.refundedAt ?? payment.paidAt)}
            value={formatRupiah(payment.amount)}
          />
          <DetailRow
            label={t('payment.transaction')}
            value={formatInGroups(payment.providerRef)}
            copyText={payment.providerRef}
          />
        </Column>
      ))}
    </>
  );
}
