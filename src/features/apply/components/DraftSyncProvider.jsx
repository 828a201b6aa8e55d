import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { DraftSyncContext } from '../hooks/useDraftSync';
import { createDraftSync } from '../utils/draftSync';

/** Syncs the signed-in resident's drafts while it is mounted. */
export function DraftSyncProvider({ children }) {
  const store = useStore();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const [draftSync] = useState(() => createDraftSync(store, queryClient));

  useEffect(
    () => (isRestoringCache ? undefined : draftSync.startSync()),
    [draftSync, isRestoringCache],
  );

  return <DraftSyncContext value={draftSync}>{children}</DraftSyncContext>;
}
