import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Chevron,
  Column,
  DetailRow,
  Divider,
  Notice,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { sizes } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { formatRupiah, joinWithDots } from '../../../utils/format';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';

export function RefundCard({ refund, onOpenApplication, onMarkRefunded }) {
  const { t } = useTranslation();
  const { payment } = refund;
  return (
    <Card>
      <Touchable onPress={onOpenApplication}>
        <Row style={styles.summary}>
          <Column fill>
            <DocumentSummary
              code={refund.typeCode}
              title={refund.applicantName || t('queue.deletedAccount')}
              subtitle={joinWithDots(
                refund.reference,
                getShortTypeName(refund.typeName, refund.typeCode),
              )}
            />
          </Column>
          <Chevron />
        </Row>
      </Touchable>
      <Divider />
      <Column gap="none">
        <Row wrap rowGap="none" justify="space-between">
          <Text color="textSecondary">{t('report.refunds.amount')}</Text>
          <Text variant="title">{formatRupiah(payment.amount)}</Text>
        </Row>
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

const styles = StyleSheet.create({ summary: { minHeight: sizes.touchTarget } });
