import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { AttachmentSlot } from '../../attachments/components/AttachmentSlot';
import { ContinueButton } from '../components/ContinueButton';
import { WizardStep } from '../components/WizardStep';
import { useDraftSlots } from '../hooks/useDraftSlots';
import { useWizardDraft } from '../hooks/useWizardDraft';
import { isSlotFilled, isSlotMissing } from '../utils/slots';

export function AttachmentsStepScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useWizardDraft();
  const slots = useDraftSlots(draft);
  const missingCount = slots.filter(isSlotMissing).length;
  const progressText = t('apply.attachments.subtitle', {
    filledCount: slots.filter(isSlotFilled).length,
    slotCount: slots.length,
  });

  const footer = (
    <ContinueButton
      blockedLabel={
        missingCount > 0 &&
        t('apply.attachments.remaining', { count: missingCount })
      }
      onPress={() => navigation.navigate('Summary')}
    />
  );
  return (
    <WizardStep
      title={t('apply.attachments.title')}
      subtitle={slots.length > 0 && progressText}
      footer={footer}
    >
      {slots.map(({ definition, isOptional }) => (
        <AttachmentSlot
          key={definition.kind}
          applicationId={draft.id}
          definition={definition}
          attachments={draft.attachments}
          isOptional={isOptional}
        />
      ))}
      {slots.length === 0 && (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('apply.attachments.emptyTitle')}
          message={t('apply.attachments.emptyMessage')}
        />
      )}
    </WizardStep>
  );
}
