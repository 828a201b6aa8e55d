import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, SectionLabel } from '../../../components';
import { AttachmentGrid } from '../../attachments/components/AttachmentGrid';
import { listFormValues } from '../../catalog/utils/formValues';
import { RequestedDocument } from './RequestedDocument';

export function SubmissionSection({ application }) {
  const { t } = useTranslation();
  const { applicant, attachments, documentType, reason, formData } =
    application;
  return (
    <>
      <SectionLabel>{t('applications.detail.submitted')}</SectionLabel>
      <Card>
        <RequestedDocument application={application} />
        <Divider />
        <DetailRow
          label={t('applications.applicant')}
          value={applicant.fullName}
        />
        {listFormValues(documentType, reason, formData).map(
          ({ key, label, text }) => (
            <DetailRow key={key} label={label} value={text} />
          ),
        )}
        {attachments.length > 0 && (
          <>
            <Divider />
            <AttachmentGrid application={application} />
          </>
        )}
      </Card>
    </>
  );
}
