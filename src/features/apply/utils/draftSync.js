import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  enqueueDeletion,
  selectDeletedIds,
  selectLocalDrafts,
} from '../../../store/slices/draftsSlice';
import { getBackoffDelay } from '../../../utils/backoff';
import { createSerialQueue } from '../../../utils/createSerialQueue';
import {
  discardLocalChanges,
  saveDraftEdit,
  sendDeletion,
  sendDraft,
} from './draftThunks';

const DEBOUNCE_DELAY_MS = 1000;

/**
 * Saves one resident's draft changes on the phone at once, and sends them one request at a time:
 * after a pause in typing, on reconnect, when the app enters or leaves the foreground, and with
 * backoff after a transient failure.
 */
export function createDraftSync({ dispatch, getState }, queryClient) {
  const enqueueOperation = createSerialQueue();
  let isRunning = false;
  let timer = null;
  let failureCount = 0;

  function scheduleSync(delayMs = 0) {
    clearTimeout(timer);
    if (isRunning) timer = setTimeout(runSync, delayMs);
  }

  function runSync() {
    clearTimeout(timer);
    enqueueOperation(sendChanges);
  }

  // Deletions go first, because one can make room for a draft over the limit.
  function listPendingThunks() {
    const deletedIds = selectDeletedIds(getState());
    const editedIds = Object.keys(selectLocalDrafts(getState()));
    return [
      ...deletedIds.map(id => sendDeletion(id, queryClient)),
      ...editedIds.map(id => sendDraft(id, queryClient)),
    ];
  }

  async function sendChanges() {
    let shouldRetry = false;
    for (const thunk of listPendingThunks()) {
      if (!isRunning || !onlineManager.isOnline()) return;
      try {
        await dispatch(thunk);
      } catch (error) {
        shouldRetry ||= error.isTransient;
      }
    }
    failureCount = shouldRetry ? failureCount + 1 : 0;
    if (shouldRetry) scheduleSync(getBackoffDelay(failureCount));
  }

  return {
    scheduleSync,

    /** Syncs until the returned function is called. */
    startSync() {
      isRunning = true;
      scheduleSync();
      const unsubscribeOnline = onlineManager.subscribe(runSync);
      // Android fires no timer while the app is in the background.
      const unsubscribeFocus = focusManager.subscribe(runSync);
      return () => {
        isRunning = false;
        clearTimeout(timer);
        unsubscribeOnline();
        unsubscribeFocus();
      };
    },

    editDraft(draft, changes) {
      dispatch(saveDraftEdit(draft, changes));
      scheduleSync(DEBOUNCE_DELAY_MS);
    },

    deleteDraft(id) {
      dispatch(enqueueDeletion(id));
      dispatch(discardLocalChanges(id));
      scheduleSync();
    },

    /** Resolves once the server has the draft's pending edit, and rejects when it cannot take it. */
    flushDraft: id =>
      enqueueOperation(() => dispatch(sendDraft(id, queryClient))),
  };
}
