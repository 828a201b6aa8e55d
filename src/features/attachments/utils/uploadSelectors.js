import { selectIsDraftLocalOnly } from '../../../store/slices/draftsSlice';
import {
  selectPreparingSlots,
  selectTransfer,
} from '../../../store/slices/uploadActivitySlice';
import { selectUploads } from '../../../store/slices/uploadsSlice';

/** Uploads run one at a time, so on a weak signal each finishes as early as it can. */
export function selectCurrentUploadId(state) {
  const sendableUploads = selectUploads(state).filter(
    upload => !selectIsDraftLocalOnly(state, upload.applicationId),
  );
  const findByStatus = status =>
    sendableUploads.find(
      upload => selectTransfer(state, upload.id).status === status,
    );
  return (findByStatus('uploading') ?? findByStatus('waiting'))?.id;
}

/** Returns `{ [uploadId]: retryAt }` for the failed uploads that retry automatically. */
export function selectRetryTimes(state) {
  return Object.fromEntries(
    selectUploads(state)
      .map(({ id }) => [id, selectTransfer(state, id).retryAt])
      .filter(([, retryAt]) => retryAt),
  );
}

/** Returns `{ [kind]: status }` for the slots whose file the server has not confirmed. */
export function selectUnsentStatuses(state, applicationId) {
  const isInApplication = slot => slot.applicationId === applicationId;
  return Object.fromEntries([
    ...selectUploads(state)
      .filter(isInApplication)
      .map(({ id, kind }) => [kind, selectTransfer(state, id).status]),
    ...selectPreparingSlots(state)
      .filter(isInApplication)
      .map(({ kind }) => [kind, 'preparing']),
  ]);
}
