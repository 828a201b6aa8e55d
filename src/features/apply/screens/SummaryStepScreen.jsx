import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, SubmitButton } from '../../../components';
import { playErrorHaptic } from '../../../utils/haptics';
import { CheckHints } from '../components/CheckHints';
import { ConsentField } from '../components/ConsentField';
import { DraftSummary } from '../components/DraftSummary';
import { WizardStep } from '../components/WizardStep';
import { useDraftRefusal } from '../hooks/useDraftRefusal';
import { useDraftSlots } from '../hooks/useDraftSlots';
import { useSubmission } from '../hooks/useSubmission';
import { useWizardDraft } from '../hooks/useWizardDraft';
import { findSubmitBlocker, isForChild } from '../utils/submitRules';

export function SummaryStepScreen() {
  const { t } = useTranslation();
  const draft = useWizardDraft();
  const slots = useDraftSlots(draft);
  const refusal = useDraftRefusal(draft);
  const submission = useSubmission(draft.id, 'submit');
  const form = useForm({ defaultValues: { consentAccepted: false } });
  const blocker = findSubmitBlocker({ draft, slots, refusal });

  const footer = (
    <SubmitButton
      label={t('apply.summary.submit')}
      offlineHint={t('apply.summary.offline')}
      blockedHint={blocker && t(`apply.blockers.${blocker}`)}
      error={submission.error}
      isBusy={submission.isPending}
      onPress={form.handleSubmit(
        consent => submission.mutate(consent),
        playErrorHaptic,
      )}
    />
  );
  return (
    <WizardStep
      title={t('apply.summary.title')}
      subtitle={t('apply.summary.subtitle', {
        count: draft.documentType.serviceDays,
      })}
      footer={footer}
    >
      <CheckHints draft={draft} />
      <DraftSummary draft={draft} slots={slots} />
      <FormField
        component={ConsentField}
        control={form.control}
        name="consentAccepted"
        rules={{ required: t('apply.summary.consentMissing') }}
        isGuardian={isForChild(draft)}
      />
    </WizardStep>
  );
}
