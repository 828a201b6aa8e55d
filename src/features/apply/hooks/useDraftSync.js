import { createContext, useContext } from 'react';

export const DraftSyncContext = createContext(null);

/** @returns {ReturnType<typeof import('../utils/draftSync').createDraftSync>} */
export function useDraftSync() {
  return useContext(DraftSyncContext);
}
