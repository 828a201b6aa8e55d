import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  selectDeletedIds,
  selectLocalDrafts,
} from '../../../store/slices/draftsSlice';
import { mergeDraftRows } from '../utils/draftMerging';
import { useUnfinishedApplications } from './useUnfinishedApplications';

/** Returns an array of the local and the server's drafts, as ApplicationSummary rows. */
export function useDrafts() {
  const serverRows = useUnfinishedApplications().data;
  const isFocused = useIsFocused();
  // Each keystroke in the wizard changes the local drafts, and must not render the screens behind it.
  const localDrafts = useSelector(
    selectLocalDrafts,
    (previous, next) => previous === next || !isFocused,
  );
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
