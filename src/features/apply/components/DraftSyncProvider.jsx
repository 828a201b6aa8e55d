import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { DraftSyncContext } from '../hooks/useDraftSync';
import { createDraftSync } from '../utils/draftSync';
import { ProfileCorrectionCleanup } from './ProfileCorrectionCleanup';

/** Syncs the signed-in resident's drafts while it is mounted. */
export function DraftSyncProvider({ children }) {
  const store = useStore();
  const queryClient = useQueryClient();
  const [draftSync] = useState(() => createDraftSync(store, queryClient));

  useEffect(() => draftSync.startSync(), [draftSync]);

  return (
    <DraftSyncContext value={draftSync}>
      <ProfileCorrectionCleanup />
      {children}
    </DraftSyncContext>
  );
}
