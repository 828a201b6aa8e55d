import { useSelector } from 'react-redux';
import { selectHasWriteFailed } from '../../../store/slices/storageSlice';
import { useIsDraftSynced } from './useIsDraftSynced';

/** @returns {'saved' | 'savedOnPhone' | 'notSaved'} `notSaved` when a change exists only in memory. */
export function useSaveStatus(applicationId) {
  const isSynced = useIsDraftSynced(applicationId);
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  if (isSynced) return 'saved';
  return hasWriteFailed ? 'notSaved' : 'savedOnPhone';
}
