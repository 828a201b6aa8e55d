import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { getApplicationKey } from '../../../api/queryKeys';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { selectLocalDraft } from '../../../store/slices/draftsSlice';
import { mergeDraft } from '../utils/draftMerging';
import { buildWizardParams, getResumeStep } from '../utils/wizardSteps';
import { useUnfinishedApplications } from './useUnfinishedApplications';

export function useOpenWizard() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { adapters, store } = useRuntime();
  const serverRows = useUnfinishedApplications().data;

  /** The draft is not saved until the resident confirms its reason. */
  function openNewDraft({ documentType, reason, formData = {} }) {
    const id = adapters.crypto.generateId();
    navigation.navigate('Wizard', {
      applicationId: id,
      unsavedDraft: {
        id,
        state: 'Draft',
        documentType,
        reason,
        formData,
        isLocalOnly: true,
      },
    });
  }

  function resumeDraft(applicationId) {
    const draft = mergeDraft(
      queryClient.getQueryData(getApplicationKey(applicationId)),
      selectLocalDraft(store.getState(), applicationId),
    );
    navigation.navigate(
      'Wizard',
      buildWizardParams(applicationId, getResumeStep(draft)),
    );
  }

  function openAttachments(applicationId) {
    const row = serverRows?.find(({ id }) => id === applicationId);
    if (row?.state === 'Returned') {
      navigation.navigate('Fix', { applicationId });
    } else {
      navigation.navigate(
        'Wizard',
        buildWizardParams(applicationId, 'Attachments'),
      );
    }
  }

  return { openNewDraft, resumeDraft, openAttachments };
}
