import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPagedItems } from '../../../api/queryOptions';
import {
  EmptyState,
  Notice,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { spacing } from '../../../theme';
import { MarkRefundedSheet } from '../components/MarkRefundedSheet';
import { RefundCard } from '../components/RefundCard';
import { RefundsSkeleton } from '../components/RefundsSkeleton';
import { useRefunds } from '../hooks/useRefunds';

const STATUSES = ['due', 'refunded'];

export function RefundsScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('due');
  const [selectedRefund, setSelectedRefund] = useState(null);
  const [notesByPaymentId, setNotesByPaymentId] = useState({});
  const query = useRefunds(status);
  const isDue = status === 'due';

  function closeSheet(note) {
    setNotesByPaymentId({
      ...notesByPaymentId,
      [selectedRefund.payment.id]: note,
    });
    setSelectedRefund(null);
  }

  const header = (
    <>
      <ScreenHeader title={t('report.refunds.title')} />
      <SegmentedControl
        options={STATUSES.map(value => ({
          value,
          label: t(`report.refunds.${value}.label`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const instructions =
    isDue && getPagedItems(query).length > 0 ? (
      <Notice
        message={t('report.refunds.instructions')}
        style={styles.instructions}
      />
    ) : null;

  return (
    <ScreenFrame header={header}>
      <PagedList
        key={status}
        query={query}
        keyExtractor={refund => refund.payment.id}
        renderItem={({ item }) => (
          <RefundCard
            refund={item}
            onOpenApplication={() =>
              navigation.navigate('Review', {
                applicationId: item.payment.applicationId,
              })
            }
            onMarkRefunded={() => setSelectedRefund(item)}
          />
        )}
        ListHeaderComponent={instructions}
        skeleton={<RefundsSkeleton />}
        emptyState={
          <EmptyState
            icon={isDue ? 'checkmark' : 'arrow-undo-outline'}
            tone={isDue ? 'success' : 'info'}
            title={t(`report.refunds.${status}.emptyTitle`)}
            message={t(`report.refunds.${status}.emptyMessage`)}
          />
        }
      />
      {selectedRefund && (
        <MarkRefundedSheet
          refund={selectedRefund}
          initialNote={notesByPaymentId[selectedRefund.payment.id]}
          onClose={closeSheet}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  instructions: { marginBottom: spacing.md },
});
