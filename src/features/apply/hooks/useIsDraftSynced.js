import { useSelector } from 'react-redux';
import { selectLocalDraft } from '../../../store/slices/draftsSlice';
import { selectUploads } from '../../../store/slices/uploadsSlice';

/** True when the server has every edit and every file of the draft. */
export function useIsDraftSynced(applicationId) {
  return useSelector(
    state =>
      !selectLocalDraft(state, applicationId) &&
      selectUploads(state).every(
        upload => upload.applicationId !== applicationId,
      ),
  );
}
