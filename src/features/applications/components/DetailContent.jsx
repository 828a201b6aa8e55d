import { useTranslation } from 'react-i18next';
import { Card, Divider, SectionLabel } from '../../../components';
import { PaymentNotice } from '../../payment/components/PaymentNotice';
import { listRefunds } from '../../payment/utils/paymentResults';
import { ApplicationTimeline } from './ApplicationTimeline';
import { CancelRow } from './CancelRow';
import { RejectReasonCard, ReturnedItemsCard } from './DecisionCards';
import { FulfilmentSection } from './FulfilmentSection';
import { ReceiptRow } from './ReceiptRow';
import { StageHero } from './StageHero';
import { SubmissionSection } from './SubmissionSection';
import { SubmittedConfirmation } from './SubmittedConfirmation';

export function DetailContent({ application, isJustSubmitted }) {
  const { t } = useTranslation();
  const { state, fulfilment, allowedActions } = application;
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

      {state !== 'Draft' && (
        <>
          <SubmissionSection application={application} />
          <Card gap="sm">
            <ReceiptRow application={application} />
            {allowedActions.includes('cancel') && (
              <>
                <Divider />
                <CancelRow application={application} />
              </>
            )}
          </Card>
        </>
      )}
    </>
  );
}
