import { useSelector } from 'react-redux';
import {
  selectDeletedIds,
  selectUnsyncedFormCount,
} from '../../../store/slices/draftsSlice';
import { selectUnsentUploadCount } from '../../../store/slices/uploadsSlice';

/** Counts what exists only on this phone. A `kind` with nothing unsynced has no entry. */
export function useUnsyncedWork() {
  return [
    { kind: 'forms', count: useSelector(selectUnsyncedFormCount) },
    { kind: 'uploads', count: useSelector(selectUnsentUploadCount) },
    { kind: 'deletions', count: useSelector(selectDeletedIds).length },
  ].filter(({ count }) => count > 0);
}
