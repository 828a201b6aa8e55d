import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  DetailRow,
  Divider,
  Logo,
  Text,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { formatWithPattern } from '../../../utils/dates';
import { useOffice } from '../../catalog/hooks/useOffice';
import { FeeStatement } from '../../payment/components/FeeStatement';
import { maskNik } from '../../profile/utils/nik';
import { RequestedDocument } from './RequestedDocument';
import { StateChip } from './StateChip';
import { TicketDivider } from './TicketDivider';

export function ReceiptCard({ application }) {
  const { t } = useTranslation();
  const office = useOffice().data;
  const { applicant, reference, submittedAt } = application;
  return (
    <Card>
      <Column gap="sm" align="center">
        <Logo size={40} />
        {office && (
          <Column gap="none">
            <Text variant="overline" align="center">
              {localizeText(office.regency)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {localizeText(office.name)}
            </Text>
          </Column>
        )}
        <Text selectable variant="display" align="center">
          {reference}
        </Text>
        <StateChip application={application} />
      </Column>
      <TicketDivider />
      <RequestedDocument application={application} />
      <Divider />
      <DetailRow
        label={t('applications.applicant')}
        value={applicant.fullName}
      />
      <DetailRow
        label={t('domain.profileFields.nik')}
        value={maskNik(applicant.nik)}
      />
      <DetailRow
        label={t('applications.receipt.submittedOn')}
        value={formatWithPattern(submittedAt, 'd MMM yyyy, HH:mm')}
      />
      <Divider />
      <FeeStatement application={application} />
    </Card>
  );
}
