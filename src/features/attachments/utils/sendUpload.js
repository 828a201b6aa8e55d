import { selectUid } from '../../../store/slices/authSlice';
import {
  selectTransfer,
  updateTransfer,
} from '../../../store/slices/uploadActivitySlice';
import {
  recordAttachmentId,
  selectUploadById,
} from '../../../store/slices/uploadsSlice';
import { getBackoffDelay } from '../../../utils/backoff';
import { transferFile } from './transferFile';
import { refuseFile, removeUpload } from './uploadThunks';

// No later attempt with the same file can succeed.
const REFUSAL_CODES = [
  'application_not_editable',
  'file_missing',
  'file_too_large',
  'not_found',
  'unsupported_file_type',
  'validation_failed',
];

/** Makes one attempt to send a queued upload, and records its progress and outcome. */
export const sendUpload =
  ({ uploadId, signal, onUploaded }) =>
  async (dispatch, getState, services) => {
    const upload = selectUploadById(getState(), uploadId);
    if (!upload) return;
    dispatch(updateTransfer({ uploadId, status: 'uploading', bytesSent: 0 }));

    try {
      const attachment = await transferFile(services, {
        uid: selectUid(getState()),
        upload,
        signal,
        onAttachmentCreated: attachmentId => {
          if (!signal.aborted)
            dispatch(recordAttachmentId({ uploadId, attachmentId }));
        },
        onProgress: bytesSent =>
          dispatch(updateTransfer({ uploadId, bytesSent })),
      });
      if (signal.aborted) return;
      onUploaded(attachment);
      await dispatch(removeUpload(upload));
    } catch (error) {
      if (!signal.aborted) await dispatch(recordFailure(upload, error));
    }
  };

const recordFailure = (upload, error) => async (dispatch, getState) => {
  if (!error.isTransient && REFUSAL_CODES.includes(error.code)) {
    const { applicationId, kind } = upload;
    dispatch(refuseFile({ applicationId, kind }, error.code));
    await dispatch(removeUpload(upload));
    return;
  }
  const failureCount = selectTransfer(getState(), upload.id).failureCount + 1;
  dispatch(
    updateTransfer({
      uploadId: upload.id,
      status: 'failed',
      errorCode: error.code,
      failureCount,
      retryAt: getRetryTime(error, failureCount),
    }),
  );
};

/** Returns null when only the user can resolve `error`, as with a full storage quota. */
function getRetryTime(error, failureCount) {
  if (!error.isTransient) return null;
  return (
    Date.now() +
    Math.max(getBackoffDelay(failureCount), error.retryAfterSeconds * 1000)
  );
}
