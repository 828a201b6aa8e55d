import { useTranslation } from 'react-i18next';
import {
  NoticeCard,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
  SubmitButton,
  Text,
} from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { joinWithDots } from '../../../utils/format';
import { AttachmentSlot } from '../../attachments/components/AttachmentSlot';
import { ProfileFields } from '../../profile/components/ProfileFields';
import { useCorrections } from '../hooks/useCorrections';
import { useDraftSlots } from '../hooks/useDraftSlots';
import {
  findReturnEvent,
  listReturnedFields,
  listReturnedProfileKeys,
  listReturnedSlots,
} from '../utils/returnedItems';
import { findResubmitBlocker } from '../utils/submitRules';
import { DocumentFields } from './DocumentFields';
import { StorageFailureNotice } from './StorageFailureNotice';

/** The items that the officer flagged in a Returned `application`, and nothing else. */
export function CorrectionForm({ application, onResubmitted }) {
  const { t } = useTranslation();
  const corrections = useCorrections(application, onResubmitted);
  const slots = listReturnedSlots(application, useDraftSlots(application));
  const fields = listReturnedFields(application);
  const profileKeys = listReturnedProfileKeys(application);
  const blocker = findResubmitBlocker(slots);

  const header = (
    <ScreenHeader
      title={t('apply.fix.header')}
      subtitle={application.reference}
    />
  );
  const footer = (
    <SubmitButton
      label={t('apply.fix.resubmit')}
      offlineHint={t('apply.fix.offline')}
      blockedHint={blocker && t(`apply.blockers.${blocker}`)}
      error={corrections.error}
      isBusy={corrections.isSending}
      onPress={corrections.resubmitApplication}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenTitle
        title={t('apply.fix.title', {
          count: application.returnedItems.length,
        })}
        subtitle={t('apply.fix.subtitle')}
      />
      <StorageFailureNotice />
      <OfficerNote event={findReturnEvent(application)} />
      {slots.map(({ definition, isReplaced }) => (
        <AttachmentSlot
          key={definition.kind}
          applicationId={application.id}
          definition={definition}
          attachments={application.attachments}
          mustReplace={!isReplaced}
        />
      ))}
      {fields.length > 0 && (
        <>
          <SectionLabel>{t('apply.fix.details')}</SectionLabel>
          <DocumentFields form={corrections.fieldsForm} fields={fields} />
        </>
      )}
      {profileKeys.length > 0 && (
        <>
          <SectionLabel>{t('apply.fix.profile')}</SectionLabel>
          <Text variant="bodySmall" color="textSecondary">
            {t('apply.fix.profileHint')}
          </Text>
          <ProfileFields form={corrections.profileForm} names={profileKeys} />
        </>
      )}
    </Screen>
  );
}

function OfficerNote({ event }) {
  const { t } = useTranslation();
  return (
    <NoticeCard
      tone="warning"
      title={joinWithDots(t('apply.fix.officerNote'), formatDateTime(event.at))}
    >
      <Text variant="bodyLarge">{event.note}</Text>
    </NoticeCard>
  );
}
