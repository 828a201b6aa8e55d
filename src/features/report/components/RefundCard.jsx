import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  Notice,
  Text,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { formatDateTime } from '../../../utils/dates';
import { formatRupiah } from '../../../utils/format';
import { DocumentSummary } from '../../applications/components/DocumentSummary';

export function RefundCard({ refund, onMarkRefunded }) {
  const { t } = useTranslation();
  const { payment } = refund;
  return (
    <Card>
      <DocumentSummary
        code={refund.typeCode}
        title={refund.applicantName || t('queue.deletedAccount')}
        subtitle={localizeText(refund.typeName)}
        trailing={
          <Text variant="subheading">{formatRupiah(payment.amount)}</Text>
        }
      />
      <Divider />
      <Column gap="none">
        <DetailRow
          label={t('report.refunds.application')}
          value={refund.reference}
        />
        <DetailRow
          label={t('report.refunds.providerRef')}
          value={abbreviateReference(payment.providerRef)}
          copyText={payment.providerRef}
        />
        <DetailRow
          label={t('report.refunds.paidAt')}
          value={formatDateTime(payment.paidAt)}
        />
      </Column>
      {payment.status === 'refunded' ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t('report.refunds.refundedAt', {
            time: formatDateTime(payment.refundedAt),
          })}
          message={payment.refundNote}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="checkmark"
          label={t('report.refunds.mark')}
          onPress={onMarkRefunded}
        />
      )}
    </Card>
  );
}

// A providerRef has up to 32 characters and no break point, so it would overflow a narrow screen.
function abbreviateReference(providerRef) {
  return `${providerRef.slice(0, 6)}…${providerRef.slice(-4)}`;
}
