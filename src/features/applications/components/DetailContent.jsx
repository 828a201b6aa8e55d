import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, SectionLabel } from '../../../components';
import { spacing } from '../../../theme';
import { PaymentNotice } from '../../payment/components/PaymentNotice';
import { listRefunds } from '../../payment/utils/paymentResults';
import { getMainAction } from '../utils/nextAction';
import { ApplicationTimeline } from './ApplicationTimeline';
import { CancelRow } from './CancelRow';
import { ContactSection } from './ContactSection';
import { RejectReasonCard, ReturnedItemsCard } from './DecisionCards';
import { FulfilmentSection } from './FulfilmentSection';
import { ReceiptRow } from './ReceiptRow';
import { StageHero } from './StageHero';
import { SubmissionSection } from './SubmissionSection';
import { SubmittedConfirmation } from './SubmittedConfirmation';

export function DetailContent({ application, isJustSubmitted }) {
  const { t } = useTranslation();
  const { state, fulfilment, allowedActions } = application;
  const isSubmitted = state !== 'Draft';
  const isReceiptInFooter = getMainAction(application).name === 'receipt';
  return (
    <>
      {isJustSubmitted && state === 'Submitted' && (
        <SubmittedConfirmation reference={application.reference} />
      )}
      <StageHero application={application} />
      {state === 'Returned' && <ReturnedItemsCard application={application} />}
      {state === 'Rejected' && <RejectReasonCard application={application} />}
      {listRefunds(application).map(payment => (
        <PaymentNotice key={payment.id} payment={payment} />
      ))}
      {fulfilment && state !== 'Collected' && (
        <FulfilmentSection application={application} />
      )}

      <SectionLabel>{t('applications.detail.progress')}</SectionLabel>
      <ApplicationTimeline application={application} />

      {isSubmitted && <SubmissionSection application={application} />}
      {isSubmitted && !isReceiptInFooter && (
        <Card style={styles.rowCard}>
          <ReceiptRow application={application} />
        </Card>
      )}
      {isSubmitted && <ContactSection reference={application.reference} />}
      {allowedActions.includes('cancel') && (
        <Card style={styles.rowCard}>
          <CancelRow application={application} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rowCard: { paddingVertical: spacing.sm } });
