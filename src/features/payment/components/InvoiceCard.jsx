import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Notice } from '../../../components';
import { localizeText } from '../../../i18n';
import { formatRupiah } from '../../../utils/format';
import { RequestedDocument } from '../../applications/components/RequestedDocument';
import { useOffice } from '../../catalog/hooks/useOffice';
import { AmountRow } from './AmountRow';

export function InvoiceCard({ application }) {
  const { t } = useTranslation();
  const office = useOffice().data;
  const approval = application.events.find(
    ({ toState }) => toState === 'Approved',
  );
  return (
    <Card>
      <RequestedDocument application={application} />
      <Divider />
      <DetailRow
        label={t('applications.applicant')}
        value={application.applicant.fullName}
      />
      {office && (
        <DetailRow
          label={t('payment.paidTo')}
          value={localizeText(office.regency)}
        />
      )}
      <Divider />
      <AmountRow
        label={t('payment.total')}
        text={formatRupiah(application.fee)}
      />
      {approval?.note ? (
        <Notice
          tone="neutral"
          icon="chatbubble-outline"
          title={t('payment.officerNote')}
          message={approval.note}
        />
      ) : null}
    </Card>
  );
}
