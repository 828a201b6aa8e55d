import { createSlice } from '@reduxjs/toolkit';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/**
 * An edit of a Draft or a Returned application that the server has not confirmed.
 * `isLocalOnly` is true until the server has created the draft. `syncError` is its last refusal.
 * @typedef {Pick<Schemas['Application'], 'id' | 'state' | 'documentType' | 'reason' | 'formData' | 'updatedAt'>
 *   & { isLocalOnly: boolean, syncError?: Pick<Schemas['Problem'], 'code' | 'params'> }} LocalDraft
 */

/** Holds only what the server lacks. A confirmed draft is in the query cache. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { localDrafts: {}, deletedIds: [], profileCorrections: {} },
  reducers: {
    saveLocalDraft(state, { payload: localDraft }) {
      state.localDrafts[localDraft.id] = localDraft;
    },
    /** Keeps an edit that was made after the confirmed one was sent. */
    confirmLocalDraft(state, { payload: { id, updatedAt } }) {
      const localDraft = state.localDrafts[id];
      if (localDraft?.updatedAt === updatedAt) {
        delete state.localDrafts[id];
      } else if (localDraft) {
        localDraft.isLocalOnly = false;
        delete localDraft.syncError;
      }
    },
    setSyncError(state, { payload: { id, syncError } }) {
      if (state.localDrafts[id]) state.localDrafts[id].syncError = syncError;
    },
    removeLocalDraft(state, { payload: id }) {
      delete state.localDrafts[id];
      delete state.profileCorrections[id];
    },
    enqueueDeletion(state, { payload: id }) {
      state.deletedIds.push(id);
    },
    confirmDeletion(state, { payload: id }) {
      state.deletedIds = state.deletedIds.filter(deletedId => deletedId !== id);
    },
    saveProfileCorrection(state, { payload: { id, name, value } }) {
      state.profileCorrections[id] ??= {};
      state.profileCorrections[id][name] = value;
    },
    removeProfileCorrections(state, { payload: id }) {
      delete state.profileCorrections[id];
    },
  },
  selectors: {
    selectLocalDrafts: state => state.localDrafts,
    selectLocalDraft: (state, id) => state.localDrafts[id],
    /** The server accepts no upload for a draft while this is true. */
    selectIsDraftLocalOnly: (state, id) =>
      Boolean(state.localDrafts[id]?.isLocalOnly),
    selectDeletedIds: state => state.deletedIds,
    selectProfileCorrections: (state, id) => state.profileCorrections[id],
    selectCorrectedIds: state => Object.keys(state.profileCorrections),
    selectUnsyncedFormCount: state =>
      Object.keys({ ...state.localDrafts, ...state.profileCorrections }).length,
  },
});

export const {
  saveLocalDraft,
  confirmLocalDraft,
  setSyncError,
  removeLocalDraft,
  enqueueDeletion,
  confirmDeletion,
  saveProfileCorrection,
  removeProfileCorrections,
} = draftsSlice.actions;
export const {
  selectLocalDrafts,
  selectLocalDraft,
  selectIsDraftLocalOnly,
  selectDeletedIds,
  selectProfileCorrections,
  selectCorrectedIds,
  selectUnsyncedFormCount,
} = draftsSlice.selectors;
