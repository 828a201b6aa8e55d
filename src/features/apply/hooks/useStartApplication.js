import { createContext, useContext } from 'react';
import { sharedQueryOptions } from '../../../api/queryOptions';
import { showErrorToast } from '../../../components';
import { useDocumentTypes } from '../../catalog/hooks/useDocumentTypes';
import { useFindExistingApplication } from './useFindExistingApplication';
import { useOpenWizard } from './useOpenWizard';

/** Holds a function that opens the ExistingApplicationSheet for `{ application, newDraft }`. */
export const ShowConflictContext = createContext(null);

export function useStartApplication() {
  const showConflict = useContext(ShowConflictContext);
  const documentTypes = useDocumentTypes(sharedQueryOptions).data;
  const findExistingApplication = useFindExistingApplication();
  const { openNewDraft, resumeDraft } = useOpenWizard();

  /** Opens the wizard, or a sheet when the type has an open application or a draft. `reason` and `formData` prefill it. */
  function startApplication({ typeId, reason, formData }) {
    const documentType = documentTypes?.find(type => type.id === typeId);
    const newDraft = { documentType, reason, formData };
    const application = findExistingApplication(typeId);
    if (!documentType) {
      showErrorToast({
        code: documentTypes ? 'document_type_inactive' : 'network_error',
      });
    } else if (application) {
      showConflict({ application, newDraft });
    } else {
      openNewDraft(newDraft);
    }
  }

  return { startApplication, resumeDraft };
}
