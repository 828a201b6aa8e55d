import { useState } from 'react';
import { usePickerRecovery } from '../../attachments/hooks/usePickerRecovery';
import { useOpenWizard } from '../hooks/useOpenWizard';
import { ShowConflictContext } from '../hooks/useStartApplication';
import { ExistingApplicationSheet } from './ExistingApplicationSheet';

/** Owns the sheet of useStartApplication, and reopens the step at which the previous process ended. */
export function StartApplicationProvider({ children }) {
  const { openNewDraft, resumeDraft, openAttachments } = useOpenWizard();
  const [conflict, setConflict] = useState(null);
  usePickerRecovery(openAttachments);

  return (
    <ShowConflictContext value={setConflict}>
      {children}
      {conflict && (
        <ExistingApplicationSheet
          application={conflict.application}
          onResume={() => resumeDraft(conflict.application.id)}
          onStartNew={() => openNewDraft(conflict.newDraft)}
          onClose={() => setConflict(null)}
        />
      )}
    </ShowConflictContext>
  );
}
