import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  ScreenTitle,
  showToast,
  StepHeader,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { useDraftRefusal } from '../hooks/useDraftRefusal';
import { useSaveStatus } from '../hooks/useSaveStatus';
import { useWizardDraft } from '../hooks/useWizardDraft';
import { isDraftSaved, WIZARD_STEPS } from '../utils/wizardSteps';
import { RefusalCard } from './RefusalCard';
import { StorageFailureNotice } from './StorageFailureNotice';

/** The frame that the four steps share. */
export function WizardStep({ title, subtitle, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const draft = useWizardDraft();
  const refusal = useDraftRefusal(draft);
  const saveStatus = useSaveStatus(draft.id);

  function closeWizard() {
    if (isDraftSaved(draft) && saveStatus !== 'notSaved') {
      showToast(t('apply.wizard.saved'));
    }
    navigation.getParent().goBack();
  }

  const header = (
    <StepHeader
      title={localizeText(draft.documentType.name)}
      step={WIZARD_STEPS.indexOf(route.name) + 1}
      stepCount={WIZARD_STEPS.length}
      onClose={closeWizard}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenTitle title={title} subtitle={subtitle} />
      <StorageFailureNotice />
      {refusal && <RefusalCard refusal={refusal} />}
      {children}
    </Screen>
  );
}
