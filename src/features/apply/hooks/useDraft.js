import { useSelector } from 'react-redux';
import { sharedQueryOptions } from '../../../api/queryOptions';
import {
  selectDeletedIds,
  selectLocalDraft,
} from '../../../store/slices/draftsSlice';
import { useApplication } from '../../applications/hooks/useApplication';
import { useDocumentTypes } from '../../catalog/hooks/useDocumentTypes';
import { applyCurrentType, mergeDraft } from '../utils/draftMerging';

/**
 * Returns an application with its unsynced edits applied. `draft` is undefined until `query` loads.
 * `unsavedDraft` stands for a new draft that neither the phone nor the server has stored.
 */
export function useDraft(applicationId, unsavedDraft) {
  const documentTypes = useDocumentTypes(sharedQueryOptions).data;
  const deletedIds = useSelector(selectDeletedIds);
  const localDraft =
    useSelector(state => selectLocalDraft(state, applicationId)) ??
    unsavedDraft;
  const query = useApplication(applicationId, {
    refetchOnMount: canBeOutdated,
    enabled: !localDraft?.isLocalOnly,
  });
  const draft = mergeDraft(query.data, localDraft);

  return {
    query,
    draft: draft?.isLocalOnly ? applyCurrentType(draft, documentTypes) : draft,
    isDeleted:
      deletedIds.includes(applicationId) || query.error?.code === 'not_found',
  };
}

// A draft follows its document type, whose edits send no live update that would invalidate it.
function canBeOutdated(cachedQuery) {
  const { data: application, isInvalidated } = cachedQuery.state;
  return isInvalidated || application.state === 'Draft';
}
