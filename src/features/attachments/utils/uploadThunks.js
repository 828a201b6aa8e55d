import { selectUid } from '../../../store/slices/authSlice';
import { setSlotActivity } from '../../../store/slices/uploadActivitySlice';
import {
  dequeueUpload,
  enqueueUpload,
  selectSlotUpload,
  selectUploads,
} from '../../../store/slices/uploadsSlice';
import { playErrorHaptic } from '../../../utils/haptics';
import { FileError } from './fileRules';
import { savePickedFile } from './prepareFile';

/** Queues `pickedFile` for `slot`. A refused file leaves the slot as it was. */
export const attachFile =
  (slot, pickedFile) =>
  async (dispatch, getState, { adapters }) => {
    const uid = selectUid(getState());
    dispatch(setSlotActivity({ slot, isPreparing: true }));

    let file;
    try {
      file = await savePickedFile(adapters, uid, pickedFile);
    } catch (error) {
      dispatch(
        refuseFile(
          slot,
          error instanceof FileError ? error.code : 'file_unreadable',
        ),
      );
      return;
    }

    // After a sign-out during the copy, the queue belongs to another user.
    if (selectUid(getState()) !== uid) {
      await adapters.fileStore.deleteFile(uid, file.fileName);
      return;
    }
    dispatch(setSlotActivity({ slot, isPreparing: false }));
    await dispatch(replaceSlotUpload({ ...slot, ...file }));
  };

/** Queues `upload`, and deletes the file that was queued for its slot. */
export const replaceSlotUpload =
  upload =>
  async (dispatch, getState, { adapters, userStorage }) => {
    const uid = selectUid(getState());
    const replacedUpload = selectSlotUpload(getState(), upload);
    dispatch(enqueueUpload(upload));
    if (!replacedUpload) return;
    dispatch(dequeueUpload(replacedUpload));
    // Until the new queue is written, a restart loads the one that names the replaced file.
    await userStorage.waitForWrites();
    await adapters.fileStore.deleteFile(uid, replacedUpload.fileName);
  };

export const refuseFile = (slot, refusalCode) => dispatch => {
  playErrorHaptic();
  dispatch(setSlotActivity({ slot, refusalCode }));
};

/** Takes `upload` off the queue, which aborts its transfer, and deletes its file. */
export const removeUpload =
  upload =>
  async (dispatch, getState, { adapters }) => {
    dispatch(dequeueUpload(upload));
    await adapters.fileStore.deleteFile(selectUid(getState()), upload.fileName);
  };

/** Removes the queued files of an application that was deleted or can no longer be edited. */
export const discardUploads = applicationId => (dispatch, getState) =>
  Promise.all(
    selectUploads(getState())
      .filter(upload => upload.applicationId === applicationId)
      .map(upload => dispatch(removeUpload(upload))),
  );

/**
 * Deletes the files that the queue does not name, which a failed copy or a killed process leaves.
 * It must not run during a pick or a conversion, because each saves its file before queueing it.
 */
export const deleteOrphanedFiles =
  uid =>
  async (_dispatch, getState, { adapters: { fileStore } }) => {
    const queuedNames = selectUploads(getState()).map(
      upload => upload.fileName,
    );
    for (const fileName of await fileStore.listFileNames(uid)) {
      if (!queuedNames.includes(fileName))
        await fileStore.deleteFile(uid, fileName);
    }
  };
