import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  SheetContent,
  SuccessMark,
  Text,
  useAnnouncement,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import { playSuccessHaptic } from '../../../utils/haptics';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';
import { UsedCodeResult } from './CodeResults';
import { IdentityMatch } from './IdentityMatch';

/** Consumes a valid `pickupCode` once the officer has matched the identity, and shows the result. */
export function HandoverConfirmation({ application, pickupCode, onClose }) {
  const mutation = useApplicationAction(application.id, 'collect', {
    onSuccess: playSuccessHaptic,
  });

  if (mutation.isSuccess)
    return <CollectedResult application={mutation.data} onClose={onClose} />;
  if (mutation.error?.code === 'pickup_code_used')
    return <UsedCodeResult error={mutation.error} onClose={onClose} />;
  return (
    <IdentityMatch
      application={application}
      mutation={mutation}
      onConfirm={collectedBy => mutation.mutate({ pickupCode, collectedBy })}
      onClose={onClose}
    />
  );
}

function CollectedResult({ application, onClose }) {
  const { t } = useTranslation();
  const { applicant, collectedBy, documentType, reference } = application;
  useAnnouncement(t('handover.collected'));
  return (
    <SheetContent
      title={t('handover.collected')}
      footer={<Button label={t('handover.scanAnother')} onPress={onClose} />}
      onClose={onClose}
    >
      <Card>
        <SuccessMark size={56} />
        <Column gap="xs">
          <Text variant="subheading" align="center">
            {t('applications.timeline.collectedBy', {
              name: collectedBy ?? applicant.fullName,
            })}
          </Text>
          <Text color="textSecondary" align="center">
            {joinWithDots(reference, localizeText(documentType.name))}
          </Text>
        </Column>
      </Card>
    </SheetContent>
  );
}
