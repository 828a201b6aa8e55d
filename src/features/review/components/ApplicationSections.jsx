import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SectionLabel } from '../../../components';
import { ApplicationTimeline } from '../../applications/components/ApplicationTimeline';
import { RejectReasonCard } from '../../applications/components/DecisionCards';
import { AttachmentGrid } from '../../attachments/components/AttachmentGrid';
import { listApplicantItems, listFieldItems } from '../utils/reviewItems';
import { ChecksSection } from './ChecksSection';
import { PaymentFulfilmentSection } from './PaymentFulfilmentSection';
import { ReturnedItemsSection } from './ReturnedItemsSection';
import { ValueSection } from './ValueSection';

/** Everything that staff may read about an application. Account deletion erases its `applicant`. */
export const ApplicationSections = memo(function ApplicationSections({
  application,
}) {
  const { t } = useTranslation();
  return (
    <>
      {application.applicant ? (
        <SubmittedSections application={application} />
      ) : (
        <Notice icon="trash-outline" message={t('review.erased')} />
      )}
      <PaymentFulfilmentSection application={application} />
      <SectionLabel>{t('review.sections.history')}</SectionLabel>
      <ApplicationTimeline application={application} />
    </>
  );
});

function SubmittedSections({ application }) {
  const { t } = useTranslation();
  const referenceItem = {
    item: 'reference',
    label: t('applications.reference'),
    text: application.reference,
    copyText: application.reference,
  };
  return (
    <>
      {application.state === 'Rejected' && (
        <RejectReasonCard application={application} />
      )}
      {application.returnedItems.length > 0 && (
        <ReturnedItemsSection application={application} />
      )}
      <ChecksSection application={application} />
      <SectionLabel>{t('review.sections.attachments')}</SectionLabel>
      <AttachmentGrid application={application} />
      <ValueSection
        title={t('review.sections.applicant')}
        items={listApplicantItems(application)}
      />
      <ValueSection
        title={t('review.sections.form')}
        items={[...listFieldItems(application), referenceItem]}
      />
    </>
  );
}
