import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, FieldError, Notice, Text } from '../../../components';
import { localizeText } from '../../../i18n';
import { RequestedDocument } from '../../applications/components/RequestedDocument';
import { AttachmentGrid } from '../../attachments/components/AttachmentGrid';
import { FeeChip } from '../../catalog/components/FeeChip';
import { listFormValues } from '../../catalog/utils/formValues';
import { IdentityRows } from '../../profile/components/IdentityRows';
import { useProfile } from '../../profile/hooks/useProfile';
import { listDraftFields, listInvalidFields } from '../utils/fieldRules';
import { isSlotFilled, isSlotMissing, isSlotUnsent } from '../utils/slots';
import { isForChild } from '../utils/submitRules';
import { SummarySection } from './SummarySection';

const joinLabels = definitions =>
  definitions.map(({ label }) => localizeText(label)).join(', ');

export function DraftSummary({ draft, slots }) {
  return (
    <>
      <TypeSection draft={draft} />
      {listDraftFields(draft).length > 0 && <FormSection draft={draft} />}
      {slots.length > 0 && <AttachmentsSection draft={draft} slots={slots} />}
      <ApplicantSection draft={draft} />
    </>
  );
}

function TypeSection({ draft }) {
  const { t } = useTranslation();
  const { fee } = draft.documentType;
  return (
    <Card>
      <RequestedDocument application={draft} trailing={<FeeChip fee={fee} />} />
      {fee > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('apply.summary.payLater')}
        </Text>
      )}
    </Card>
  );
}

function FormSection({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentType, reason, formData } = draft;
  return (
    <SummarySection
      title={t(`apply.summary.${isForChild(draft) ? 'child' : 'details'}`)}
      onChange={() => navigation.popTo('Form')}
    >
      {listFormValues(documentType, reason, formData).map(value => (
        <DetailRow key={value.key} label={value.label} value={value.text} />
      ))}
      <MissingItems definitions={listInvalidFields(draft)} />
    </SummarySection>
  );
}

function AttachmentsSection({ draft, slots }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filledCount = slots.filter(isSlotFilled).length;
  const unsentSlots = slots.filter(
    slot => isSlotUnsent(slot) && !isSlotMissing(slot),
  );
  const getDefinition = slot => slot.definition;
  return (
    <SummarySection
      title={t('apply.summary.documents', { count: filledCount })}
      onChange={() => navigation.popTo('Attachments')}
    >
      {slots.some(slot => slot.status === 'uploaded') && (
        <AttachmentGrid isCompact application={draft} />
      )}
      {unsentSlots.length > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message={t('apply.summary.stillUploading', {
            labels: joinLabels(unsentSlots.map(getDefinition)),
          })}
        />
      )}
      <MissingItems
        definitions={slots.filter(isSlotMissing).map(getDefinition)}
      />
    </SummarySection>
  );
}

function ApplicantSection({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile().data;
  return (
    <SummarySection
      title={t(`apply.summary.${isForChild(draft) ? 'guardian' : 'applicant'}`)}
      onChange={() => navigation.navigate('EditProfile')}
    >
      <IdentityRows applicant={profile} />
    </SummarySection>
  );
}

function MissingItems({ definitions }) {
  const { t } = useTranslation();
  if (definitions.length === 0) return null;
  const labels = joinLabels(definitions);
  return <FieldError message={t('apply.summary.stillNeeded', { labels })} />;
}
