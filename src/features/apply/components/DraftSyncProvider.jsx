import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectDeletedIds } from '../../../store/slices/draftsSlice';
import { useApplication } from '../../applications/hooks/useApplication';
import { DraftSyncContext } from '../hooks/useDraftSync';
import { useUnfinishedApplications } from '../hooks/useUnfinishedApplications';
import { createDraftSync } from '../utils/draftSync';

/** Syncs the signed-in resident's drafts in both directions while it is mounted. */
export function DraftSyncProvider({ children }) {
  const store = useStore();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const [draftSync] = useState(() => createDraftSync(store, queryClient));
  const serverRows = useUnfinishedApplications().data ?? [];
  const deletedIds = useSelector(selectDeletedIds);

  useEffect(
    () => (isRestoringCache ? undefined : draftSync.startSync()),
    [draftSync, isRestoringCache],
  );

  return (
    <DraftSyncContext value={draftSync}>
      {children}
      {serverRows
        .filter(row => row.state === 'Draft' && !deletedIds.includes(row.id))
        .map(row => (
          <DraftPrefetcher key={row.id} applicationId={row.id} />
        ))}
    </DraftSyncContext>
  );
}

// Keeps a draft in the persisted cache, so that one begun on another device opens offline.
function DraftPrefetcher({ applicationId }) {
  useApplication(applicationId);
  return null;
}
