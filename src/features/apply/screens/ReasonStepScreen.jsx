import { useTranslation } from 'react-i18next';
import { Column, Notice, OptionCard } from '../../../components';
import { localizeText } from '../../../i18n';
import { AttachmentChecklist } from '../components/AttachmentChecklist';
import { ContinueButton } from '../components/ContinueButton';
import { WizardStep } from '../components/WizardStep';
import { useDraftSync } from '../hooks/useDraftSync';
import { useWizardDraft } from '../hooks/useWizardDraft';
import { listSlots } from '../utils/slots';
import { isDraftSaved } from '../utils/wizardSteps';

const iconsByReason = {
  new: 'add-circle-outline',
  amendment: 'create-outline',
  lost: 'search-outline',
  damaged: 'bandage-outline',
};

export function ReasonStepScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useWizardDraft();
  const draftSync = useDraftSync();
  const instructions = localizeText(draft.documentType.instructions);
  const setUnsavedDraft = unsavedDraft =>
    navigation.getParent().setParams({ unsavedDraft });

  // Browsing the reasons of a new application leaves no draft behind.
  function selectReason(reason) {
    if (isDraftSaved(draft)) {
      draftSync.editDraft(draft, { reason });
    } else {
      setUnsavedDraft({ ...draft, reason });
    }
  }

  function continueToForm() {
    if (!isDraftSaved(draft)) {
      draftSync.editDraft(draft, { reason: draft.reason });
      setUnsavedDraft(undefined);
    }
    navigation.navigate('Form');
  }

  return (
    <WizardStep
      title={t('apply.reason.title')}
      subtitle={t('apply.reason.subtitle')}
      footer={
        <ContinueButton
          blockedLabel={!draft.reason && t('apply.reason.chooseFirst')}
          onPress={continueToForm}
        />
      }
    >
      {instructions ? <Notice message={instructions} /> : null}
      <Column role="radiogroup">
        {Object.entries(iconsByReason).map(([reason, icon]) => (
          <OptionCard
            key={reason}
            icon={icon}
            title={t(`apply.reason.titles.${reason}`)}
            description={t(`apply.reason.descriptions.${reason}`)}
            isSelected={reason === draft.reason}
            onPress={() => selectReason(reason)}
          >
            <AttachmentChecklist slots={listSlots({ ...draft, reason })} />
          </OptionCard>
        ))}
      </Column>
    </WizardStep>
  );
}
