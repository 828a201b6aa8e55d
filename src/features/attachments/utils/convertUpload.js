import { selectUid } from '../../../store/slices/authSlice';
import {
  selectTransfer,
  updateTransfer,
} from '../../../store/slices/uploadActivitySlice';
import {
  recordConversionAttempt,
  selectUploadById,
} from '../../../store/slices/uploadsSlice';
import { playErrorHaptic } from '../../../utils/haptics';
import { FileError } from './fileRules';
import { saveConvertedPhoto } from './prepareFile';
import { refuseFile, removeUpload, replaceSlotUpload } from './uploadThunks';

// A conversion that exhausts the memory ends the process, and would do so again at each start.
const MAX_AUTOMATIC_ATTEMPTS = 2;

/** Makes one attempt to replace a queued original photo with its JPEG. */
export const convertUpload =
  uploadId =>
  async (dispatch, getState, { adapters, userStorage }) => {
    const original = selectUploadById(getState(), uploadId);
    if (!original) return;
    const { applicationId, kind, fileName, conversionAttemptCount } = original;
    const slot = { applicationId, kind };
    const uid = selectUid(getState());
    // Deleting the draft or signing out empties the slot during the conversion.
    const isStillQueued = () => Boolean(selectUploadById(getState(), uploadId));

    const isManualRetry = selectTransfer(getState(), uploadId).failureCount > 0;
    if (conversionAttemptCount >= MAX_AUTOMATIC_ATTEMPTS && !isManualRetry) {
      dispatch(recordFailure(uploadId));
      return;
    }
    dispatch(updateTransfer({ uploadId, status: 'preparing' }));
    dispatch(recordConversionAttempt(uploadId));
    await userStorage.waitForWrites();

    let file;
    try {
      file = await saveConvertedPhoto(adapters, uid, fileName);
    } catch (error) {
      if (!isStillQueued()) return;
      if (error instanceof FileError) {
        dispatch(refuseFile(slot, error.code));
        await dispatch(removeUpload(original));
      } else {
        playErrorHaptic();
        dispatch(recordFailure(uploadId));
      }
      return;
    }

    if (isStillQueued())
      await dispatch(replaceSlotUpload({ ...slot, ...file }));
    else await adapters.fileStore.deleteFile(uid, file.fileName);
  };

const recordFailure = uploadId => (dispatch, getState) => {
  const failureCount = selectTransfer(getState(), uploadId).failureCount + 1;
  dispatch(updateTransfer({ uploadId, status: 'failed', failureCount }));
};
