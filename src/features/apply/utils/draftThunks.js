import { saveQueryCache } from '../../../api/queryPersistence';
import { selectUid } from '../../../store/slices/authSlice';
import { selectClockOffset } from '../../../store/slices/clockSlice';
import {
  confirmDeletion,
  confirmLocalDraft,
  removeLocalDraft,
  saveLocalDraft,
  selectLocalDraft,
  setSyncError,
} from '../../../store/slices/draftsSlice';
import { discardUploads } from '../../attachments/utils/uploadThunks';
import { createDraft, deleteDraft, updateDraft } from '../api/draftsApi';
import { evictDraft, storeSyncedDraft } from './draftCache';
import { mergeDraft } from './draftMerging';

// The application was deleted or submitted on another device.
const OBSOLETE_DRAFT_CODES = ['not_found', 'application_not_editable'];

/** Saves `changes`, which hold a `reason`, some `formData` values or both, on top of `shownDraft`. */
export const saveDraftEdit = (shownDraft, changes) => (dispatch, getState) => {
  // A second edit can arrive before the render that shows the first.
  const localDraft = selectLocalDraft(getState(), shownDraft.id);
  const draft = mergeDraft(shownDraft, localDraft);
  const serverTime = Date.now() + selectClockOffset(getState());
  const previousEditTime = draft.updatedAt ? Date.parse(draft.updatedAt) : 0;
  const editTime = Math.max(serverTime, previousEditTime + 1);
  dispatch(
    saveLocalDraft({
      id: draft.id,
      state: draft.state,
      documentType: draft.documentType,
      reason: changes.reason ?? draft.reason,
      formData: { ...draft.formData, ...changes.formData },
      updatedAt: new Date(editTime).toISOString(),
      isLocalOnly: Boolean((localDraft ?? draft).isLocalOnly),
      syncError: localDraft?.syncError,
    }),
  );
};

export const discardLocalChanges = id => dispatch => {
  dispatch(discardUploads(id));
  dispatch(removeLocalDraft(id));
};

/** Sends a local draft, if there is one. Rejects with the ApiError of a failed request. */
export const sendDraft =
  (id, queryClient) =>
  async (dispatch, getState, { api, userStorage }) => {
    const draft = selectLocalDraft(getState(), id);
    if (!draft) return;
    // Another user can be signed in by the time that the response arrives.
    const storage = userStorage.openStorage(selectUid(getState()));
    const { documentType, reason, formData, updatedAt } = draft;
    const patch = { reason, formData, updatedAt };
    try {
      const application = draft.isLocalOnly
        ? await createDraft(api, { id, typeId: documentType.id, ...patch })
        : await updateDraft(api, id, patch);
      storeSyncedDraft(queryClient, application);
      // Otherwise a restart could show an older copy, and its next edit would overwrite this one.
      await saveQueryCache(queryClient, storage);
      dispatch(confirmLocalDraft({ id, updatedAt }));
    } catch (error) {
      const { code, params } = error;
      if (!draft.isLocalOnly && OBSOLETE_DRAFT_CODES.includes(code)) {
        evictDraft(queryClient, id);
        dispatch(discardLocalChanges(id));
      } else if (!error.isTransient) {
        dispatch(setSyncError({ id, syncError: { code, params } }));
      }
      throw error;
    }
  };

export const sendDeletion =
  (id, queryClient) =>
  async (dispatch, _getState, { api }) => {
    try {
      await deleteDraft(api, id);
    } catch (error) {
      // A refusal means that the draft is already deleted or submitted.
      if (error.isTransient) throw error;
    }
    evictDraft(queryClient, id);
    dispatch(confirmDeletion(id));
  };
