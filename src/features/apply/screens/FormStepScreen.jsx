import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../../components';
import { playErrorHaptic } from '../../../utils/haptics';
import { ContinueButton } from '../components/ContinueButton';
import { DocumentFields } from '../components/DocumentFields';
import { SaveStatus } from '../components/SaveStatus';
import { WizardStep } from '../components/WizardStep';
import { useDraftForm } from '../hooks/useDraftForm';
import { useWizardDraft } from '../hooks/useWizardDraft';
import { listDraftFields } from '../utils/fieldRules';

export function FormStepScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useWizardDraft();
  const form = useDraftForm(draft);
  const fields = listDraftFields(draft);

  function continueToAttachments() {
    Keyboard.dismiss();
    navigation.navigate('Attachments');
  }

  const footer = (
    <>
      <SaveStatus applicationId={draft.id} />
      <ContinueButton
        onPress={form.handleSubmit(continueToAttachments, playErrorHaptic)}
      />
    </>
  );
  return (
    <WizardStep
      title={t(`apply.form.titles.${draft.documentType.code}`)}
      subtitle={
        fields.length > 0 &&
        t(`apply.form.subtitles.${draft.documentType.code}`)
      }
      footer={footer}
    >
      {fields.length > 0 ? (
        <DocumentFields form={form} fields={fields} />
      ) : (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('apply.form.emptyTitle')}
          message={t('apply.form.emptyMessage')}
        />
      )}
    </WizardStep>
  );
}
