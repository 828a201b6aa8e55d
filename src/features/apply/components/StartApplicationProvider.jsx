import { useState } from 'react';
import { showErrorToast } from '../../../components';
import { usePickerRecovery } from '../../attachments/hooks/usePickerRecovery';
import { useDocumentTypes } from '../../catalog/hooks/useDocumentTypes';
import { useFindExistingApplication } from '../hooks/useFindExistingApplication';
import { useOpenWizard } from '../hooks/useOpenWizard';
import { StartApplicationContext } from '../hooks/useStartApplication';
import { ExistingApplicationSheet } from './ExistingApplicationSheet';

/** Supplies useStartApplication and owns its sheet, so that any screen can start an application. */
export function StartApplicationProvider({ children }) {
  const documentTypes = useDocumentTypes().data;
  const findExistingApplication = useFindExistingApplication();
  const { openNewDraft, resumeDraft, openAttachments } = useOpenWizard();
  const [conflict, setConflict] = useState(null);
  usePickerRecovery(openAttachments);

  function startApplication({ typeId, reason, formData }) {
    const documentType = documentTypes?.find(type => type.id === typeId);
    const newDraft = { documentType, reason, formData };
    const application = findExistingApplication(typeId);
    if (!documentType) {
      showErrorToast({
        code: documentTypes ? 'document_type_inactive' : 'network_error',
      });
    } else if (application) {
      setConflict({ application, newDraft });
    } else {
      openNewDraft(newDraft);
    }
  }

  return (
    <StartApplicationContext value={{ startApplication, resumeDraft }}>
      {children}
      {conflict && (
        <ExistingApplicationSheet
          application={conflict.application}
          onResume={() => resumeDraft(conflict.application.id)}
          onStartNew={() => openNewDraft(conflict.newDraft)}
          onClose={() => setConflict(null)}
        />
      )}
    </StartApplicationContext>
  );
}
