import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import {
  selectDeletedIds,
  selectLocalDrafts,
} from '../../../store/slices/draftsSlice';
import { mergeDraftRows } from '../utils/draftMerging';
import { useUnfinishedApplications } from './useUnfinishedApplications';

/** Returns an array of the local and the server's drafts, as ApplicationSummary rows. */
export function useDrafts() {
  const serverRows = useUnfinishedApplications().data;
  const localDrafts = useLocalDraftsWhileFocused();
  const deletedIds = useSelector(selectDeletedIds);
  return useMemo(
    () =>
      mergeDraftRows({
        serverRows: serverRows ?? [],
        localDrafts: Object.values(localDrafts),
        deletedIds,
      }),
    [serverRows, localDrafts, deletedIds],
  );
}

// Each keystroke in the wizard changes the local drafts, and must not render the screens behind it.
// useIsFocused would render them once for every screen that opens.
function useLocalDraftsWhileFocused() {
  const store = useStore();
  const [localDrafts, setLocalDrafts] = useState(() =>
    selectLocalDrafts(store.getState()),
  );
  useFocusEffect(
    useCallback(() => {
      const readLocalDrafts = () =>
        setLocalDrafts(selectLocalDrafts(store.getState()));
      readLocalDrafts();
      return store.subscribe(readLocalDrafts);
    }, [store]),
  );
  return localDrafts;
}
